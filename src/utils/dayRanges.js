import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addDaysToDay, parseDay, serializeDay } from './dates';

// A range is `{ from, to }` in inclusive days.

export function countDays({ from, to }) {
  return differenceInCalendarDays(parseDay(to), parseDay(from)) + 1;
}

export function listDays(range) {
  return Array.from({ length: countDays(range) }, (_, index) =>
    addDaysToDay(range.from, index),
  );
}

export function includesDay({ from, to }, day) {
  return from <= day && day <= to;
}

export function getMonthRange(day) {
  const date = parseDay(day);
  return {
    from: serializeDay(startOfMonth(date)),
    to: serializeDay(endOfMonth(date)),
  };
}

/** Applies a tap in a range picker: a later day extends a single day, and any other restarts. */
export function selectDay({ from, to }, day) {
  const isExtension = Boolean(from) && from === to && day > from;
  return { from: isExtension ? from : day, to: day };
}
