import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, ListRow } from '../../components';
import { useFormatter, usePriceText } from '../../hooks';
import { getSign } from '../../utils/money';

export function PriceLineRow({ line }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatUnitPrice } = usePriceText();
  const { name, unit, oldPrice, newPrice, isBelowCost } = line;
  const cost = formatUnitPrice({ price: line.cost, unit });
  const costText = isBelowCost
    ? t('prices.belowCost', { cost })
    : t('prices.cost', { cost });

  return (
    <ListRow
      accessible
      title={name}
      subtitle={getSign(line.cost) > 0 ? costText : t('prices.noCost')}
      trailing={
        <AppText
          variant="bodyStrong"
          color={isBelowCost ? 'danger' : 'text'}
          align="right"
          isTabular
          style={styles.prices}
        >
          {newPrice !== oldPrice && (
            <AppText
              variant="caption"
              color="muted"
            >{`${formatMoney(oldPrice)} → `}</AppText>
          )}
          {formatMoney(newPrice)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  prices: { maxWidth: '55%' },
});
