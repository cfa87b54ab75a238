import { useFormatter } from './useFormatter';

/** Returns a function that describes inclusive days, with the year unless it is the current one. */
export function useDayRangeText() {
  const { formatDate, formatPattern, formatShortDate } = useFormatter();
  const getYear = value => formatPattern(value, 'yyyy');

  return ({ from, to }) => {
    const isOneYear = getYear(from) === getYear(to);
    const start = isOneYear ? formatShortDate(from) : formatDate(from);
    const end =
      isOneYear && getYear(to) === getYear(Date.now())
        ? formatShortDate(to)
        : formatDate(to);
    if (from === to) {
      return end;
    }
    const isOneMonth =
      formatPattern(from, 'yyyy-MM') === formatPattern(to, 'yyyy-MM');
    return isOneMonth
      ? `${formatPattern(from, 'd')}–${end}`
      : `${start} – ${end}`;
  };
}
