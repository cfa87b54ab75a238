import { renderHook } from '@testing-library/react-native';

import { ApiError } from '../services/api/ApiError';
import { useRecordCreation } from './useRecordCreation';

const BODY = { clientId: 'client-1', price: '12.00', cost: '7.00' };

/** A server with one record. Each of `lostMethods` applies its next request but doesn't answer. */
function createServer() {
  const server = { record: null, lostMethods: new Set() };
  let createdJson = null;

  function sendResponse(method) {
    if (server.lostMethods.delete(method)) {
      throw new ApiError({ message: 'timeout' });
    }
    return server.record;
  }

  server.createRecord = async ({ clientId, ...fields }) => {
    createdJson ??= JSON.stringify(fields);
    server.record ??= { id: 'record-1', ...fields };
    if (createdJson !== JSON.stringify(fields)) {
      const data = { code: 'client_id_reused' };
      throw new ApiError({ response: { status: 422, data } });
    }
    return sendResponse('POST');
  };
  server.updateRecord = async (_recordId, changes) => {
    Object.assign(server.record, changes);
    return sendResponse('PATCH');
  };
  return server;
}

async function loseCreationResponse() {
  const server = createServer();
  const { result } = await renderHook(() => useRecordCreation(server));
  server.lostMethods.add('POST');
  await expect(result.current(BODY)).rejects.toThrow('timeout');
  return { server, saveRecord: result.current };
}

test('an unedited retry keeps a change made elsewhere', async () => {
  const { server, saveRecord } = await loseCreationResponse();
  server.record.price = '13.20';

  expect(await saveRecord(BODY)).toMatchObject({ price: '13.20' });
});

test('an edited retry updates only the edited fields', async () => {
  const { server, saveRecord } = await loseCreationResponse();
  server.record.cost = '8.00';

  const record = await saveRecord({ ...BODY, price: '12.50' });

  expect(record).toEqual({ id: 'record-1', price: '12.50', cost: '8.00' });
});

test('an edit whose response was also lost can be taken back', async () => {
  const { server, saveRecord } = await loseCreationResponse();
  server.lostMethods.add('PATCH');
  await expect(saveRecord({ ...BODY, price: '12.50' })).rejects.toThrow(
    'timeout',
  );

  expect(await saveRecord(BODY)).toMatchObject({ price: '12.00' });
});

test('a client id that another form used stays refused', async () => {
  const server = createServer();
  await server.createRecord({ ...BODY, price: '99.00' });
  const { result } = await renderHook(() => useRecordCreation(server));

  await expect(result.current(BODY)).rejects.toMatchObject({
    code: 'client_id_reused',
  });
});
