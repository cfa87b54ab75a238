import { mockApi } from '../../../dev/testing/mockApi';
import { startSignedInStore } from '../../../dev/testing/startAppStore';

test('a preview leaves cached queries current', async () => {
  mockApi({ 'POST /cuttings/preview': () => ({}) });
  const { changes, cuttings } = (await startSignedInStore()).appStore;
  const initialRevision = changes.getRevision(['item']);

  await cuttings.previewCutting({});

  expect(changes.getRevision(['item'])).toBe(initialRevision);
});
