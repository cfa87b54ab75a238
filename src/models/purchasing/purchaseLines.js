import Big from 'big.js';

import {
  calculateAddedTaxes,
  calculateIncludedTaxes,
  calculateLineTotal,
  removeTax,
  sumMoney,
} from '../../utils/money';
import { BACKSPACE_KEY } from '../../utils/quantity';
import {
  createSearchMatcher,
  joinDetails,
  normalizeSearchText,
} from '../../utils/text';

// 9,999,999.99.
const MAX_COST_DIGIT_COUNT = 9;

/** Returns the `taxes` by rate and the `total` of a delivery note's or an invoice's lines. */
export function calculatePurchaseTotals(lines, pricesExcludeTax) {
  const calculateTaxes = pricesExcludeTax
    ? calculateAddedTaxes
    : calculateIncludedTaxes;
  const taxes = calculateTaxes(
    lines.map(({ quantity, unitCost, taxRate }) => ({
      taxRate,
      lineTotal: calculateLineTotal(quantity, unitCost),
    })),
  );
  return { taxes, total: sumMoney(taxes.map(({ total }) => total)) };
}

/** Starts a line at what the supplier last charged for `item`, or else at the item's cost. */
export function buildItemLine(item, { lastCosts = [], pricesExcludeTax }) {
  const lastCost = lastCosts.find(({ itemId }) => itemId === item.id);
  const itemCost = pricesExcludeTax
    ? removeTax(item.cost, item.taxRate)
    : item.cost;
  return {
    itemId: item.id,
    name: item.name,
    unit: item.unit,
    taxRate: item.taxRate,
    unitCost: lastCost?.unitCost ?? itemCost,
  };
}

/** Returns the lines of an earlier `note` that a new one can take as they are. */
export function getRepeatableLines(note, pricesExcludeTax) {
  return note?.pricesExcludeTax === pricesExcludeTax
    ? note.lines.filter(line => line.isItemActive)
    : [];
}

/** Returns the whole percent of `price` that `cost` leaves. */
export function calculateMarginPercent(price, cost) {
  return new Big(price)
    .minus(cost)
    .times(100)
    .div(price)
    .toFixed(0, Big.roundHalfUp);
}

/** Applies a keypad key to a cost, whose digits fill from the right in cents. */
export function applyCostKey(cost, key) {
  const digits = new Big(cost).times(100).toFixed(0);
  const nextDigits =
    key === BACKSPACE_KEY ? digits.slice(0, -1) : `${digits}${key}`;
  return nextDigits.length > MAX_COST_DIGIT_COUNT
    ? cost
    : new Big(nextDigits || 0).div(100).toFixed(2);
}

/**
 * Returns the lines of `documents`, each with a `key` that is stable when the list changes. Lines
 * of several documents also get their `documentNumber`.
 */
export function collectLines(documents) {
  return documents.flatMap(({ id, number, lines }) =>
    lines.map((line, index) => ({
      ...line,
      key: `${id}/${index}`,
      ...(documents.length > 1 && { documentNumber: number }),
    })),
  );
}

export function searchLines(lines, search) {
  const matchesSearch = createSearchMatcher(search);
  return lines.filter(({ name, documentNumber }) =>
    matchesSearch(normalizeSearchText(joinDetails(name, documentNumber))),
  );
}

/** Returns `edits` with `edit` in the position of the earlier edit of its line, or at the end. */
export function recordLineEdit(edits, edit) {
  return edits.some(({ key }) => key === edit.key)
    ? edits.map(entry => (entry.key === edit.key ? edit : entry))
    : [...edits, edit];
}

/** Applies `edits`: lines that replace those with their `key`, or are `isAdded` or `isRemoved`. */
export function applyLineEdits(lines, edits) {
  const editsByKey = new Map(edits.map(edit => [edit.key, edit]));
  return [
    ...lines.map(line => editsByKey.get(line.key) ?? line),
    ...edits.filter(edit => edit.isAdded),
  ].filter(line => !line.isRemoved);
}
