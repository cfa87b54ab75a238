import { useAppStore, useFormatter } from '../../hooks';
import { formatRange } from '../../utils/reportPeriods';

const NO_VALUE = '—';

/** Extends `useFormatter` with the formats of reports. A null ratio shows as a dash. */
export function useReportFormatter() {
  const { profile } = useAppStore();
  const formatter = useFormatter();
  const { formatMoney, formatPattern, formatPercent } = formatter;

  return {
    ...formatter,
    formatRange: range =>
      formatRange(range, { today: profile.getToday(), formatPattern }),
    formatOptionalMoney: amount =>
      amount === null ? NO_VALUE : formatMoney(amount),
    formatOptionalPercent: percent =>
      percent === null ? NO_VALUE : formatPercent(percent),
  };
}
