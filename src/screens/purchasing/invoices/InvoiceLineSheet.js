import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DecimalField,
  FormSheet,
  Row,
  SwitchField,
  TextField,
} from '../../../components';
import { MAX_UNIT_COUNT } from '../../../constants/limits';
import { useAppForm, useFormatter } from '../../../hooks';
import { parseDecimal } from '../../../utils/decimalInput';
import { getSign, roundMoney, subtractMoney } from '../../../utils/money';
import { AmountField } from '../../parties/AmountField';

const MAX_TAX_RATE = 100;

function isWithinRange(value, minimum, maximum) {
  const number = new Big(value);
  return (
    number.gte(minimum) && number.lte(maximum) && number.eq(number.round(3))
  );
}

/**
 * Edits an item's line, or a charge or discount when `line.itemId` is null. The values are checked
 * here, because this sheet is closed by the time the server sees them.
 */
export function InvoiceLineSheet({
  line,
  pricesExcludeTax,
  onSave,
  onRemove,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatNumber } = useFormatter();
  const isCharge = line.itemId === null;

  const form = useAppForm({
    defaultValues: {
      name: line.name ?? '',
      quantity: line.quantity
        ? formatDecimalInput(new Big(line.quantity).toString())
        : '',
      unitCost: formatDecimalInput(line.unitCost?.replace('-', '') ?? ''),
      taxRate: formatDecimalInput(line.taxRate),
      // The decimal keypad of iOS has no minus sign.
      isDiscount: getSign(line.unitCost ?? 0) < 0,
    },
    onSubmit(values) {
      const unitCost = parseDecimal(values.unitCost);
      onSave({
        ...line,
        name: values.name.trim(),
        quantity: parseDecimal(values.quantity),
        unitCost: values.isDiscount
          ? subtractMoney(0, unitCost)
          : roundMoney(unitCost),
        taxRate: parseDecimal(values.taxRate),
      });
    },
  });

  const validateRange = (value, minimum, maximum) =>
    isWithinRange(value, minimum, maximum) ||
    t('purchasing.outOfRange', {
      minimum: formatNumber(minimum),
      maximum: formatNumber(maximum),
    });
  const validateQuantity = value =>
    line.unit === 'unit' && !new Big(value).mod(1).eq(0)
      ? t('common.invalidInteger')
      : validateRange(value, '0.001', MAX_UNIT_COUNT);

  return (
    <FormSheet
      form={form}
      title={isCharge ? t('purchasing.chargeOrDiscount') : line.name}
      subtitle={
        pricesExcludeTax
          ? t('purchasing.costsExcludeTax')
          : t('purchasing.costsIncludeTax')
      }
      submitTitle={onRemove ? t('common.done') : t('common.add')}
      requiresConnection={false}
      actions={
        onRemove && (
          <Button
            title={t('common.remove')}
            variant="dangerSecondary"
            onPress={onRemove}
          />
        )
      }
      onClose={onClose}
    >
      {isCharge ? (
        <TextField
          form={form}
          name="name"
          label={t('purchasing.description')}
          placeholder={t('purchasing.chargeExample')}
          maxLength={80}
          nextName="unitCost"
        />
      ) : (
        <DecimalField
          form={form}
          name="quantity"
          label={t('common.quantity')}
          suffix={line.unit === 'kg' && 'kg'}
          validate={validateQuantity}
          selectTextOnFocus
          nextName="unitCost"
        />
      )}
      <Row align="flex-start">
        <AmountField
          form={form}
          name="unitCost"
          label={
            isCharge
              ? t('common.amount')
              : t(`purchasing.unitCosts.${line.unit}`)
          }
          flex={1}
          selectTextOnFocus
          nextName="taxRate"
        />
        <DecimalField
          form={form}
          name="taxRate"
          label={t('common.taxRate')}
          suffix="%"
          flex={1}
          validate={value => validateRange(value, 0, MAX_TAX_RATE)}
          selectTextOnFocus
        />
      </Row>
      {isCharge && (
        <SwitchField
          form={form}
          name="isDiscount"
          label={t('purchasing.discount')}
          hint={t('purchasing.discountHint')}
        />
      )}
    </FormSheet>
  );
}
