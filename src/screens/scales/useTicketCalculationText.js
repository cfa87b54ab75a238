import Big from 'big.js';

import { usePriceText } from '../../hooks';

/** Returns a function that formats a ticket's weight × price. A whole number may be a count. */
export function useTicketCalculationText() {
  const { formatLineCalculation } = usePriceText();
  return ({ weightKg, price }) =>
    formatLineCalculation({
      quantity: weightKg,
      unit: new Big(weightKg).mod(1).eq(0) ? 'unit' : 'kg',
      price,
    });
}
