import Big from 'big.js';

import { parseDecimal } from './decimalInput';
import { getSign } from './money';

/** Returns the flags that `GET /stock` gives, for a row of `GET /items`. */
export function getStockFlags({ stockQuantity, minStock, isSoldHere }) {
  return {
    isSoldHere,
    isNegative: getSign(stockQuantity) < 0,
    isLow: isSoldHere && new Big(stockQuantity).lte(minStock),
  };
}

/** Returns the signed delta of an adjustment, or null unless `text` is a positive number. */
export function parseAdjustmentDelta(direction, text) {
  const quantity = parseDecimal(text);
  if (quantity === null || getSign(quantity) <= 0) {
    return null;
  }
  return direction === 'remove' ? `-${quantity}` : quantity;
}

/** Returns how much less than `sentQuantity` was typed as received, or null if nothing is missing. */
export function calculateShortfall(sentQuantity, receivedText) {
  const shortfall = new Big(sentQuantity).minus(
    parseDecimal(receivedText) ?? sentQuantity,
  );
  return shortfall.gt(0) ? shortfall.toFixed(3) : null;
}

export function exceedsStock(quantityText, stockQuantity) {
  const quantity = parseDecimal(quantityText);
  return quantity !== null && new Big(quantity).gt(stockQuantity);
}

/** Converts the lines of a form into those of a request. An unreadable quantity becomes null. */
export function parseQuantityLines(lines) {
  return lines.map(({ itemId, quantity }) => ({
    itemId,
    quantity: parseDecimal(quantity),
  }));
}

/** Returns the weights of a cutting form, without the cuts that were left blank or at zero. */
export function parseCuttingWeights({ quantity, lines }) {
  return {
    quantity: parseDecimal(quantity),
    lines: parseQuantityLines(lines).filter(
      line => line.quantity !== null && getSign(line.quantity) !== 0,
    ),
  };
}

/** Renames error `fields` from indexes of `sentLines` to indexes of `formLines`. */
export function reindexLineErrors(fields, { sentLines, formLines }) {
  const getFormIndex = sentIndex =>
    formLines.findIndex(line => line.itemId === sentLines[sentIndex].itemId);
  return Object.fromEntries(
    Object.entries(fields).map(([name, message]) => [
      name.replace(/\d+/, getFormIndex),
      message,
    ]),
  );
}

/** Returns the first line after that of `itemId` that has no counted quantity. */
export function findNextUncountedLine(lines, itemId) {
  const index = lines.findIndex(line => line.itemId === itemId);
  return lines.slice(index + 1).find(line => line.quantity === null);
}
