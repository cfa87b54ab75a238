import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Card, Row } from '../../components';
import { spacing } from '../../constants/theme';
import { useAppStore, useFormatter } from '../../hooks';

export const ItemCard = observer(function ItemCard({ item, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const { cart } = useAppStore();
  const cartQuantity = cart.getItemQuantity(item.id);
  const quantityPrefix = item.unit === 'kg' ? '' : '× ';

  return (
    <Card
      borderColor={cartQuantity ? 'primary' : 'card'}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs" justify="space-between" style={styles.badges}>
        <AppText variant="caption" color="muted">
          {item.plu}
        </AppText>
        {cartQuantity ? (
          <Badge
            title={quantityPrefix + formatQuantity(cartQuantity, item.unit)}
          />
        ) : (
          item.isLowStock && <Badge title={t('items.low')} tone="warning" />
        )}
      </Row>
      <AppText variant="button" numberOfLines={2}>
        {item.name}
      </AppText>
      <AppText variant="bodyStrong" color="blue">
        {formatMoney(item.price)}{' '}
        <AppText variant="caption" color="muted">
          {t(`common.priceSuffixes.${item.unit}`)}
        </AppText>
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md, paddingTop: 10, borderWidth: 1 },
  badges: { minHeight: 24 },
});
