import { when } from 'mobx';

import { startAppStore } from '../../../dev/testing/startAppStore';
import {
  sellMince,
  startAppOnFakeServer,
} from '../../../dev/testing/startFakeServer';
import { readQueue } from '../../services/storage/queueStorage';

let appStore, server, serverUrl, storage;

beforeEach(async () => {
  ({ appStore, server, serverUrl, storage } = await startAppOnFakeServer());
});

test('an online sale gets its ticket number and leaves nothing queued', async () => {
  const sale = await sellMince(appStore);

  expect(sale.ticketNumber).toBe(1);
  expect(await readQueue(storage)).toEqual([]);
});

test('a sale that cannot be stored is not sent and stays in the cart', async () => {
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.startsWith('queue/')
      ? Promise.reject(new Error('disk full'))
      : setItem(key, value);

  await expect(sellMince(appStore)).rejects.toThrow('disk full');

  expect(server.getRequests('POST /sales')).toEqual([]);
  expect(appStore.cart.total).toBe('9.00');
});

test('a slow server yields a queued ticket with a reference and its taxes', async () => {
  Object.assign(server, { mode: 'slow', slowDelayMs: 60000 });

  const ticket = await sellMince(appStore);

  expect(ticket).toMatchObject({
    reference: expect.stringMatching(/^[0-9A-F]{6}$/),
    total: '9.00',
    taxes: [{ rate: '10', tax: '0.82' }],
  });
  expect(appStore.queue.waitingEntries).toHaveLength(1);
});

test('a refusal before the ticket deletes the entry and keeps the cart', async () => {
  server.mode = 'refusing';

  await expect(sellMince(appStore)).rejects.toMatchObject({ status: 422 });

  expect(await readQueue(storage)).toEqual([]);
  expect(appStore.cart.total).toBe('9.00');
});

test('a refusal after the ticket leaves the sale to be synced', async () => {
  Object.assign(server, { mode: 'slow', slowDelayMs: 3000 });
  server.injectFault(/POST \/sales/, 422);

  await sellMince(appStore);

  await when(() => appStore.queue.entries.length === 0);
  expect(server.records.listRecords('/sales')).toHaveLength(1);
});

test.each([429, 500, 503, 'dropRequest', 'loseResponse', 'loginPage'])(
  'a sale that meets the fault %s is recorded once',
  async fault => {
    server.injectFault(/POST \/sales/, fault);

    await sellMince(appStore);

    await when(() => appStore.queue.entries.length === 0);
    expect(server.records.listRecords('/sales')).toHaveLength(1);
  },
);

test('a restart during the request does not leave the sale in the cart', async () => {
  Object.assign(server, { mode: 'slow', slowDelayMs: 60000 });
  const sale = sellMince(appStore);
  await when(() => appStore.queue.entries.length === 1);
  appStore.stop();

  const restarted = await startAppStore({ storage, serverUrl });

  expect([
    restarted.appStore.cart.isEmpty,
    restarted.appStore.queue.entries.length,
  ]).toEqual([true, 1]);
  await sale;
});

test("queued account sales lower the customer's available credit", async () => {
  const customer = {
    id: 'customer-1',
    name: 'La Plaza',
    availableCredit: '20.00',
  };
  server.mode = 'unreachable';
  appStore.cart.addLine(appStore.catalog.data.items[0], '0.750');

  await appStore.checkout.completeSale({ method: 'account', customer });

  expect(appStore.checkout.getAvailableCredit(customer)).toBe('11.00');
});
