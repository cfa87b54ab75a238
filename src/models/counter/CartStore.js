import Big from 'big.js';
import { types } from 'mobx-state-tree';
import { v4 as generateUuid } from 'uuid';

import { MAX_CART_LINE_COUNT, MAX_UNIT_COUNT } from '../../constants/limits';
import { calculateLineTotal, sumMoney } from '../../utils/money';
import {
  calculateQuantityFromTotal,
  sumQuantities,
} from '../../utils/quantity';

function describeItem({ id, name, unit, plu, price, taxRate }) {
  return { itemId: id, name, unit, plu, price, taxRate };
}

function addLineTotal(line) {
  return {
    ...line,
    lineTotal:
      line.printedTotal ?? calculateLineTotal(line.quantity, line.price),
  };
}

export const CartStore = types
  .model('CartStore', {
    // Identifies this sale to the server, so that sending it twice records it once.
    clientId: types.optional(types.string, () => generateUuid()),
    storedLines: types.frozen([]),
    // Each is `{ id, parkedAt, total, storedLines }`.
    parkedCarts: types.frozen([]),
  })
  .views(self => ({
    get lines() {
      return self.storedLines.map(addLineTotal);
    },
    get total() {
      return sumMoney(self.lines.map(line => line.lineTotal));
    },
    get isEmpty() {
      return self.storedLines.length === 0;
    },
    get isFull() {
      return self.storedLines.length >= MAX_CART_LINE_COUNT;
    },
    /** Returns the item's quantity over all of its lines, or null if it has none. */
    getItemQuantity(itemId) {
      const lines = self.storedLines.filter(line => line.itemId === itemId);
      return lines.length > 0
        ? sumQuantities(lines.map(line => line.quantity))
        : null;
    },
  }))
  .actions(self => {
    function appendLine(item, values) {
      self.storedLines = [
        ...self.storedLines,
        { id: generateUuid(), ...describeItem(item), ...values },
      ];
    }

    return {
      /** Each weighing is a line of its own, as on a scale's ticket. */
      addLine(item, quantity) {
        appendLine(item, { quantity });
      },

      /** Adds a scanned scale label. `printedTotal` is given for a label that states a price. */
      addLabelLine(item, { quantity, labelBarcode, printedTotal }) {
        appendLine(item, { quantity, labelBarcode, printedTotal });
      },

      addUnit(item) {
        const line = self.storedLines.find(
          ({ itemId, quantity, labelBarcode }) =>
            itemId === item.id &&
            !labelBarcode &&
            new Big(quantity).lt(MAX_UNIT_COUNT),
        );
        if (line) {
          self.setLineQuantity(line.id, sumQuantities([line.quantity, 1]));
        } else {
          self.addLine(item, '1.000');
        }
      },

      /** A line with a new quantity no longer stands for its label. */
      setLineQuantity(lineId, quantity) {
        self.storedLines = self.storedLines.map(line =>
          line.id === lineId && !new Big(quantity).eq(line.quantity)
            ? {
                ...line,
                quantity,
                labelBarcode: undefined,
                printedTotal: undefined,
              }
            : line,
        );
      },

      removeLine(lineId) {
        self.storedLines = self.storedLines.filter(line => line.id !== lineId);
      },

      renewClientId() {
        self.clientId = generateUuid();
      },

      clear() {
        self.storedLines = [];
        self.renewClientId();
      },

      /** Takes the current prices of `items` and drops the lines of items that are not among them. */
      applyCatalogItems(items) {
        self.storedLines = self.storedLines.flatMap(line => {
          const item = items.find(candidate => candidate.id === line.itemId);
          if (!item) {
            return [];
          }
          const quantity = line.printedTotal
            ? calculateQuantityFromTotal(line.printedTotal, item.price)
            : line.quantity;
          return [{ ...line, ...describeItem(item), quantity }];
        });
      },

      park() {
        const { clientId, total, storedLines } = self;
        self.parkedCarts = [
          ...self.parkedCarts,
          {
            id: clientId,
            parkedAt: new Date().toISOString(),
            total,
            storedLines,
          },
        ];
        self.clear();
      },

      /** Makes a parked cart the current one, and parks the current one if it has lines. */
      resumeParkedCart({ id, storedLines }) {
        self.removeParkedCart(id);
        if (!self.isEmpty) {
          self.park();
        }
        self.storedLines = storedLines;
      },

      removeParkedCart(cartId) {
        self.parkedCarts = self.parkedCarts.filter(({ id }) => id !== cartId);
      },
    };
  });
