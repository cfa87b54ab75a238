import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  TickCircleIcon,
  TrashIcon,
  WeightMeterIcon,
} from '../../../assets/icons';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListRow,
  NoResults,
  Notice,
  PagedList,
  ScreenContainer,
  SearchField,
  SegmentedControl,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useDebouncedValue,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { findNextUncountedLine } from '../../../utils/stock';
import { useStockText } from '../useStockText';
import { CountLineSheet } from './CountLineSheet';

const FILTERS = {
  all: {},
  pending: { isCounted: false },
  counted: { isCounted: true },
};

export const StockCountScreen = observer(function StockCountScreen({
  navigation,
  route,
}) {
  const { stockCountId } = route.params;
  const { t } = useTranslation();
  const { stockCounts } = useAppStore();
  const [filter, setFilter] = useState('all');
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const detail = useQuery(stockCounts.detail, stockCountId);
  const lines = useQuery(
    stockCounts.lines,
    { stockCountId, search, ...FILTERS[filter] },
    { keepsPreviousResult: true },
  );
  const lineSheet = useDisclosure();
  const discardSheet = useDisclosure();
  const count = detail.data;
  const isOpen = count?.status === 'open';
  const name = count && (count.categoryName ?? t('counts.allItems'));
  const nextLine =
    lineSheet.isOpen &&
    findNextUncountedLine(lines.data?.results ?? [], lineSheet.value.itemId);
  const needsNextPage = lineSheet.isOpen && !nextLine;
  const { data: linePages, loadMore } = lines;

  // The list does not scroll while the sheet advances, so it would never load the next page.
  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [linePages, loadMore, needsNextPage]);

  function openNextLine() {
    if (nextLine) {
      lineSheet.openWith(nextLine);
    } else {
      lineSheet.close();
    }
  }

  async function discardCount() {
    await stockCounts.cancelCount(stockCountId);
    showToast(t('counts.discarded'));
    navigation.goBack();
  }

  return (
    <ScreenContainer
      title={name ?? t('counts.count')}
      subtitle={
        count &&
        t('counts.progress', {
          counted: count.countedItemCount,
          total: count.itemCount,
        })
      }
      actions={
        isOpen && (
          <IconButton
            icon={TrashIcon}
            label={t('counts.discard')}
            requiresConnection
            onPress={discardSheet.open}
          />
        )
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('items.searchPlaceholder')}
            value={typedSearch}
            onChangeText={setTypedSearch}
          />
          <SegmentedControl
            options={Object.keys(FILTERS).map(value => ({
              value,
              label: t(`counts.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={
        <Button
          title={t('counts.review')}
          isDisabled={!count?.countedItemCount}
          onPress={() =>
            navigation.navigate(ROUTES.STOCK_COUNT_REVIEW, { stockCountId })
          }
        />
      }
    >
      <PagedList
        key={filter}
        result={combineResults(lines, detail)}
        header={count && !isOpen && <Notice message={t('counts.closed')} />}
        getKey={line => line.itemId}
        renderRow={line => (
          <CountLineRow
            line={line}
            onPress={isOpen ? () => lineSheet.openWith(line) : undefined}
          />
        )}
        emptyState={
          search ? (
            <NoResults onClear={() => setTypedSearch('')} />
          ) : (
            <EmptyState
              icon={filter === 'pending' ? TickCircleIcon : WeightMeterIcon}
              title={t(`counts.emptyTitles.${filter}`)}
              message={t(`counts.emptyMessages.${filter}`)}
            />
          )
        }
      />
      {lineSheet.isOpen && (
        <CountLineSheet
          key={lineSheet.value.itemId}
          stockCountId={stockCountId}
          line={lineSheet.value}
          onNext={openNextLine}
          onClose={lineSheet.close}
        />
      )}
      {discardSheet.isOpen && (
        <ConfirmSheet
          title={t('counts.discardTitle', { name })}
          message={t('counts.discardHelp')}
          confirmTitle={t('common.discard')}
          onConfirm={discardCount}
          onClose={discardSheet.close}
        />
      )}
    </ScreenContainer>
  );
});

function CountLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatter();
  const { formatStock } = useStockText();
  const isCounted = line.quantity !== null;

  return (
    <ListRow
      icon={isCounted ? TickCircleIcon : WeightMeterIcon}
      tone={isCounted ? 'success' : 'muted'}
      title={line.name}
      subtitle={
        isCounted
          ? t('counts.countedAt', { time: formatRecentTime(line.countedAt) })
          : t('counts.notCounted')
      }
      value={isCounted && formatStock(line.quantity, line.unit)}
      hasChevron={!isCounted && Boolean(onPress)}
      onPress={onPress}
    />
  );
}
