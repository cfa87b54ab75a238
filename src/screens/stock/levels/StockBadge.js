import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

/** The most urgent flag of `level`, if it has one. `tone` replaces the flag's own. */
export function StockBadge({ level, tone }) {
  const { t } = useTranslation();
  if (level.isNegative) {
    return <Badge title={t('items.negative')} tone={tone ?? 'danger'} />;
  }
  if (!level.isSoldHere) {
    return <Badge title={t('stock.filters.notSold')} tone={tone ?? 'muted'} />;
  }
  return (
    level.isLow && <Badge title={t('items.low')} tone={tone ?? 'warning'} />
  );
}
