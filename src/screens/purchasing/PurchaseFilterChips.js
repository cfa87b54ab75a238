import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ChipRow, DateFilterChip, FilterChip } from '../../components';
import { useAppStore, useQuery } from '../../hooks';
import { buildOptions } from '../../utils/options';
import {
  INVOICE_STATUS_TONES,
  NOTE_STATUS_TONES,
} from './documents/documentStatuses';

/** `filters` is `{ supplierId, status, dates }`. For invoices, `status` can also be `overdue`. */
export const PurchaseFilterChips = observer(function PurchaseFilterChips({
  tab,
  filters,
  onChange,
}) {
  const { t } = useTranslation();
  const { profile, purchasing } = useAppStore();
  const suppliers = useQuery(purchasing.activeSuppliers).data ?? [];
  const statusOptions =
    tab === 'notes'
      ? Object.keys(NOTE_STATUS_TONES).map(value => ({
          value,
          label: t(`purchasing.noteStatuses.${value}`),
        }))
      : [
          { value: 'overdue', label: t('purchasing.overdue') },
          ...Object.keys(INVOICE_STATUS_TONES).map(value => ({
            value,
            label: t(`purchasing.invoiceStatuses.${value}`),
          })),
        ];

  return (
    <ChipRow>
      <DateFilterChip
        value={filters.dates}
        today={profile.getToday()}
        onChange={dates => onChange({ ...filters, dates })}
      />
      <FilterChip
        title={t('purchasing.status')}
        options={[
          { value: null, label: t('purchasing.anyStatus') },
          ...statusOptions,
        ]}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      />
      <FilterChip
        title={t('purchasing.supplier')}
        options={[
          { value: null, label: t('purchasing.allSuppliers') },
          ...buildOptions(suppliers),
        ]}
        value={filters.supplierId}
        onChange={supplierId => onChange({ ...filters, supplierId })}
      />
    </ChipRow>
  );
});
