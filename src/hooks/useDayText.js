import { useAppStore } from './useAppStore';
import { useFormatter } from './useFormatter';

/** Returns a function that formats a day briefly, with its year unless it is the current one. */
export function useDayText() {
  const { formatDate, formatShortDate } = useFormatter();
  const currentYear = useAppStore().profile.getToday().slice(0, 4);
  return day =>
    day.startsWith(currentYear) ? formatShortDate(day) : formatDate(day);
}
