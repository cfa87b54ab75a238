import Big from 'big.js';

/** A whole `weightKg` may be a count, but a fraction was certainly weighed. */
export function isWeighedTicket({ weightKg }) {
  return !new Big(weightKg).mod(1).eq(0);
}

/** True if the PLU's own item goes by the unit, and so cannot take some of `group`'s tickets. */
export function hasUnitConflict(group) {
  return group.itemUnit === 'unit' && group.weighedTicketCount > 0;
}

/** Describes what a decision applies to: `ticket`, or without it every ticket of `group`. */
export function buildTicketSelection(group, ticket) {
  return {
    plu: group.plu,
    ticketId: ticket?.id ?? group.latestTicketId,
    includeSamePlu: !ticket,
    count: ticket ? 1 : group.ticketCount,
    total: (ticket ?? group).total,
    price: ticket?.price ?? group.latestPrice,
    pluItem: group.itemId && { id: group.itemId, name: group.itemName },
    hasUnitConflict:
      hasUnitConflict(group) && (!ticket || isWeighedTicket(ticket)),
  };
}
