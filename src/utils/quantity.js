import Big from 'big.js';

import { MAX_UNIT_COUNT, MAX_WEIGHT } from '../constants/limits';

const GRAMS_PER_KG = 1000;
const SALE_DIGIT_LIMITS = {
  kg: convertQuantityToDigits(MAX_WEIGHT, 'kg').length,
  unit: convertQuantityToDigits(MAX_UNIT_COUNT, 'unit').length,
};

// A delivery or a stock count can exceed a tonne.
export const STOCK_DIGIT_LIMITS = { ...SALE_DIGIT_LIMITS, kg: 7 };
export const BACKSPACE_KEY = 'backspace';

export function sumQuantities(quantities) {
  return quantities
    .reduce((sum, quantity) => sum.plus(quantity), new Big(0))
    .toFixed(3);
}

/** Returns the quantity that a printed `total` implies at `price`. */
export function calculateQuantityFromTotal(total, price) {
  return new Big(total).div(price).round(3, Big.roundHalfUp).toFixed(3);
}

/** Applies a keypad key to `digits`, which fill from the right as on a scale. */
export function applyKeypadKey(
  digits,
  key,
  unit,
  digitLimits = SALE_DIGIT_LIMITS,
) {
  if (key === BACKSPACE_KEY) {
    return digits.slice(0, -1);
  }
  const nextDigits = `${digits}${key}`.replace(/^0+/, '');
  return nextDigits.length > digitLimits[unit] ? digits : nextDigits;
}

/** Reads keypad digits as grams for a weighed item, and as a count otherwise. */
export function convertDigitsToQuantity(digits, unit) {
  return new Big(digits || 0).div(unit === 'kg' ? GRAMS_PER_KG : 1).toFixed(3);
}

export function convertQuantityToDigits(quantity, unit) {
  return new Big(quantity).times(unit === 'kg' ? GRAMS_PER_KG : 1).toFixed(0);
}
