import Big from 'big.js';

import { MAX_UNIT_COUNT, MAX_WEIGHT } from '../constants/limits';
import { hasValidCheckDigit, isEan13 } from './barcodes';
import { calculateLineTotal, roundMoney } from './money';
import { calculateQuantityFromTotal } from './quantity';

// This file reads the EAN-13 codes that scales print. `test-vectors/barcodes.json` keeps it in
// agreement with the server.

export const LABEL_PREFIXES = [
  '02',
  '2',
  ...[...'0123456789'].map(digit => `2${digit}`),
];

/** GS1 reserves these prefixes for codes that are valid only inside a shop. */
export function isInStoreCode(barcode) {
  return isEan13(barcode) && /^0?2/.test(barcode);
}

/** Returns the parts of a 13-character `barcode`, in order. `verifier` may be empty. */
export function splitLabelDigits(barcode, { prefix, pluDigits, hasVerifier }) {
  const pluEnd = prefix.length + pluDigits;
  const valueStart = pluEnd + (hasVerifier ? 1 : 0);
  return {
    prefix: barcode.slice(0, prefix.length),
    plu: barcode.slice(prefix.length, pluEnd),
    verifier: barcode.slice(pluEnd, valueStart),
    value: barcode.slice(valueStart, -1),
    checkDigit: barcode.slice(-1),
  };
}

export function parseLabelValue(digits, decimals) {
  return new Big(digits).div(10 ** decimals).toFixed(decimals);
}

/** Returns `{ plu, valueType, value }` by the layout of the longest matching prefix, or null. */
export function readScaleLabel(barcode, layouts) {
  const [layout] = layouts
    .filter(({ prefix }) => barcode.startsWith(prefix))
    .sort((first, second) => second.prefix.length - first.prefix.length);
  if (!layout || !isEan13(barcode) || !hasValidCheckDigit(barcode)) {
    return null;
  }
  const digits = splitLabelDigits(barcode, layout);
  return {
    plu: Number(digits.plu),
    valueType: layout.valueType,
    value: parseLabelValue(digits.value, layout.decimals),
  };
}

/**
 * Returns `{ quantity, printedTotal?, lineTotal }`, or null if `item` cannot be sold in that
 * quantity. A printed price is the line total, and gives the quantity through the item's price.
 */
export function buildLabelLine(item, { valueType, value }) {
  const printedTotal = valueType === 'price' ? roundMoney(value) : undefined;
  const quantity = new Big(
    printedTotal ? calculateQuantityFromTotal(printedTotal, item.price) : value,
  );
  const isInRange =
    item.unit === 'kg'
      ? quantity.lte(MAX_WEIGHT)
      : quantity.lte(MAX_UNIT_COUNT) && quantity.mod(1).eq(0);
  if (quantity.eq(0) || !isInRange) {
    return null;
  }
  return {
    quantity: quantity.toFixed(3),
    printedTotal,
    lineTotal: printedTotal ?? calculateLineTotal(quantity, item.price),
  };
}
