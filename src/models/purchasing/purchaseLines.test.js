import vectors from '../../../test-vectors/money.json';
import {
  applyCostKey,
  applyLineEdits,
  buildItemLine,
  calculateMarginPercent,
  calculatePurchaseTotals,
  collectLines,
  getRepeatableLines,
  recordLineEdit,
} from './purchaseLines';

const MINCE = {
  id: 'mince',
  name: 'Mince',
  unit: 'kg',
  cost: '7.70',
  taxRate: '10',
};
const NOTE = { id: 'note', lines: [{ name: 'Mince' }, { name: 'Ribeye' }] };

test('costs include tax by default', () => {
  const lines = [{ quantity: '10', unitCost: '7.00', taxRate: '10' }];

  expect(calculatePurchaseTotals(lines, false)).toEqual({
    total: '70.00',
    taxes: [{ rate: '10', base: '63.64', tax: '6.36', total: '70.00' }],
  });
});

test.each(vectors.addedTaxDocuments)('prices without tax: $name', vector => {
  expect(calculatePurchaseTotals(vector.lines, true)).toEqual({
    total: vector.expectedTotal,
    taxes: vector.expectedTaxes,
  });
});

test.each([
  [
    "the supplier's last cost",
    {
      lastCosts: [{ itemId: 'mince', unitCost: '6.80' }],
      pricesExcludeTax: true,
    },
    '6.80',
  ],
  ["the item's cost", { pricesExcludeTax: false }, '7.70'],
  ["the item's cost without tax", { pricesExcludeTax: true }, '7.00'],
])('a new line starts at %s', (_, options, expected) => {
  expect(buildItemLine(MINCE, options).unitCost).toBe(expected);
});

test.each([
  ['12.00', '7.00', '42'],
  ['12.00', '12.00', '0'],
  ['10.00', '12.50', '-25'],
])('price %s at cost %s leaves a margin of %s', (price, cost, expected) => {
  expect(calculateMarginPercent(price, cost)).toBe(expected);
});

test.each([
  ['0', '7', '0.07'],
  ['0.07', '00', '7.00'],
  ['7.45', 'backspace', '0.74'],
  ['0.07', 'backspace', '0.00'],
  ['9999999.99', '1', '9999999.99'],
])('cost %s with key %s becomes %s', (cost, key, expected) => {
  expect(applyCostKey(cost, key)).toBe(expected);
});

test.each([
  ['replace a line', [{ key: 'note/0', name: 'Liver' }], ['Liver', 'Ribeye']],
  ['remove a line', [{ key: 'note/0', isRemoved: true }], ['Ribeye']],
  [
    'ignore the line of an unlinked note',
    [{ key: 'other/0', name: 'Liver' }],
    ['Mince', 'Ribeye'],
  ],
  [
    'add a line once, however often it is edited',
    [
      { key: 'new', name: 'Ice', isAdded: true },
      { key: 'new', name: 'Freight', isAdded: true },
    ],
    ['Mince', 'Ribeye', 'Freight'],
  ],
])('edits %s', (_, edits, expected) => {
  const lines = applyLineEdits(
    collectLines([NOTE]),
    edits.reduce(recordLineEdit, []),
  );

  expect(lines.map(line => line.name)).toEqual(expected);
});

test.each([
  ['omits archived items', false, ['Mince']],
  ["is not offered once the supplier's tax setting has changed", true, []],
])('repeating a delivery %s', (_, pricesExcludeTax, expected) => {
  const note = {
    pricesExcludeTax: false,
    lines: [
      { name: 'Mince', isItemActive: true },
      { name: 'Liver', isItemActive: false },
    ],
  };

  expect(
    getRepeatableLines(note, pricesExcludeTax).map(line => line.name),
  ).toEqual(expected);
});
