import { reaction } from 'mobx';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';
import { v4 as generateUuid } from 'uuid';

import { LIVE_ENTRY_TIMEOUT_MS } from '../../constants/limits';
import { getClockSummary } from '../../services/api/clock';
import { calculateTotals } from '../../utils/workTime';

/** Returns `summary` after a clock entry. Applying the same entry again changes nothing. */
function applyEntry(summary, { type, deviceTime, payload }, timeZone) {
  return {
    ...calculateTotals(summary, deviceTime, timeZone),
    openEntry:
      type === 'clockIn'
        ? { storeId: payload.storeId, clockIn: deviceTime }
        : null,
  };
}

/** The member's own clock. It is stored on the phone and changed there first, so it works offline. */
export const ClockStore = types
  .model('ClockStore', {
    // `{ openEntry, date, weekStart, todayMinutes, weekMinutes }`, with closed entries' minutes.
    data: types.frozen(),
  })
  .volatile(() => ({ error: null }))
  .views(self => ({
    get lastQueuedEntry() {
      return getRoot(self).queue.waitingEntries.findLast(
        entry => entry.type !== 'sale',
      );
    },

    /** Includes the last queued entry, because the queue is stored before `data` is. */
    get summary() {
      const entry = self.lastQueuedEntry;
      return entry
        ? applyEntry(self.data, entry, getRoot(self).profile.timeZone)
        : self.data;
    },

    get openEntry() {
      return self.summary?.openEntry ?? null;
    },

    getTotals(now) {
      return calculateTotals(self.summary, now, getRoot(self).profile.timeZone);
    },
  }))
  .actions(self => {
    let changeCount = 0;

    const load = flow(function* () {
      // The server's summary lacks whatever is still queued.
      if (self.lastQueuedEntry) {
        return;
      }
      const changeNumber = ++changeCount;
      try {
        const { openEntry, date, weekStart, todayMinutes, weekMinutes } =
          yield getClockSummary(getEnv(self).http);
        if (changeNumber === changeCount) {
          self.data = { openEntry, date, weekStart, todayMinutes, weekMinutes };
        }
        self.error = null;
      } catch (error) {
        self.error = error;
      }
    });

    const submitEntry = flow(function* (type, storeId) {
      const { profile, sync } = getRoot(self);
      const entry = { type, payload: { clientId: generateUuid(), storeId } };
      const data = applyEntry(
        self.summary,
        { ...entry, deviceTime: new Date().toISOString() },
        profile.timeZone,
      );
      changeCount += 1;
      yield sync.submitEntry(entry, { timeoutMs: LIVE_ENTRY_TIMEOUT_MS });
      self.data = data;
    });

    return {
      load,
      clockIn: () =>
        submitEntry('clockIn', getRoot(self).profile.currentStore.id),
      clockOut: () => submitEntry('clockOut'),

      watchChanges() {
        const { changes } = getRoot(self);
        // The app may have been closed between storing an entry and storing `data`.
        self.data = self.summary;
        return reaction(
          () => !self.lastQueuedEntry && changes.getRevision(['timeEntry']),
          () => self.load(),
          { fireImmediately: true },
        );
      },
    };
  });
