import vectors from '../../test-vectors/money.json';
import {
  calculateIncludedTaxes,
  calculateLineTotal,
  calculatePercentChange,
  hasWholeCents,
  suggestCashAmounts,
  sumMoney,
} from './money';

test.each(vectors.lineTotals)(
  'line total: $name',
  ({ quantity, price, expected }) => {
    expect(calculateLineTotal(quantity, price)).toBe(expected);
  },
);

describe.each(vectors.documents)('document: $name', vector => {
  const lines = vector.lines.map(line => ({
    ...line,
    lineTotal: calculateLineTotal(line.quantity, line.price),
  }));

  test('has the expected total', () => {
    expect(sumMoney(lines.map(line => line.lineTotal))).toBe(
      vector.expectedTotal,
    );
  });

  test('has the expected taxes', () => {
    expect(calculateIncludedTaxes(lines)).toEqual(vector.expectedTaxes);
  });
});

test.each([
  ['112.00', '100.00', '12'],
  ['0.00', '80.00', '-100'],
  ['9.00', '0.00', null],
])('percent change of %s against %s', (current, previous, expected) => {
  expect(calculatePercentChange(current, previous)).toBe(expected);
});

test.each([
  ['3.20', ['5.00', '10.00']],
  ['9.00', ['10.00', '20.00']],
  ['20.00', ['50.00', '100.00']],
  ['25.98', ['30.00', '50.00']],
  ['60.00', ['100.00', '200.00']],
  ['2598.00', ['3000.00', '5000.00']],
])('suggests round amounts above %s', (total, expected) => {
  expect(suggestCashAmounts(total)).toEqual(expected);
});

test.each([
  ['1500', true],
  ['1.50', true],
  ['1.500', false],
])('hasWholeCents(%s) is %s', (value, expected) => {
  expect(hasWholeCents(value)).toBe(expected);
});
