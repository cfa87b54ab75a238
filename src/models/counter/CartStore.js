import Big from 'big.js';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';
import { v4 as generateUuid } from 'uuid';

import { MAX_CART_LINE_COUNT, MAX_UNIT_COUNT } from '../../constants/limits';
import { getCatalog } from '../../services/api/catalog';
import { createSale } from '../../services/api/sales';
import { calculateLineTotal, sumMoney } from '../../utils/money';
import { sumQuantities } from '../../utils/quantity';

const OUTDATED_CART_CODES = ['price_changed', 'item_archived'];

function buildLine({ id = generateUuid(), item, quantity }) {
  const { name, unit, plu, price, taxRate } = item;
  return { id, itemId: item.id, name, unit, plu, price, taxRate, quantity };
}

export const CartStore = types
  .model('CartStore', {
    // Identifies this sale to the server, so that sending it twice records it once.
    clientId: types.optional(types.string, () => generateUuid()),
    storedLines: types.frozen([]),
  })
  .views(self => ({
    get lines() {
      return self.storedLines.map(line => ({
        ...line,
        lineTotal:
          line.printedTotal ?? calculateLineTotal(line.quantity, line.price),
      }));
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
  .actions(self => ({
    /** Each weighing is a line of its own, as on a scale's ticket. */
    addLine(item, quantity) {
      self.storedLines = [...self.storedLines, buildLine({ item, quantity })];
    },

    /** Adds a scanned scale label. `printedTotal` is given for a label that states a price. */
    addLabelLine(item, { quantity, labelBarcode, printedTotal }) {
      self.storedLines = [
        ...self.storedLines,
        { ...buildLine({ item, quantity }), labelBarcode, printedTotal },
      ];
    },

    addUnit(item) {
      const line = self.storedLines.find(
        ({ itemId, quantity }) =>
          itemId === item.id && new Big(quantity).lt(MAX_UNIT_COUNT),
      );
      if (line) {
        self.setLineQuantity(line.id, sumQuantities([line.quantity, 1]));
      } else {
        self.addLine(item, '1.000');
      }
    },

    setLineQuantity(lineId, quantity) {
      self.storedLines = self.storedLines.map(line =>
        line.id === lineId ? { ...line, quantity } : line,
      );
    },

    removeLine(lineId) {
      self.storedLines = self.storedLines.filter(line => line.id !== lineId);
    },

    clear() {
      self.storedLines = [];
      self.clientId = generateUuid();
    },

    /** Takes the current prices of `items` and drops the lines of items that are not among them. */
    applyCatalogItems(items) {
      self.storedLines = self.storedLines.flatMap(
        ({ id, itemId, quantity }) => {
          const item = items.find(candidate => candidate.id === itemId);
          return item ? [buildLine({ id, item, quantity })] : [];
        },
      );
    },

    /** Resolves to the recorded sale. If prices were outdated, updates the cart and rejects. */
    completeSale: flow(function* ({ method }) {
      const { http } = getEnv(self);
      const storeId = getRoot(self).profile.currentStore.id;
      const lines = self.lines.map(
        ({ itemId, quantity, price, labelBarcode }) => ({
          itemId,
          quantity,
          price,
          labelBarcode,
        }),
      );
      try {
        const sale = yield createSale(http, {
          clientId: self.clientId,
          storeId,
          method,
          lines,
        });
        self.clear();
        return sale;
      } catch (error) {
        if (OUTDATED_CART_CODES.includes(error.code)) {
          self.applyCatalogItems((yield getCatalog(http, { storeId })).items);
          error.hasUpdatedCart = true;
        }
        throw error;
      }
    }),
  }));
