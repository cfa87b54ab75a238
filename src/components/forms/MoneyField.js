import { useFormatter } from '../../hooks/useFormatter';
import { DecimalField } from './DecimalField';

export function MoneyField(props) {
  const { currencySymbol } = useFormatter();
  return <DecimalField suffix={currencySymbol} {...props} />;
}
