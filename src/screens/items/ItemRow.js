import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { usePriceText } from '../../hooks';
import { getStockFlags } from '../../utils/stock';
import { StockBadge } from '../stock/levels/StockBadge';
import { useStockText } from '../stock/useStockText';

export function ItemRow({ item }) {
  const { formatStock } = useStockText();
  const { formatPriceAndPlu } = usePriceText();
  const navigation = useNavigation();

  return (
    <ListRow
      title={item.name}
      subtitle={formatPriceAndPlu(item)}
      value={formatStock(item.stockQuantity, item.unit)}
      badge={item.active && <StockBadge level={getStockFlags(item)} />}
      onPress={() => navigation.navigate(ROUTES.ITEM_FORM, { itemId: item.id })}
    />
  );
}
