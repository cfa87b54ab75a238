import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks';
import { getSign } from '../../utils/money';

/** Returns functions that give a quantity with its unit, such as "1.250 kg" or "+3 units". */
export function useStockText() {
  const { t } = useTranslation();
  const { formatDecimalInput, formatQuantity } = useFormatter();

  function formatStock(quantity, unit) {
    const text = formatQuantity(quantity, unit);
    return unit === 'kg'
      ? text
      : t('common.unitCount', { count: Math.abs(quantity), quantity: text });
  }

  return {
    formatStock,
    formatDelta: (delta, unit) =>
      `${getSign(delta) > 0 ? '+' : ''}${formatStock(delta, unit)}`,
    /** Formats a quantity of the API as the initial text of a field, without trailing zeros. */
    formatQuantityInput: quantity =>
      formatDecimalInput(quantity.replace(/\.?0{1,3}$/, '')),
  };
}
