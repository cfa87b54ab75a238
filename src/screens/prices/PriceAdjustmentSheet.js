import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecimalField, FormSheet, SegmentedControl } from '../../components';
import { useAppForm, useFormatter } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { hasWholeCents } from '../../utils/money';

/**
 * Takes the exact change and calls `onConfirm` with it as a `Big`. The direction is a separate
 * control, because the decimal keyboard of iOS has no minus key.
 */
export function PriceAdjustmentSheet({ adjustment, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { currencySymbol, formatDecimalInput } = useFormatter();
  const initialValue = new Big(adjustment.changeValue);
  const [isDecrease, setIsDecrease] = useState(initialValue.lt(0));
  const form = useAppForm({
    defaultValues: {
      amount: initialValue.eq(0)
        ? ''
        : formatDecimalInput(initialValue.abs().toFixed()),
    },
    onSubmit({ amount }) {
      const value = new Big(parseDecimal(amount));
      onConfirm(isDecrease ? value.abs().neg() : value);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('prices.change')}
      submitTitle={t('common.done')}
      requiresConnection={false}
      onClose={onClose}
    >
      <SegmentedControl
        options={[
          { value: false, label: t('prices.increase') },
          { value: true, label: t('prices.decrease') },
        ]}
        value={isDecrease}
        onChange={setIsDecrease}
      />
      <DecimalField
        form={form}
        name="amount"
        label={t(`prices.changeTypes.${adjustment.changeType}`)}
        suffix={adjustment.changeType === 'percent' ? '%' : currencySymbol}
        autoFocus
        selectTextOnFocus
        validate={value => hasWholeCents(value) || t('common.tooManyDecimals')}
      />
    </FormSheet>
  );
}
