import { createOrUpdateRecord } from './createOrUpdate';

const HTTP = {};
const BODY = { clientId: 'form-1', name: 'Casa Paco' };

function buildApi({ errorCode, records }) {
  return {
    createRecord: jest.fn().mockRejectedValue({ code: errorCode }),
    listRecords: jest.fn().mockResolvedValue(records),
    updateRecord: jest.fn(),
  };
}

test('a reused client id updates the record that it created', async () => {
  const api = buildApi({
    errorCode: 'client_id_reused',
    records: [
      { id: 'other', clientId: null },
      { id: 'created', clientId: 'form-1' },
    ],
  });

  await createOrUpdateRecord(HTTP, BODY, api);

  expect(api.updateRecord.mock.calls).toEqual([
    [HTTP, 'created', { name: 'Casa Paco' }],
  ]);
});

test.each([
  ['client_id_reused', []],
  ['invalid_input', [{ id: 'created', clientId: 'form-1' }]],
])('%s is thrown when the list is %j', async (errorCode, records) => {
  await expect(
    createOrUpdateRecord(HTTP, BODY, buildApi({ errorCode, records })),
  ).rejects.toEqual({ code: errorCode });
});
