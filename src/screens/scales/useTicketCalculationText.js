import { usePriceText } from '../../hooks';
import { isWeighedTicket } from '../../models/scales/ticketSelection';

/** Returns a function that formats a ticket's weight × price. */
export function useTicketCalculationText() {
  const { formatLineCalculation } = usePriceText();
  return ({ weightKg, price }) =>
    formatLineCalculation({
      quantity: weightKg,
      unit: isWeighedTicket({ weightKg }) ? 'kg' : 'unit',
      price,
    });
}
