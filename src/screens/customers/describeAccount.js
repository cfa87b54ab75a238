import Big from 'big.js';

import { getSign } from '../../utils/money';

/** Describes a customer's account. `amount` is their debt or, if `isInCredit`, their credit. */
export function describeAccount({ balance, creditLimit }, { t, formatMoney }) {
  const debt = new Big(balance);
  return {
    amount: debt.abs().toFixed(2),
    isInCredit: debt.lt(0),
    isOverLimit: debt.gt(creditLimit),
    limitText:
      getSign(creditLimit) > 0
        ? t('customers.limit', { amount: formatMoney(creditLimit) })
        : t('customers.noCredit'),
  };
}
