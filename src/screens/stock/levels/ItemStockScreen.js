import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxTimeIcon, Edit2Icon } from '../../../assets/icons';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  ListSkeleton,
  PagedList,
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { joinDetails } from '../../../utils/text';
import { FIGURE_CARD_HEIGHT } from '../StockFigureCard';
import { useStockText } from '../useStockText';
import { WasteDetailSheet } from '../waste/WasteDetailSheet';
import { WasteEntrySheet } from '../waste/WasteEntrySheet';
import { StockAdjustmentSheet } from './StockAdjustmentSheet';
import { LevelSummary } from './LevelSummary';
import { MovementRow } from './MovementRow';

export const ItemStockScreen = observer(function ItemStockScreen({
  navigation,
  route,
}) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const { formatStock } = useStockText();
  const { profile, stock } = useAppStore();
  const [storeId, setStoreId] = useState(profile.currentStore.id);
  const result = useQuery(stock.item, itemId);
  const movements = useQuery(stock.movements, { storeId, itemId });
  const adjustmentSheet = useDisclosure();
  const wasteEntrySheet = useDisclosure();
  const wasteDetailSheet = useDisclosure();
  const item = result.data;
  const level = item?.levels.find(entry => entry.storeId === storeId);

  if (!level) {
    return (
      <ScreenContainer title={t('stock.tabs.stock')}>
        <ScrollContent>
          <QueryView
            result={{ ...result, data: undefined }}
            skeleton={<ListSkeleton headerHeight={FIGURE_CARD_HEIGHT} />}
          />
        </ScrollContent>
      </ScreenContainer>
    );
  }

  const activeLevels = item.levels.filter(entry =>
    profile.activeStores.some(store => store.id === entry.storeId),
  );
  return (
    <ScreenContainer
      title={item.name}
      actions={
        <IconButton
          icon={Edit2Icon}
          label={t('items.editItem')}
          onPress={() => navigation.navigate(ROUTES.ITEM_FORM, { itemId })}
        />
      }
      toolbar={
        activeLevels.length > 1 && (
          <ChipRow>
            {activeLevels.map(entry => (
              <Chip
                key={entry.storeId}
                title={joinDetails(
                  profile.getStoreName(entry.storeId),
                  formatStock(entry.quantity, item.unit),
                )}
                isSelected={entry === level}
                onPress={() => setStoreId(entry.storeId)}
              />
            ))}
          </ChipRow>
        )
      }
      footer={
        <Row align="stretch">
          <Button
            title={t('stock.waste.record')}
            variant="secondary"
            flex={1}
            requiresConnection
            onPress={wasteEntrySheet.open}
          />
          <Button
            title={t('stock.adjust')}
            flex={1}
            requiresConnection
            onPress={adjustmentSheet.open}
          />
        </Row>
      }
    >
      <PagedList
        result={combineResults(movements, result)}
        header={
          <LevelSummary item={item} level={level} onChanged={result.load} />
        }
        getSectionTitle={movement => formatDayHeading(movement.at)}
        renderRow={movement => (
          <MovementRow
            movement={movement}
            unit={item.unit}
            onOpenWaste={wasteDetailSheet.openWith}
          />
        )}
        emptyState={
          <EmptyState
            icon={BoxTimeIcon}
            title={t('stock.noMovements')}
            message={t('stock.noMovementsHelp')}
          />
        }
      />
      {adjustmentSheet.isOpen && (
        <StockAdjustmentSheet
          item={item}
          level={level}
          onClose={adjustmentSheet.close}
        />
      )}
      {wasteEntrySheet.isOpen && (
        <WasteEntrySheet
          item={{ ...item, id: itemId }}
          storeId={storeId}
          onClose={wasteEntrySheet.close}
        />
      )}
      {wasteDetailSheet.isOpen && (
        <WasteDetailSheet
          wasteId={wasteDetailSheet.value}
          onClose={wasteDetailSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
