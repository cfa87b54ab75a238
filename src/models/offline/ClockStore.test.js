import { when } from 'mobx';
import { applySnapshot } from 'mobx-state-tree';

import { startAppStore } from '../../../dev/testing/startAppStore';
import { startAppOnFakeServer } from '../../../dev/testing/startFakeServer';
import { writeValue } from '../../services/storage/jsonStorage';
import { writeQueueEntry } from '../../services/storage/queueStorage';

const CLIENT_ID = '0b6f1f0e-5d0c-4c7e-9f53-2f6d1c8a7b11';
const SUMMARY = {
  openEntry: null,
  date: '2027-01-09',
  weekStart: '2027-01-04',
  todayMinutes: 60,
  weekMinutes: 600,
};

let appStore, server, serverUrl, storage;

beforeEach(async () => {
  ({ appStore, server, serverUrl, storage } = await startAppOnFakeServer());
});

test('an offline clock-in survives a restart', async () => {
  server.mode = 'unreachable';
  await appStore.clock.clockIn();
  appStore.stop();

  const restarted = await startAppStore({ storage, serverUrl });

  expect(restarted.appStore.clock.openEntry).toMatchObject({
    storeId: appStore.profile.currentStore.id,
  });
});

test('a member stays clocked in while the entry syncs', async () => {
  server.mode = 'unreachable';
  await appStore.clock.clockIn();

  server.mode = 'normal';

  await when(() => appStore.queue.entries.length === 0);
  expect(appStore.clock.openEntry).not.toBeNull();
});

describe('after the app is closed while a clock-out waits for its answer', () => {
  const NOW = new Date('2027-01-09T18:00:00+01:00');
  let restartedStore;

  beforeEach(async () => {
    server.mode = 'unreachable';
    appStore.stop();
    await writeValue(storage, 'member/clock', {
      data: { ...SUMMARY, openEntry: { clockIn: '2027-01-09T09:00:00+01:00' } },
    });
    await writeQueueEntry(storage, {
      clientId: CLIENT_ID,
      sequence: 1,
      author: appStore.profile.member,
      type: 'clockOut',
      deviceTime: '2027-01-09T11:00:00+01:00',
      payload: { clientId: CLIENT_ID },
    });
    restartedStore = (await startAppStore({ storage, serverUrl })).appStore;
  });

  test('the hours stop at the clock-out', () => {
    expect(restartedStore.clock.getTotals(NOW)).toMatchObject({
      todayMinutes: 180,
      weekMinutes: 720,
    });
  });

  test('the hours stay when the entry syncs but the summary cannot load', async () => {
    await restartedStore.sync.acknowledgeEntries([{ clientId: CLIENT_ID }]);

    expect(restartedStore.clock.getTotals(NOW).todayMinutes).toBe(180);
  });
});

test('a refused clock-in changes nothing on the phone', async () => {
  server.mode = 'refusing';

  await expect(appStore.clock.clockIn()).rejects.toMatchObject({ status: 422 });

  expect([appStore.clock.openEntry, appStore.queue.entries]).toEqual([
    null,
    [],
  ]);
});

test.each([
  [
    'a running entry counts up to now',
    '2027-01-09T09:00:00+01:00',
    '2027-01-09T09:30:00+01:00',
    90,
    630,
  ],
  [
    'an overnight entry belongs to the day it started',
    '2027-01-09T22:00:00+01:00',
    '2027-01-10T02:00:00+01:00',
    0,
    840,
  ],
  [
    'an entry open over 16 h counts in no total',
    '2027-01-09T01:00:00+01:00',
    '2027-01-09T17:01:00+01:00',
    60,
    600,
  ],
  ['a new week starts from zero', null, '2027-01-11T00:01:00+01:00', 0, 0],
])('%s', (_name, clockIn, now, todayMinutes, weekMinutes) => {
  applySnapshot(appStore.clock, {
    data: { ...SUMMARY, openEntry: clockIn && { clockIn } },
  });

  expect(appStore.clock.getTotals(new Date(now))).toMatchObject({
    todayMinutes,
    weekMinutes,
  });
});
