import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  SegmentedControl,
  showToast,
  TextField,
} from '../../../components';
import { useAppForm, useAppStore } from '../../../hooks';
import { getSign } from '../../../utils/money';
import { sumQuantities } from '../../../utils/quantity';
import { parseAdjustmentDelta } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';
import { QuantityField } from '../QuantityField';
import { useStockText } from '../useStockText';

const DIRECTIONS = ['add', 'remove'];

export const StockAdjustmentSheet = observer(function StockAdjustmentSheet({
  item,
  level,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatStock } = useStockText();
  const { profile, stock } = useAppStore();
  const [direction, setDirection] = useState(DIRECTIONS[0]);
  const form = useAppForm({
    defaultValues: { delta: '', reason: '' },
    async onSubmit({ delta, reason }, { clientId }) {
      await stock.createAdjustment({
        clientId,
        storeId: level.storeId,
        itemId: item.itemId,
        delta: parseAdjustmentDelta(direction, delta),
        reason,
      });
      showToast(t('stock.adjusted'));
      onClose();
    },
  });
  const typedDelta = parseAdjustmentDelta(direction, form.watch('delta'));
  const quantity = formatStock(
    sumQuantities([level.quantity, typedDelta ?? 0]),
    item.unit,
  );

  return (
    <FormSheet
      form={form}
      title={t('stock.adjust')}
      subtitle={joinDetails(item.name, profile.getStoreName(level.storeId))}
      onClose={onClose}
    >
      <SegmentedControl
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`stock.directions.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
      <QuantityField
        form={form}
        name="delta"
        unit={item.unit}
        label={item.unit === 'kg' ? t('common.weight') : t('common.quantity')}
        hint={
          typedDelta
            ? t('stock.newQuantity', { quantity })
            : t('stock.currentQuantity', { quantity })
        }
        autoFocus
        nextName="reason"
        validate={value => getSign(value) > 0 || t('stock.notPositive')}
      />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t(`stock.reasonExamples.${direction}`)}
      />
    </FormSheet>
  );
});
