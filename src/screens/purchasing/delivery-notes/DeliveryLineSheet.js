import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  BottomSheet,
  Column,
  FigureText,
  Keypad,
  Row,
  Touchable,
  ValueRow,
} from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks';
import { applyCostKey } from '../../../models/purchasing/purchaseLines';
import { calculateLineTotal, getSign } from '../../../utils/money';
import {
  applyKeypadKey,
  BACKSPACE_KEY,
  convertDigitsToQuantity,
  convertQuantityToDigits,
  STOCK_DIGIT_LIMITS,
} from '../../../utils/quantity';

function applyQuantityKey(quantity, key, unit) {
  const digits = convertQuantityToDigits(quantity, unit);
  return convertDigitsToQuantity(
    applyKeypadKey(digits, key, unit, STOCK_DIGIT_LIMITS),
    unit,
  );
}

/**
 * Takes a line's quantity and unit cost on one keypad.
 *
 * @param {object} props
 * @param {(entry: { line: object, isEmpty: boolean }) => React.ReactNode} props.renderFooter
 */
export function DeliveryLineSheet({
  initialLine,
  pricesExcludeTax,
  renderFooter,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  // The first digit typed in a field replaces its value instead of extending it.
  const [entry, setEntry] = useState({
    line: { quantity: '0', ...initialLine },
    fieldName: 'quantity',
    isTyped: false,
  });
  const { name, unit, quantity, unitCost } = entry.line;

  const pressKey = useCallback(
    key =>
      setEntry(({ line, fieldName, isTyped }) => {
        const applyKey =
          fieldName === 'quantity' ? applyQuantityKey : applyCostKey;
        const value = isTyped || key === BACKSPACE_KEY ? line[fieldName] : '0';
        return {
          line: { ...line, [fieldName]: applyKey(value, key, line.unit) },
          fieldName,
          isTyped: true,
        };
      }),
    [],
  );

  const renderField = (fieldName, label, text) => {
    const isSelected = entry.fieldName === fieldName;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${label}: ${text}`}
        aria-live="polite"
        color={isSelected ? 'blueTint' : 'input'}
        borderColor={isSelected ? 'primary' : 'border'}
        onPress={() => setEntry({ ...entry, fieldName, isTyped: false })}
        style={styles.field}
      >
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <FigureText variant="figure" color={isSelected ? 'blue' : 'text'}>
          {text}
        </FigureText>
      </Touchable>
    );
  };

  return (
    <BottomSheet
      title={name}
      subtitle={
        pricesExcludeTax
          ? t('purchasing.costsExcludeTax')
          : t('purchasing.costsIncludeTax')
      }
      footer={renderFooter({
        line: entry.line,
        isEmpty: getSign(quantity) === 0,
      })}
      onClose={onClose}
    >
      <Column>
        <Row role="radiogroup" gap="sm" align="stretch">
          {renderField(
            'quantity',
            unit === 'kg' ? t('common.weight') : t('common.quantity'),
            formatQuantity(quantity, unit),
          )}
          {renderField(
            'unitCost',
            t(`purchasing.unitCosts.${unit}`),
            formatMoney(unitCost),
          )}
        </Row>
        <ValueRow
          label={t('common.amount')}
          value={formatMoney(calculateLineTotal(quantity, unitCost))}
        />
        <Keypad onKeyPress={pressKey} />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
