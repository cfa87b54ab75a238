import { TZDate } from '@date-fns/tz';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';

import { MAX_COUNTED_SHIFT_MINUTES } from '../constants/limits';
import {
  convertToTimeZone,
  getLocalDay,
  getPeriodRange,
  serializeDay,
} from './dates';

// A wall time is `{ day, time }`: what the business's calendar and clock (`HH:mm`) show.

export function formatDuration(minutes) {
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;
}

export function serializeTime(date) {
  return lightFormat(date, 'HH:mm');
}

export function getWallTime(instant, timeZone) {
  const date = convertToTimeZone(instant, timeZone);
  return { day: serializeDay(date), time: serializeTime(date) };
}

/** Returns an ISO instant. Like `convertToTimeZone`, it falls back to device time. */
export function buildInstant({ day, time }, timeZone) {
  const [year, month, date] = day.split('-').map(Number);
  const parts = [year, month - 1, date, ...time.split(':').map(Number)];
  const zonedDate = new TZDate(...parts, timeZone);
  return (
    isValid(zonedDate) ? new Date(zonedDate.getTime()) : new Date(...parts)
  ).toISOString();
}

/** An unchanged wall time keeps `instant`, with its seconds and its side of a repeated hour. */
export function changeWallTime(instant, changes, timeZone) {
  const current = getWallTime(instant, timeZone);
  const next = { ...current, ...changes };
  return next.day === current.day && next.time === current.time
    ? instant
    : buildInstant(next, timeZone);
}

export function isOverdue(openEntry, now) {
  return (
    differenceInMinutes(now, openEntry.clockIn) > MAX_COUNTED_SHIFT_MINUTES
  );
}

/**
 * Returns the minutes worked up to `now`, from a `summary` that may be old or undefined. Its open
 * entry counts in the day and week in which it started.
 */
export function calculateTotals(summary, now, timeZone) {
  const date = getLocalDay(now, timeZone);
  const weekStart = getPeriodRange('week', date).from;
  let todayMinutes = summary?.date === date ? summary.todayMinutes : 0;
  let weekMinutes = summary?.weekStart === weekStart ? summary.weekMinutes : 0;

  const openEntry = summary?.openEntry;
  if (openEntry && !isOverdue(openEntry, now)) {
    const minutes = Math.max(0, differenceInMinutes(now, openEntry.clockIn));
    const startDay = getLocalDay(openEntry.clockIn, timeZone);
    todayMinutes += startDay === date ? minutes : 0;
    weekMinutes += startDay >= weekStart ? minutes : 0;
  }
  return { date, weekStart, todayMinutes, weekMinutes };
}
