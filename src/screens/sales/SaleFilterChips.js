import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ChipRow, DateFilterChip, FilterChip } from '../../components';
import { useAppStore, useQuery } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { SALE_METHODS } from './saleMethods';

export const SaleFilterChips = observer(function SaleFilterChips() {
  const { t } = useTranslation();
  const { employees, profile, sales } = useAppStore();
  const { filters, setFilters } = sales;
  const members = useQuery(employees.members, undefined, {
    isEnabled: profile.isOwner,
  });

  return (
    <ChipRow>
      {!sales.search.trim() && (
        <DateFilterChip
          value={filters.dates}
          today={profile.getToday()}
          onChange={dates => setFilters({ dates })}
        />
      )}
      <FilterChip
        title={t('common.store')}
        options={[
          { value: null, label: t('common.allStores') },
          ...buildOptions(profile.stores),
        ]}
        value={filters.storeId}
        onChange={storeId => setFilters({ storeId })}
      />
      {profile.isOwner && (
        <FilterChip
          title={t('sales.employee')}
          options={[
            { value: null, label: t('sales.allEmployees') },
            ...buildOptions(members.data ?? []),
          ]}
          value={filters.memberId}
          onChange={memberId => setFilters({ memberId })}
        />
      )}
      <FilterChip
        title={t('sales.method')}
        options={[
          { value: null, label: t('sales.allMethods') },
          ...Object.keys(SALE_METHODS).map(method => ({
            value: method,
            label: t(`sales.methods.${method}`),
          })),
        ]}
        value={filters.method}
        onChange={method => setFilters({ method })}
      />
    </ChipRow>
  );
});
