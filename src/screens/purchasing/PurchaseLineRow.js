import { ListRow } from '../../components';
import { useFormatter, usePriceText } from '../../hooks';
import { calculateLineTotal } from '../../utils/money';
import { joinDetails } from '../../utils/text';

export function PurchaseLineRow({ line, onPress }) {
  const { formatMoney, formatPercent } = useFormatter();
  const { formatLineCalculation } = usePriceText();

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails(
        formatLineCalculation({ ...line, price: line.unitCost }),
        formatPercent(line.taxRate),
        line.documentNumber,
      )}
      value={formatMoney(calculateLineTotal(line.quantity, line.unitCost))}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
