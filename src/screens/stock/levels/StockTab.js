import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxTickIcon } from '../../../assets/icons';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  ListSkeleton,
  NoResults,
  PagedList,
  SearchField,
  Toolbar,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useDebouncedValue,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { getSign } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { FirstItemPrompt } from '../../items/FirstItemPrompt';
import { FIGURE_CARD_HEIGHT, StockFigureCard } from '../StockFigureCard';
import { useStockText } from '../useStockText';
import { StockBadge } from './StockBadge';

const FILTERS = {
  all: { params: {} },
  low: { params: { isLow: true }, countKey: 'lowCount' },
  negative: { params: { isNegative: true }, countKey: 'negativeCount' },
  notSold: { params: { isSoldHere: false }, countKey: 'notSoldCount' },
};

export const StockTab = observer(function StockTab({ initialFilter = 'all' }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile, stock } = useAppStore();
  const [filter, setFilter] = useState(initialFilter);
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const storeId = profile.currentStore.id;
  const summary = useQuery(stock.summary, storeId);

  function clearFilters() {
    setTypedSearch('');
    setFilter('all');
  }

  return (
    <>
      {summary.data?.itemCount !== 0 && (
        <Toolbar>
          <SearchField
            placeholder={t('items.searchPlaceholder')}
            value={typedSearch}
            onChangeText={setTypedSearch}
          />
          <ChipRow>
            {Object.entries(FILTERS).map(([name, { countKey }]) => (
              <Chip
                key={name}
                title={joinDetails(
                  t(`stock.filters.${name}`),
                  summary.data?.[countKey] > 0 &&
                    formatNumber(summary.data[countKey]),
                )}
                isSelected={filter === name}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        </Toolbar>
      )}
      <StockList
        key={`${storeId} ${filter}`}
        storeId={storeId}
        filter={filter}
        search={search}
        summary={summary}
        onClear={clearFilters}
      />
    </>
  );
});

/** Keeps its rows while `search` changes, so another store or filter needs another `key`. */
const StockList = observer(function StockList({
  storeId,
  filter,
  search,
  summary,
  onClear,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { stock } = useAppStore();
  const list = useQuery(
    stock.list,
    { storeId, search, ...FILTERS[filter].params },
    { keepsPreviousResult: true },
  );
  const isUnfiltered = filter === 'all' && !search;
  const showsValue = isUnfiltered && summary.data?.itemCount > 0;

  return (
    <PagedList
      key={search}
      result={combineResults(list, summary)}
      skeleton={
        <ListSkeleton
          headerHeight={isUnfiltered && !summary.data ? FIGURE_CARD_HEIGHT : 0}
        />
      }
      header={
        showsValue && (
          <StockFigureCard
            label={t('stock.value')}
            figure={formatMoney(summary.data.value)}
            caption={t('common.itemCount', { count: summary.data.itemCount })}
          />
        )
      }
      getKey={row => row.itemId}
      renderRow={row => <StockRow row={row} />}
      emptyState={
        search ? (
          <NoResults onClear={onClear} />
        ) : (
          <EmptyStock filter={filter} onClear={onClear} />
        )
      }
    />
  );
});

function StockRow({ row }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatStock } = useStockText();
  const navigation = useNavigation();

  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(
        formatMoney(row.value),
        getSign(row.minStock) > 0 &&
          t('stock.minimum', { quantity: formatStock(row.minStock, row.unit) }),
      )}
      value={formatStock(row.quantity, row.unit)}
      valueColor={row.isNegative ? 'danger' : 'text'}
      badge={<StockBadge level={row} />}
      onPress={() =>
        navigation.navigate(ROUTES.ITEM_STOCK, { itemId: row.itemId })
      }
    />
  );
}

function EmptyStock({ filter, onClear }) {
  const { t } = useTranslation();
  if (filter === 'all') {
    return <FirstItemPrompt />;
  }
  return (
    <EmptyState
      icon={BoxTickIcon}
      title={t(`stock.emptyTitles.${filter}`)}
      message={t(`stock.emptyMessages.${filter}`)}
    >
      <Button
        title={t('stock.showAll')}
        variant="secondary"
        onPress={onClear}
      />
    </EmptyState>
  );
}
