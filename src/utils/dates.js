import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

// A "day" is a calendar date as `yyyy-MM-dd`. An "instant" is an ISO timestamp, a Date or epoch ms.

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isDay(value) {
  return DAY_PATTERN.test(value);
}

export function parseDay(day) {
  return parseISO(day);
}

export function serializeDay(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Falls back to device time, because Hermes on iOS rejects some valid zones. */
export function convertToTimeZone(instant, timeZone) {
  const date = new Date(instant);
  const zonedDate = new TZDate(date, timeZone);
  return isValid(zonedDate) && !Number.isNaN(zonedDate.getDate())
    ? zonedDate
    : date;
}

export function getLocalDay(instant, timeZone) {
  return serializeDay(convertToTimeZone(instant, timeZone));
}

export function addDaysToDay(day, dayCount) {
  return serializeDay(addDays(parseDay(day), dayCount));
}

/** Returns the inclusive `{ from, to }` days of a named period. `all` has no bounds. */
export function getPeriodRange(period, today) {
  const yesterday = addDaysToDay(today, -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: serializeDay(startOfISOWeek(parseDay(today))), to: today },
    month: { from: serializeDay(startOfMonth(parseDay(today))), to: today },
    all: {},
  }[period];
}
