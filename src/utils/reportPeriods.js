import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';

import { addDaysToDay, getPeriodRange, parseDay, serializeDay } from './dates';

// A "range" is `{ from, to }` in inclusive days.

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 26 * 7;

function countRangeDays({ from, to }) {
  return differenceInCalendarDays(parseDay(to), parseDay(from)) + 1;
}

/** Moves `range` by `offset` times its own length. */
export function shiftRange(range, offset) {
  const dayCount = countRangeDays(range) * offset;
  return {
    from: addDaysToDay(range.from, dayCount),
    to: addDaysToDay(range.to, dayCount),
  };
}

/** Returns the whole day (`today`), `week` or `month` that is `offset` periods from `today`. */
export function getCalendarRange(period, today, offset) {
  const { from } = getPeriodRange(period, today);
  if (period === 'month') {
    const firstDate = addMonths(parseDay(from), offset);
    return {
      from: serializeDay(firstDate),
      to: serializeDay(endOfMonth(firstDate)),
    };
  }
  const to = period === 'week' ? addDaysToDay(from, 6) : from;
  return shiftRange({ from, to }, offset);
}

/** Returns the grouping that keeps a chart of `range` within 31 bars. */
export function chooseGrouping(range) {
  const dayCount = countRangeDays(range);
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** Formats `range` without repeating its month or year, and without the year of `today`. */
export function formatRange({ from, to }, { today, formatPattern }) {
  const isWholeMonth =
    from.endsWith('-01') && to === serializeDay(endOfMonth(parseDay(from)));
  if (isWholeMonth) {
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
