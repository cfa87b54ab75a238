import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import { addDaysToDay, getPeriodRange, parseDay, serializeDay } from './dates';
import { countDays } from './dayRanges';

// A "range" is `{ from, to }` in inclusive days.

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 26 * 7;

function getMonthEnd(day) {
  return serializeDay(endOfMonth(parseDay(day)));
}

/** Returns the number of months in `range`, or 0 unless all of them are whole. */
function countWholeMonths({ from, to }) {
  return from.endsWith('-01') && to === getMonthEnd(to)
    ? differenceInCalendarMonths(parseDay(to), parseDay(from)) + 1
    : 0;
}

/** Moves `range` by `offset` times its own length, which is in months if they are whole. */
export function shiftRange(range, offset) {
  const monthCount = countWholeMonths(range);
  if (monthCount > 0) {
    const shiftDay = day =>
      serializeDay(addMonths(parseDay(day), monthCount * offset));
    return { from: shiftDay(range.from), to: getMonthEnd(shiftDay(range.to)) };
  }
  const dayCount = countDays(range) * offset;
  return {
    from: addDaysToDay(range.from, dayCount),
    to: addDaysToDay(range.to, dayCount),
  };
}

/** Returns the whole day (`today`), `week` or `month` that is `offset` periods from `today`. */
export function getCalendarRange(period, today, offset) {
  const { from } = getPeriodRange(period, today);
  const to = {
    today: from,
    week: addDaysToDay(from, 6),
    month: getMonthEnd(from),
  }[period];
  return shiftRange({ from, to }, offset);
}

/** Returns the grouping that keeps a chart of `range` within 31 bars. */
export function chooseGrouping(range) {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** Formats `range` without repeating its month or year, and without the year of `today`. */
export function formatRange({ from, to }, { today, formatPattern }) {
  if (countWholeMonths({ from, to }) === 1) {
    return formatPattern(from, 'MMM yyyy');
  }
  const isSame = (pattern, day) =>
    formatPattern(day, pattern) === formatPattern(to, pattern);
  if (!isSame('yyyy', from)) {
    return `${formatPattern(from, 'd MMM yy')} – ${formatPattern(to, 'd MMM yy')}`;
  }
  const end = formatPattern(to, isSame('yyyy', today) ? 'd MMM' : 'd MMM yyyy');
  if (from === to) {
    return `${formatPattern(from, 'EEE')} ${end}`;
  }
  return `${formatPattern(from, isSame('MM', from) ? 'd' : 'd MMM')} – ${end}`;
}
