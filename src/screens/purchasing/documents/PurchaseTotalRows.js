import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ValueRow } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks';
import { sumMoney } from '../../../utils/money';

/** A document's base and its tax at each rate, above the total. */
export function PurchaseTotalRows({ taxes, total }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();

  return (
    <Column style={styles.rows}>
      <ValueRow
        variant="note"
        label={t('purchasing.subtotal')}
        value={formatMoney(sumMoney(taxes.map(({ base }) => base)))}
      />
      {taxes.map(({ rate, base, tax }) => (
        <ValueRow
          key={rate}
          variant="note"
          label={t('purchasing.taxOnBase', {
            rate: formatPercent(rate),
            base: formatMoney(base),
          })}
          value={formatMoney(tax)}
        />
      ))}
      <ValueRow
        variant="total"
        label={t('common.total')}
        value={formatMoney(total)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: spacing.md },
});
