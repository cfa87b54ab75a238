import { autorun, when } from 'mobx';

import { startAppStore } from '../../../dev/testing/startAppStore';
import {
  sellMince,
  signInAs,
  startAppOnFakeServer,
} from '../../../dev/testing/startFakeServer';
import { readQueue } from '../../services/storage/queueStorage';

let appStore, server, serverUrl, storage;

beforeEach(async () => {
  ({ appStore, server, serverUrl, storage } = await startAppOnFakeServer());
});

async function sellOffline(saleCount) {
  server.mode = 'unreachable';
  for (let index = 0; index < saleCount; index++) {
    await sellMince(appStore);
  }
}

async function restartApp() {
  appStore.stop();
  ({ appStore } = await startAppStore({ storage, serverUrl }));
}

async function changeMember(role) {
  await appStore.auth.signOut();
  await appStore.sync.flush().catch(() => {});
  server.mode = 'normal';
  await restartApp();
  await signInAs(appStore, role);
}

function waitUntilSynced() {
  return when(() => appStore.queue.waitingEntries.length === 0);
}

test('the app starts and sells with no network', async () => {
  server.mode = 'unreachable';
  await restartApp();
  await when(() => appStore.catalog.data !== undefined);

  await expect(sellMince(appStore)).resolves.toMatchObject({ total: '9.00' });
});

test('the queue syncs by itself when the server is back', async () => {
  await sellOffline(2);

  server.mode = 'normal';

  await waitUntilSynced();
  expect(server.records.listRecords('/sales')).toHaveLength(2);
});

test('500 sales survive a restart and sync in batches of 200 with progress', async () => {
  await sellOffline(500);
  await restartApp();
  const sentCounts = new Set();
  autorun(() => sentCounts.add(appStore.sync.progress?.sentCount ?? 0));

  server.mode = 'normal';

  await waitUntilSynced();
  expect([...sentCounts]).toEqual([0, 200, 400]);
  expect(server.records.listRecords('/sales')).toHaveLength(500);
});

test.each([429, 503])('a batch that meets a %i is retried', async status => {
  await sellOffline(1);
  await appStore.sync.flush().catch(() => {});
  server.injectFault(/POST \/sync/, status);

  server.mode = 'normal';

  await waitUntilSynced();
  expect(server.records.listRecords('/sales')).toHaveLength(1);
});

test("a proxy's empty 200 is not taken for a recorded sale", async () => {
  server.injectFault(/POST \/sales/, 'emptyResponse');

  await sellMince(appStore);

  await waitUntilSynced();
  expect(server.records.listRecords('/sales')).toHaveLength(1);
});

test('a rejected entry stays marked after a restart', async () => {
  await sellOffline(1);
  server.mode = 'refusing';
  await waitUntilSynced();

  await restartApp();

  expect(appStore.queue.rejectedEntries).toMatchObject([
    { rejection: { code: 'refused' } },
  ]);
});

test('a rejected entry blocks no later sale', async () => {
  await sellOffline(1);
  server.mode = 'refusing';
  await waitUntilSynced();
  server.mode = 'normal';

  await expect(sellMince(appStore)).resolves.toMatchObject({ ticketNumber: 1 });
});

test('a rejected entry leaves the phone once an owner has decided', async () => {
  await sellOffline(1);
  server.mode = 'refusing';
  await waitUntilSynced();

  server.records.listRecords('/sync/rejections').pop();
  appStore.changes.receiveEvent({ type: 'review.resolved' });

  await when(() => appStore.queue.entries.length === 0);
  expect(await readQueue(storage)).toEqual([]);
});

test('signing out keeps the queue and nothing else', async () => {
  await sellOffline(1);

  await appStore.auth.signOut();

  expect(await storage.getAllKeys()).toEqual([
    expect.stringMatching(/^queue\//),
  ]);
});

test("another member's sign-in does not send the queue", async () => {
  await sellOffline(1);

  await changeMember('owner');

  await appStore.sync.flush();
  expect(server.records.listRecords('/sales')).toEqual([]);
});

test("an owner sends a colleague's queue to Review under its author's name", async () => {
  const authorId = appStore.profile.member.id;
  await sellOffline(1);
  await changeMember('owner');

  await appStore.sync.handOverQueue(appStore.queue.colleagueQueues[0]);

  expect(server.getRequests('POST /sync/handovers')).toMatchObject([
    { body: { memberId: authorId, entries: [{ type: 'sale' }] } },
  ]);
  expect(await readQueue(storage)).toEqual([]);
});

test("a colleague's entry that is already in Review needs no handover", async () => {
  await sellOffline(1);
  server.mode = 'refusing';
  await waitUntilSynced();

  await changeMember('owner');

  expect(appStore.queue.colleagueQueues).toEqual([]);
});

test('the till is not closed while the queue cannot be sent', async () => {
  await sellOffline(1);

  await expect(
    appStore.cash.closeSession('session-1', { counted: '0' }),
  ).rejects.toMatchObject({ isUnreachable: true });

  expect(server.getRequests('POST /cash-sessions/session-1/close')).toEqual([]);
});

test("no cost is stored on an owner's phone", async () => {
  await changeMember('owner');
  await sellMince(appStore);
  await sellOffline(1);

  const storedText = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );

  expect(storedText).not.toMatch(/cost|profit/i);
});
