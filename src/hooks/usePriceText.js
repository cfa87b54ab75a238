import { useTranslation } from 'react-i18next';

import { joinDetails } from '../utils/text';
import { useFormatter } from './useFormatter';

/** Returns functions that describe a record with `price` and `unit`, such as "€12.00 / kg". */
export function usePriceText() {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();

  const formatUnitPrice = ({ price, unit }) =>
    `${formatMoney(price)} ${t(`common.priceSuffixes.${unit}`)}`;
  return {
    formatUnitPrice,
    formatPriceAndPlu: item =>
      joinDetails(formatUnitPrice(item), item.plu && `PLU ${item.plu}`),
    formatLineCalculation: ({ quantity, unit, price }) =>
      `${formatQuantity(quantity, unit)} × ${formatMoney(price)}`,
  };
}
