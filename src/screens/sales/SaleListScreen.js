import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Receipt21Icon } from '../../assets/icons';
import {
  Button,
  EmptyState,
  NoResults,
  ScreenContainer,
  SearchField,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDebouncedValue, useToday } from '../../hooks';
import { QueuedSalesSection } from '../queue/QueuedSalesSection';
import { SaleFilterChips } from './SaleFilterChips';
import { SaleList } from './SaleList';

export const SaleListScreen = observer(function SaleListScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile, queue, sales } = useAppStore();
  const search = useDebouncedValue(sales.search.trim());
  const today = useToday();
  const hasQueuedSales = queue.searchSales(search).length > 0;

  const emptyState =
    sales.hasDefaultFilters && !search ? (
      <EmptyState
        icon={Receipt21Icon}
        title={t('dashboard.noSales')}
        message={t('sales.noSalesHelp')}
      >
        {profile.canSell && (
          <Button
            title={t('sales.makeSale')}
            onPress={() =>
              navigation.popTo(ROUTES.TABS, { screen: ROUTES.COUNTER })
            }
          />
        )}
        <Button
          title={t('sales.showEarlier')}
          variant="secondary"
          onPress={() => sales.setFilters({ dates: { period: 'all' } })}
        />
      </EmptyState>
    ) : (
      <NoResults onClear={sales.resetFilters} />
    );

  return (
    <ScreenContainer
      title={profile.isOwner ? t('sales.title') : t('sales.mySales')}
      toolbar={
        <>
          <SearchField
            placeholder={t('sales.searchPlaceholder')}
            value={sales.search}
            onChangeText={sales.setSearch}
          />
          <SaleFilterChips />
        </>
      }
    >
      <SaleList
        params={sales.getListParams({ search, today })}
        header={<QueuedSalesSection search={search} />}
        emptyState={hasQueuedSales ? null : emptyState}
      />
    </ScreenContainer>
  );
});
