import { useTranslation } from 'react-i18next';

import { TruckFastIcon } from '../../../assets/icons';
import { Card, Notice, SwitchRow } from '../../../components';
import {
  useAction,
  useAppStore,
  useFormatter,
  useIsOffline,
} from '../../../hooks';
import { getSign } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { StockFigureCard } from '../StockFigureCard';
import { useStockText } from '../useStockText';
import { StockBadge } from './StockBadge';

/** An item's quantity in one store, what is on its way there, and whether the store sells it. */
export function LevelSummary({ item, level, onChanged }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatStock } = useStockText();
  const { stock } = useAppStore();
  const isOffline = useIsOffline();
  const availabilityChange = useAction(async isSoldHere => {
    await stock.setAvailability(item.itemId, {
      storeId: level.storeId,
      isSoldHere,
    });
    await onChanged();
  });

  return (
    <>
      <StockFigureCard
        label={t('stock.inStock')}
        figure={formatStock(level.quantity, item.unit)}
        caption={joinDetails(
          t('stock.atCost', { value: formatMoney(level.value) }),
          getSign(item.minStock) > 0 &&
            t('stock.minimum', {
              quantity: formatStock(item.minStock, item.unit),
            }),
        )}
        badge={<StockBadge level={level} tone="onFill" />}
      />
      {getSign(level.incomingQuantity) > 0 && (
        <Notice
          tone="blue"
          icon={TruckFastIcon}
          message={t('stock.incoming', {
            quantity: formatStock(level.incomingQuantity, item.unit),
          })}
        />
      )}
      <Card>
        <SwitchRow
          label={t('stock.soldHere')}
          hint={
            level.isSoldHere
              ? t('stock.soldHereHint')
              : t('stock.notSoldHereHint')
          }
          value={level.isSoldHere}
          isDisabled={isOffline || availabilityChange.isRunning}
          onChange={availabilityChange.run}
        />
      </Card>
    </>
  );
}
