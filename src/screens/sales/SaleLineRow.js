import { ListRow } from '../../components';
import { useFormatter, usePriceText } from '../../hooks';

export function SaleLineRow({ line, onPress }) {
  const { formatMoney } = useFormatter();
  const { formatLineCalculation } = usePriceText();
  return (
    <ListRow
      title={line.name}
      subtitle={formatLineCalculation(line)}
      value={formatMoney(line.lineTotal)}
      onPress={onPress}
    />
  );
}
