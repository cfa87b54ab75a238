import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks';
import { exceedsStock } from '../../../utils/stock';
import { useStockText } from '../useStockText';

/** The text of a line's hint. It reads the stock once, because the picker's rows may be cached. */
export function OriginStockText({ itemId, storeId, typedQuantity }) {
  const { t } = useTranslation();
  const { formatStock } = useStockText();
  const { stock } = useAppStore();
  const [item, setItem] = useState(null);

  useEffect(() => {
    stock.fetchItemStock(itemId).then(setItem, () => setItem(null));
  }, [itemId, stock]);

  const level = item?.levels.find(entry => entry.storeId === storeId);
  if (!level) {
    return null;
  }
  const quantity = formatStock(level.quantity, item.unit);
  return exceedsStock(typedQuantity, level.quantity)
    ? t('transfers.exceedsStock', { quantity })
    : t('stock.currentQuantity', { quantity });
}
