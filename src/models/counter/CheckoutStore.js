import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import {
  LIVE_ENTRY_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
} from '../../constants/limits';
import { getCatalog } from '../../services/api/catalog';
import {
  calculateIncludedTaxes,
  getSign,
  subtractMoney,
  sumMoney,
} from '../../utils/money';

const OUTDATED_CART_CODES = ['price_changed', 'item_archived'];
const REFERENCE_LENGTH = 6;

/** Turns the cart into a sale. */
export const CheckoutStore = types
  .model('CheckoutStore')
  .views(self => ({
    /** The catalogue's figure, less the account sales that are still queued on this phone. */
    getAvailableCredit(customer) {
      const queuedTotals = getRoot(self)
        .queue.entries.filter(
          ({ payload, rejection }) =>
            payload.customerId === customer.id && !rejection,
        )
        .filter(entry => entry.clientId !== getRoot(self).cart.clientId)
        .map(entry => entry.ticket.total);
      const credit = subtractMoney(
        customer.availableCredit,
        sumMoney(queuedTotals),
      );
      return getSign(credit) > 0 ? credit : '0.00';
    },

    exceedsCredit(customer) {
      return (
        getSign(
          subtractMoney(
            getRoot(self).cart.total,
            self.getAvailableCredit(customer),
          ),
        ) > 0
      );
    },
  }))
  .actions(self => {
    /** The ticket to show until the server has numbered the sale. It has the fields of a sale. */
    function buildQueuedTicket({ method, customer }) {
      const { cart, profile } = getRoot(self);
      return {
        clientId: cart.clientId,
        reference: cart.clientId.slice(0, REFERENCE_LENGTH).toUpperCase(),
        storeId: profile.currentStore.id,
        memberName: profile.member.name,
        customerName: customer?.name,
        method,
        at: new Date().toISOString(),
        lines: cart.lines.map(({ name, unit, quantity, price, lineTotal }) => ({
          name,
          unit,
          quantity,
          price,
          lineTotal,
        })),
        taxes: calculateIncludedTaxes(cart.lines),
        total: cart.total,
      };
    }

    /**
     * Resolves to the recorded sale, or to its queued ticket. A refusal rejects and keeps the
     * cart; if its prices were outdated, they are updated and the error has `hasUpdatedCart`.
     */
    const completeSale = flow(function* ({
      method,
      customer,
      overrideCreditLimit,
    }) {
      const { cart, sync } = getRoot(self);
      const ticket = buildQueuedTicket({ method, customer });
      const payload = {
        clientId: ticket.clientId,
        storeId: ticket.storeId,
        method,
        customerId: customer?.id,
        overrideCreditLimit,
        lines: cart.lines.map(({ itemId, quantity, price, labelBarcode }) => ({
          itemId,
          quantity,
          price,
          labelBarcode,
        })),
      };
      // Only the server knows the customer's current credit, so an account sale waits for it.
      const timeoutMs =
        method === 'account' ? REQUEST_TIMEOUT_MS : LIVE_ENTRY_TIMEOUT_MS;

      try {
        const sale = yield sync.submitEntry(
          { type: 'sale', payload, ticket },
          { timeoutMs },
        );
        cart.clear();
        return sale ?? ticket;
      } catch (error) {
        cart.renewClientId();
        if (OUTDATED_CART_CODES.includes(error.code)) {
          cart.applyCatalogItems(
            (yield getCatalog(getEnv(self).http, { storeId: ticket.storeId }))
              .items,
          );
          error.hasUpdatedCart = true;
        }
        throw error;
      }
    });

    return { completeSale };
  });
