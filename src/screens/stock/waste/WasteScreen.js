import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrashIcon } from '../../../assets/icons';
import {
  Badge,
  Button,
  ChipRow,
  DateFilterChip,
  EmptyState,
  ListRow,
  ListSkeleton,
  PagedList,
  ScreenContainer,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { getPeriodRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { ItemPickerSheet } from '../../items/ItemPickerSheet';
import { FIGURE_CARD_HEIGHT, StockFigureCard } from '../StockFigureCard';
import { StoreSwitchButton } from '../../settings/StoreSwitchButton';
import { useStockText } from '../useStockText';
import { WasteDetailSheet } from './WasteDetailSheet';
import { WasteEntrySheet } from './WasteEntrySheet';

export const WasteScreen = observer(function WasteScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDayHeading, formatMoney } = useFormatter();
  const { profile, stock } = useAppStore();
  const [dates, setDates] = useState({ period: 'month' });
  const picker = useDisclosure();
  const entrySheet = useDisclosure();
  const detailSheet = useDisclosure();
  const store = profile.currentStore;
  const today = profile.getToday();
  const params = {
    storeId: store.id,
    ...(dates.range ?? getPeriodRange(dates.period, today)),
  };
  const list = useQuery(stock.wasteList, params);
  const summary = useQuery(stock.wasteSummary, params);

  function selectItem(item) {
    picker.close();
    entrySheet.openWith(item);
  }

  function openWaste({ id, transferId }) {
    if (transferId) {
      navigation.navigate(ROUTES.TRANSFER, { transferId });
    } else {
      detailSheet.openWith(id);
    }
  }

  return (
    <ScreenContainer
      title={t('stock.waste.title')}
      subtitle={store.name}
      actions={<StoreSwitchButton />}
      toolbar={
        <ChipRow>
          <DateFilterChip value={dates} today={today} onChange={setDates} />
        </ChipRow>
      }
      footer={
        <Button
          title={t('stock.waste.record')}
          requiresConnection
          onPress={picker.open}
        />
      }
    >
      <PagedList
        result={combineResults(list, summary)}
        skeleton={<ListSkeleton headerHeight={FIGURE_CARD_HEIGHT} />}
        header={
          list.data?.results.length > 0 &&
          summary.data && (
            <StockFigureCard
              label={t('stock.waste.total')}
              figure={formatMoney(summary.data.value)}
              caption={t('stock.waste.recordCount', {
                count: summary.data.recordCount,
              })}
            />
          )
        }
        getSectionTitle={waste => formatDayHeading(waste.at)}
        renderRow={waste => (
          <WasteRow waste={waste} onPress={() => openWaste(waste)} />
        )}
        emptyState={
          <EmptyState
            icon={TrashIcon}
            title={t('stock.waste.empty')}
            message={t('stock.waste.emptyHelp')}
          />
        }
      />
      {picker.isOpen && (
        <ItemPickerSheet
          title={t('stock.waste.chooseItem')}
          storeId={store.id}
          onSelect={selectItem}
          onClose={picker.close}
        />
      )}
      {entrySheet.isOpen && (
        <WasteEntrySheet
          item={entrySheet.value}
          storeId={store.id}
          onClose={entrySheet.close}
        />
      )}
      {detailSheet.isOpen && (
        <WasteDetailSheet
          wasteId={detailSheet.value}
          onClose={detailSheet.close}
        />
      )}
    </ScreenContainer>
  );
});

function WasteRow({ waste, onPress }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatStock } = useStockText();
  const isCancelled = waste.cancelledAt !== null;

  return (
    <ListRow
      title={waste.name}
      subtitle={joinDetails(
        formatStock(waste.quantity, waste.unit),
        t(`stock.waste.reasons.${waste.reason}`),
        waste.note,
      )}
      value={formatMoney(waste.value)}
      isValueStruck={isCancelled}
      badge={
        isCancelled && (
          <Badge title={t('stock.waste.cancelledBadge')} tone="muted" />
        )
      }
      onPress={onPress}
    />
  );
}
