import { useTranslation } from 'react-i18next';

import { useAppStore, useFormatter } from '../../hooks';
import { formatRange } from '../../utils/reportPeriods';

const NO_VALUE = '—';

/** Extends `useFormatter` with the formats of reports. A null ratio shows as a dash. */
export function useReportFormatter() {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const formatter = useFormatter();
  const { formatMoney, formatNumber, formatPattern, formatPercent } = formatter;

  return {
    ...formatter,
    formatRange: range =>
      formatRange(range, { today: profile.getToday(), formatPattern }),
    formatOptionalMoney: amount =>
      amount === null ? NO_VALUE : formatMoney(amount),
    formatOptionalPercent: percent =>
      percent === null ? NO_VALUE : formatPercent(percent),
    formatMinutes: minutes =>
      t('reports.duration', {
        hours: formatNumber(Math.floor(minutes / 60)),
        minutes: String(minutes % 60).padStart(2, '0'),
      }),
  };
}
