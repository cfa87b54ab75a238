import Big from 'big.js';

// Amounts are decimal strings. Binary floating point never takes part in arithmetic.

export function roundMoney(value) {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumMoney(amounts) {
  return roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
  );
}

export function subtractMoney(minuend, subtrahend) {
  return roundMoney(new Big(minuend).minus(subtrahend));
}

/** Returns -1, 0 or 1. */
export function getSign(value) {
  return new Big(value).cmp(0);
}

/** Trailing zeros count: whoever types "1.500" means a thousands separator, not 1.50. */
export function hasWholeCents(value) {
  return !/\.\d{3}/.test(value);
}

export function calculateLineTotal(quantity, price) {
  return roundMoney(new Big(quantity).times(price));
}

/** Returns `[rate, sum of lineTotal]` for each `taxRate` of `lines`, in ascending order. */
function sumByTaxRate(lines) {
  const rates = [
    ...new Set(lines.map(line => new Big(line.taxRate).toString())),
  ];
  return rates
    .sort((first, second) => new Big(first).cmp(second))
    .map(rate => [
      rate,
      sumMoney(
        lines
          .filter(line => new Big(rate).eq(line.taxRate))
          .map(line => line.lineTotal),
      ),
    ]);
}

/** Groups lines by `taxRate` and rounds the tax included in their `lineTotal` once per rate. */
export function calculateIncludedTaxes(lines) {
  return sumByTaxRate(lines).map(([rate, total]) => {
    const tax = roundMoney(
      new Big(total).times(rate).div(new Big(rate).plus(100)),
    );
    return { rate, base: subtractMoney(total, tax), tax, total };
  });
}

/** Groups lines by `taxRate` and rounds the tax added to their `lineTotal` once per rate. */
export function calculateAddedTaxes(lines) {
  return sumByTaxRate(lines).map(([rate, base]) => {
    const tax = roundMoney(new Big(base).times(rate).div(100));
    return { rate, base, tax, total: sumMoney([base, tax]) };
  });
}

export function removeTax(amount, taxRate) {
  return roundMoney(new Big(amount).times(100).div(new Big(taxRate).plus(100)));
}

/** Returns the change in whole percent, or null when `previous` is zero. */
export function calculatePercentChange(current, previous) {
  if (getSign(previous) === 0) {
    return null;
  }
  const change = new Big(current)
    .minus(previous)
    .times(100)
    .div(new Big(previous).abs());
  return change.round(0, Big.roundHalfUp).toFixed(0);
}

/** Returns the two round amounts above `total` that a customer most likely hands over. */
export function suggestCashAmounts(total) {
  const amount = new Big(total);
  // The steps grow with the total, so that they suit currencies of any magnitude.
  const magnitude = new Big(10).pow(Math.max(amount.e - 1, 0));
  const steps = amount.lt(magnitude.times(20))
    ? [5, 10, 20, 50]
    : [10, 50, 100, 200];
  const suggestions = steps
    .map(step => magnitude.times(step))
    .map(step => amount.div(step).round(0, Big.roundUp).times(step))
    .filter(suggestion => suggestion.gt(amount))
    .map(roundMoney);
  return [...new Set(suggestions)].slice(0, 2);
}
