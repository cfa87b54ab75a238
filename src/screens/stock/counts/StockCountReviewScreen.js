import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { InfoCircleIcon, WeightMeterIcon } from '../../../assets/icons';
import {
  Badge,
  Button,
  ConfirmSheet,
  EmptyState,
  ListRow,
  ListSkeleton,
  Notice,
  PagedList,
  ScreenContainer,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { getSign, subtractMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { FIGURE_CARD_HEIGHT, StockFigureCard } from '../StockFigureCard';
import { useStockText } from '../useStockText';

/** The variances of a count: before confirming it, and as its record afterwards. */
export const StockCountReviewScreen = observer(function StockCountReviewScreen({
  navigation,
  route,
}) {
  const { stockCountId } = route.params;
  const { t } = useTranslation();
  const { formatShortDate, formatSignedMoney } = useFormatter();
  const { profile, stockCounts } = useAppStore();
  const detail = useQuery(stockCounts.detail, stockCountId);
  const lines = useQuery(stockCounts.lines, { stockCountId, isCounted: true });
  const confirmSheet = useDisclosure();
  const count = detail.data;
  const name = count && (count.categoryName ?? t('counts.allItems'));

  async function confirmCount() {
    await stockCounts.confirmCount(stockCountId);
    showToast(t('counts.confirmed'));
    navigation.popTo(ROUTES.STOCK_COUNTS);
  }

  return (
    <ScreenContainer
      title={name ?? t('counts.count')}
      subtitle={
        count &&
        joinDetails(
          profile.getStoreName(count.storeId),
          formatShortDate(count.closedAt ?? count.startedAt),
        )
      }
      footer={
        count?.status === 'open' && (
          <Button
            title={t('counts.confirm')}
            isDisabled={!lines.data?.results.length}
            requiresConnection
            onPress={confirmSheet.open}
          />
        )
      }
    >
      <PagedList
        result={combineResults(lines, detail)}
        skeleton={
          <ListSkeleton headerHeight={count ? 0 : FIGURE_CARD_HEIGHT} />
        }
        header={count && <VarianceSummary count={count} />}
        getKey={line => line.itemId}
        renderRow={line => <VarianceRow line={line} />}
        emptyState={
          <EmptyState
            icon={WeightMeterIcon}
            title={t('counts.emptyTitles.counted')}
            message={t('counts.noVariances')}
          />
        }
      />
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title={t('counts.confirmTitle', { name })}
          message={t('counts.confirmHelp', {
            value: formatSignedMoney(count.varianceValue),
          })}
          confirmTitle={t('counts.updateStock')}
          variant="primary"
          onConfirm={confirmCount}
          onClose={confirmSheet.close}
        />
      )}
    </ScreenContainer>
  );
});

function VarianceSummary({ count }) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  const uncountedItemCount = count.itemCount - count.countedItemCount;

  return (
    <>
      <StockFigureCard
        label={t('counts.variance')}
        figure={formatSignedMoney(count.varianceValue)}
        caption={t('counts.varianceParts', {
          shortage: formatMoney(subtractMoney('0', count.shortageValue)),
          surplus: formatMoney(count.surplusValue),
        })}
        badge={
          <Badge title={t(`counts.statuses.${count.status}`)} tone="onFill" />
        }
      />
      {count.status === 'open' && uncountedItemCount > 0 && (
        <Notice
          tone="blue"
          icon={InfoCircleIcon}
          message={t('counts.uncountedItems', { count: uncountedItemCount })}
        />
      )}
    </>
  );
}

function VarianceRow({ line }) {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatter();
  const { formatDelta, formatStock } = useStockText();
  const sign = getSign(line.delta);

  return (
    <ListRow
      title={line.name}
      subtitle={[
        t('counts.countedQuantity', {
          quantity: formatStock(line.quantity, line.unit),
        }),
        t('counts.expectedQuantity', {
          quantity: formatStock(line.expectedQuantity, line.unit),
        }),
      ].join('\n')}
      value={sign !== 0 && formatDelta(line.delta, line.unit)}
      badge={
        sign === 0 ? (
          <Badge title={t('counts.matches')} tone="muted" />
        ) : (
          <Badge
            title={formatSignedMoney(line.varianceValue)}
            tone={sign < 0 ? 'danger' : 'success'}
          />
        )
      }
    />
  );
}
