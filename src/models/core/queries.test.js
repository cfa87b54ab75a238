import { mockApi, refuseWith } from '../../../dev/testing/mockApi';
import { startSignedInStore } from '../../../dev/testing/startAppStore';

async function getSaleListResult(handler) {
  const api = mockApi({ 'GET /sales': handler });
  const { appStore } = await startSignedInStore();
  return { api, result: appStore.sales.list.getResult({}) };
}

function serveTwoPages({ params }) {
  return params.cursor
    ? { results: ['second'], nextCursor: null }
    : { results: ['first'], nextCursor: 'page-2' };
}

test('loading more appends the next page', async () => {
  const { result } = await getSaleListResult(serveTwoPages);
  await result.load();

  await result.loadMore();

  expect(result.data.results).toEqual(['first', 'second']);
});

test('a reload keeps every page that was shown', async () => {
  const { result } = await getSaleListResult(serveTwoPages);
  await result.load();
  await result.loadMore();

  await result.load();

  expect(result.data.results).toEqual(['first', 'second']);
});

test('a failed reload keeps the data', async () => {
  const { api, result } = await getSaleListResult(serveTwoPages);
  await result.load();
  api.handlers['GET /sales'] = refuseWith(403, { code: 'forbidden' });

  await result.load();

  expect([result.data.results, result.error.code]).toEqual([
    ['first'],
    'forbidden',
  ]);
});

test('a slow older response does not replace a newer one', async () => {
  let resolveOlderResponse;
  const olderResponse = new Promise(
    resolve => (resolveOlderResponse = resolve),
  );
  const { result } = await getSaleListResult(
    jest
      .fn()
      .mockReturnValueOnce(olderResponse)
      .mockReturnValue({ results: ['newer'] }),
  );
  const olderLoad = result.load();
  await result.load();

  resolveOlderResponse({ results: ['older'] });
  await olderLoad;

  expect(result.data.results).toEqual(['newer']);
});
