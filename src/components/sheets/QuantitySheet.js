import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { calculateLineTotal } from '../../utils/money';
import {
  applyKeypadKey,
  BACKSPACE_KEY,
  convertDigitsToQuantity,
  convertQuantityToDigits,
} from '../../utils/quantity';
import { AppText } from '../base/AppText';
import { FigureText } from '../base/FigureText';
import { Column, Row } from '../base/Stack';
import { Surface } from '../base/Surface';
import { Chip } from '../controls/Chip';
import { Keypad } from '../controls/Keypad';
import { BottomSheet } from './BottomSheet';

const WEIGHT_PRESETS = [
  { label: '100 g', digits: '100' },
  { label: '250 g', digits: '250' },
  { label: '500 g', digits: '500' },
  { label: '1 kg', digits: '1000' },
];

/**
 * Takes a weight in grams or a count of units on the keypad. With `price` it shows the amount.
 *
 * @param {object} props
 * @param {(entry: { quantity: string, isEmpty: boolean }) => React.ReactNode} props.renderFooter
 */
export function QuantitySheet({
  unit,
  price,
  initialQuantity = '0',
  digitLimits,
  renderFooter,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatWeight } = useFormatter();
  // The first digit typed replaces an initial or preset value instead of extending it.
  const [entry, setEntry] = useState({
    digits: convertQuantityToDigits(initialQuantity, unit),
    isTyped: false,
  });
  const quantity = convertDigitsToQuantity(entry.digits, unit);
  const isWeight = unit === 'kg';

  const pressKey = useCallback(
    key =>
      setEntry(({ digits, isTyped }) => ({
        digits: applyKeypadKey(
          isTyped || key === BACKSPACE_KEY ? digits : '',
          key,
          unit,
          digitLimits,
        ),
        isTyped: true,
      })),
    [unit, digitLimits],
  );

  return (
    <BottomSheet
      footer={renderFooter({ quantity, isEmpty: Number(entry.digits) === 0 })}
      {...sheetProps}
    >
      <Surface
        accessible
        aria-live="polite"
        color="blueTint"
        style={styles.display}
      >
        <Column>
          <AppText variant="caption" color="muted">
            {isWeight ? t('common.weight') : t('common.quantity')}
          </AppText>
          {/* Already large; scaled further, it would leave no room for the amount. */}
          <AppText variant="hero" maxFontSizeMultiplier={1}>
            {isWeight ? formatWeight(quantity) : formatNumber(quantity)}
            {isWeight && <AppText variant="heading"> kg</AppText>}
          </AppText>
        </Column>
        {price !== undefined && (
          <Column flex={1} gap="sm">
            <AppText variant="caption" color="muted" align="right">
              {t('common.amount')}
            </AppText>
            <FigureText variant="figure" color="blue" align="right">
              {formatMoney(calculateLineTotal(quantity, price))}
            </FigureText>
          </Column>
        )}
      </Surface>
      {isWeight && (
        <Row gap="sm">
          {WEIGHT_PRESETS.map(({ label, digits }) => (
            <Chip
              key={label}
              title={label}
              isStretched
              onPress={() => setEntry({ digits, isTyped: false })}
            />
          ))}
        </Row>
      )}
      <Keypad onKeyPress={pressKey} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  display: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
