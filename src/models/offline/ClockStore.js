import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { reaction } from 'mobx';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';
import { v4 as generateUuid } from 'uuid';

import {
  LIVE_ENTRY_TIMEOUT_MS,
  MAX_COUNTED_SHIFT_MINUTES,
} from '../../constants/limits';
import { getClockSummary } from '../../services/api/clock';
import { getLocalDay, getPeriodRange } from '../../utils/dates';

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

    /** The queue decides while it holds a clock entry, because it is stored before `data` is. */
    get openEntry() {
      const entry = self.lastQueuedEntry;
      if (!entry) {
        return self.data?.openEntry ?? null;
      }
      return entry.type === 'clockIn'
        ? { storeId: entry.payload.storeId, clockIn: entry.deviceTime }
        : null;
    },

    /** Returns the minutes worked up to `now`. An entry belongs to the day on which it started. */
    getTotals(now) {
      const { timeZone } = getRoot(self).profile;
      const date = getLocalDay(now, timeZone);
      const weekStart = getPeriodRange('week', date).from;
      let todayMinutes = self.data?.date === date ? self.data.todayMinutes : 0;
      let weekMinutes =
        self.data?.weekStart === weekStart ? self.data.weekMinutes : 0;

      const clockIn = self.data?.openEntry?.clockIn;
      const runningMinutes = clockIn ? differenceInMinutes(now, clockIn) : 0;
      if (runningMinutes > 0 && runningMinutes <= MAX_COUNTED_SHIFT_MINUTES) {
        const startDay = getLocalDay(clockIn, timeZone);
        todayMinutes += startDay === date ? runningMinutes : 0;
        weekMinutes += startDay >= weekStart ? runningMinutes : 0;
      }
      return { date, weekStart, todayMinutes, weekMinutes };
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
      const now = new Date();
      const openEntry =
        type === 'clockIn' ? { storeId, clockIn: now.toISOString() } : null;
      const data = { ...self.getTotals(now), openEntry };
      changeCount += 1;
      yield getRoot(self).sync.submitEntry(
        { type, payload: { clientId: generateUuid(), storeId } },
        { timeoutMs: LIVE_ENTRY_TIMEOUT_MS },
      );
      self.data = data;
    });

    return {
      load,
      clockIn: () =>
        submitEntry('clockIn', getRoot(self).profile.currentStore.id),
      clockOut: () => submitEntry('clockOut'),

      watchChanges() {
        const { changes } = getRoot(self);
        return reaction(
          () => !self.lastQueuedEntry && changes.getRevision(['timeEntry']),
          () => self.load(),
          { fireImmediately: true },
        );
      },
    };
  });
