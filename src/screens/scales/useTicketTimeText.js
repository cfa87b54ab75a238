import { useFormatter } from '../../hooks';

/** Returns a function that formats a ticket's time, with its year if the scale's clock is wrong. */
export function useTicketTimeText() {
  const { formatDateTime, formatRecentTime } = useFormatter();
  return ({ at, hasFutureDate }) =>
    hasFutureDate ? formatDateTime(at) : formatRecentTime(at);
}
