import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components';
import { getSign } from '../../utils/money';

// Trailing zeros count: "1.500" has a thousands separator, and the server would read it as 1.50.
const EXCESS_DECIMALS_PATTERN = /\.\d{3}/;

/** A `MoneyField` whose value is not negative and is typed with at most two decimals. */
export function AmountField({ validate, ...props }) {
  const { t } = useTranslation();

  function validateAmount(value) {
    if (getSign(value) < 0) {
      return t('common.notPositive');
    }
    return EXCESS_DECIMALS_PATTERN.test(value)
      ? t('treasury.invalidAmount')
      : validate?.(value);
  }

  return <MoneyField validate={validateAmount} {...props} />;
}
