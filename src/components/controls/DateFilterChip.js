import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { DateRangeSheet } from '../forms/DateRangeSheet';
import { FilterChip } from './FilterChip';

const PERIODS = ['today', 'yesterday', 'week', 'month', 'all'];

/** `value` is `{ period }`, or `{ period: 'custom', range: { from, to } }`. */
export function DateFilterChip({ value, today, onChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const rangeSheet = useDisclosure();
  const customLabel = value.range
    ? `${formatShortDate(value.range.from)} – ${formatShortDate(value.range.to)}`
    : t('common.periods.custom');
  const options = [
    ...PERIODS.map(period => ({
      value: period,
      label: t(`common.periods.${period}`),
    })),
    { value: 'custom', label: customLabel },
  ];

  return (
    <>
      <FilterChip
        title={t('common.date')}
        options={options}
        value={value.period}
        onChange={period =>
          period === 'custom' ? rangeSheet.open() : onChange({ period })
        }
      />
      {rangeSheet.isOpen && (
        <DateRangeSheet
          range={value.range ?? { from: today, to: today }}
          onApply={range => onChange({ period: 'custom', range })}
          onClose={rangeSheet.close}
        />
      )}
    </>
  );
}
