import { ListRow } from '../../components';
import { useFormatter, usePriceText } from '../../hooks';

// A ticket names what was sold in full.
const UNLIMITED_LINE_COUNT = 0;

export function SaleLineRow({ line, onPress }) {
  const { formatMoney } = useFormatter();
  const { formatLineCalculation } = usePriceText();
  return (
    <ListRow
      title={line.name}
      titleLineCount={UNLIMITED_LINE_COUNT}
      subtitle={formatLineCalculation(line)}
      value={formatMoney(line.lineTotal)}
      onPress={onPress}
    />
  );
}
