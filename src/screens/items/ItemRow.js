import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter, usePriceText } from '../../hooks';

export function ItemRow({ item }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { formatPriceAndPlu } = usePriceText();
  const navigation = useNavigation();
  const quantity = formatQuantity(item.stockQuantity, item.unit);

  return (
    <ListRow
      title={item.name}
      subtitle={formatPriceAndPlu(item)}
      value={
        item.unit === 'kg'
          ? quantity
          : t('common.unitCount', {
              count: Math.abs(item.stockQuantity),
              quantity,
            })
      }
      badge={
        item.active && (
          <StockBadge quantity={item.stockQuantity} minStock={item.minStock} />
        )
      }
      onPress={() => navigation.navigate(ROUTES.ITEM_FORM, { itemId: item.id })}
    />
  );
}

function StockBadge({ quantity, minStock }) {
  const { t } = useTranslation();
  if (new Big(quantity).lt(0)) {
    return <Badge title={t('items.negative')} tone="danger" />;
  }
  return (
    new Big(quantity).lte(minStock) && (
      <Badge title={t('items.low')} tone="warning" />
    )
  );
}
