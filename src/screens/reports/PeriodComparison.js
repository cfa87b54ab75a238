import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { AppText, Badge } from '../../components';
import { useAppStore } from '../../hooks';
import { calculatePercentChange, getSign } from '../../utils/money';
import { useReportFormatter } from './useReportFormatter';

export const ComparisonBadge = observer(function ComparisonBadge({
  amount,
  previousAmount,
}) {
  const { t } = useTranslation();
  const { filter } = useAppStore().reports;
  const { formatPercent } = useReportFormatter();
  const change = calculatePercentChange(amount, previousAmount);
  if (change === null) {
    return null;
  }

  const sign = getSign(change);
  if (sign === 0) {
    return <Badge tone="muted" title={t('reports.noChange')} />;
  }
  // "Last week" is only true of the current week.
  const period = filter.offset === 0 ? filter.period : 'custom';
  const title = t(`reports.changes.${period}`, {
    change: `${sign < 0 ? '↓' : '↑'} ${formatPercent(Math.abs(change))}`,
  });
  return <Badge tone={sign < 0 ? 'danger' : 'success'} title={title} />;
});

/** Names the dates and the amount that the badge compares with. */
export function ComparisonNote({ previous, previousAmount }) {
  const { t } = useTranslation();
  const { formatMoney, formatRange } = useReportFormatter();
  const values = {
    range: formatRange(previous),
    amount: formatMoney(previousAmount),
  };
  return (
    <AppText variant="footnote" color="muted">
      {previous.until
        ? t('reports.previousSoFar', values)
        : t('reports.previousTotal', values)}
    </AppText>
  );
}
