import { TZDate } from '@date-fns/tz';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';

import { MAX_COUNTED_SHIFT_MINUTES } from '../constants/limits';
import { convertToTimeZone, getLocalDay, serializeDay } from './dates';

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

/** Adds the open entry of the server's `summary` to the day and week in which it started. */
export function addRunningMinutes(summary, now, timeZone) {
  const { openEntry, date, weekStart, todayMinutes, weekMinutes } = summary;
  if (!openEntry || isOverdue(openEntry, now)) {
    return { todayMinutes, weekMinutes };
  }
  const minutes = Math.max(0, differenceInMinutes(now, openEntry.clockIn));
  const startDay = getLocalDay(openEntry.clockIn, timeZone);
  return {
    todayMinutes: todayMinutes + (startDay === date ? minutes : 0),
    weekMinutes: weekMinutes + (startDay >= weekStart ? minutes : 0),
  };
}
