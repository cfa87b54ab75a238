import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { min } from 'date-fns/min';
import { startOfMinute } from 'date-fns/startOfMinute';

import { pickChanges } from '../../utils/changes';
import { addDaysToDay, getLocalDay, parseDay } from '../../utils/dates';
import { buildInstant, changeWallTime } from '../../utils/workTime';

const SUGGESTED_SHIFT_HOURS = 8;

export function buildNewEntryValues({ storeId, today, timeZone }) {
  const day = addDaysToDay(today, -1);
  return {
    storeId,
    clockIn: buildInstant({ day, time: '08:00' }, timeZone),
    clockOut: buildInstant({ day, time: '16:00' }, timeZone),
    isOpen: false,
    reason: '',
  };
}

/** An open entry gets a suggested clock-out, which applies by default only if it is flagged. */
export function buildEntryValues(
  { storeId, clockIn, clockOut, isFlagged },
  now,
) {
  const suggestedClockOut = min([
    addHours(clockIn, SUGGESTED_SHIFT_HOURS),
    startOfMinute(now),
  ]);
  return {
    storeId,
    clockIn,
    clockOut: clockOut ?? suggestedClockOut.toISOString(),
    isOpen: !clockOut && !isFlagged,
    reason: '',
  };
}

/** Returns only what differs from `entry`, so that a clock-out made meanwhile is kept. */
export function buildEntryBody({ isOpen, ...values }, entry = {}) {
  return pickChanges(
    { ...values, clockOut: isOpen ? null : values.clockOut },
    entry,
  );
}

/** Moves `clockOut` by as many days as the clock-in moved. */
export function moveClockOut(clockOut, { oldDay, newDay }, timeZone) {
  const dayCount = differenceInCalendarDays(parseDay(newDay), parseDay(oldDay));
  const day = addDaysToDay(getLocalDay(clockOut, timeZone), dayCount);
  return changeWallTime(clockOut, { day }, timeZone);
}
