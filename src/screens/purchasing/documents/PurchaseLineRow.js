import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFormatter, usePriceText } from '../../../hooks';
import { calculateLineTotal } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function PurchaseLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const { formatLineCalculation } = usePriceText();
  const isSingleCharge = line.itemId === null && Number(line.quantity) === 1;

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails(
        !isSingleCharge &&
          formatLineCalculation({ ...line, price: line.unitCost }),
        t('purchasing.lineTax', { rate: formatPercent(line.taxRate) }),
        line.documentNumber,
      )}
      value={formatMoney(calculateLineTotal(line.quantity, line.unitCost))}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
