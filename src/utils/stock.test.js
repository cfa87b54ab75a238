import {
  calculateShortfall,
  exceedsStock,
  findNextUncountedLine,
  getStockFlags,
  parseAdjustmentDelta,
  parseCuttingWeights,
  reindexLineErrors,
} from './stock';

test.each([
  ['2.000', true, { isLow: true, isNegative: false }],
  ['2.001', true, { isLow: false, isNegative: false }],
  ['0.000', false, { isLow: false, isNegative: false }],
  ['-0.750', false, { isLow: false, isNegative: true }],
])(
  'flags %s of a minimum of 2 when isSoldHere is %s',
  (stockQuantity, isSoldHere, expected) => {
    expect(
      getStockFlags({ stockQuantity, minStock: '2.000', isSoldHere }),
    ).toMatchObject(expected);
  },
);

test.each([
  ['add', '1,5', '1.5'],
  ['remove', '1,5', '-1.5'],
  ['remove', '-1', null],
  ['add', '0', null],
  ['add', '', null],
])('parses the adjustment %s "%s" as %s', (direction, text, expected) => {
  expect(parseAdjustmentDelta(direction, text)).toBe(expected);
});

test.each([
  ['1,7', '0.300'],
  ['0', '2.000'],
  ['2', null],
  ['3', null],
  ['', null],
])('receiving "%s" of 2 kg gives a shortfall of %s', (text, expected) => {
  expect(calculateShortfall('2.000', text)).toBe(expected);
});

test('omits blank and zero cuts from the weights', () => {
  const lines = [
    { itemId: 'fillet', quantity: '' },
    { itemId: 'ribeye', quantity: '20,5' },
    { itemId: 'mince', quantity: '0.0' },
  ];

  expect(parseCuttingWeights({ quantity: '100', lines })).toEqual({
    quantity: '100',
    lines: [{ itemId: 'ribeye', quantity: '20.5' }],
  });
});

test('moves a line error past the lines that were not sent', () => {
  const fields = reindexLineErrors(
    { quantity: 'Too light', 'lines.0.quantity': 'Archived' },
    {
      sentLines: [{ itemId: 'ribeye' }],
      formLines: [{ itemId: 'fillet' }, { itemId: 'ribeye' }],
    },
  );

  expect(fields).toEqual({
    quantity: 'Too light',
    'lines.1.quantity': 'Archived',
  });
});

test.each([
  ['fillet', 'ribeye'],
  ['ribeye', undefined],
])('the uncounted line after %s is %s', (itemId, expected) => {
  const lines = [
    { itemId: 'fillet', quantity: null },
    { itemId: 'mince', quantity: '0.000' },
    { itemId: 'ribeye', quantity: null },
  ];

  expect(findNextUncountedLine(lines, itemId)?.itemId).toBe(expected);
});

test.each([
  ['10,001', true],
  ['10', false],
  ['', false],
])('"%s" exceeds a stock of 10: %s', (text, expected) => {
  expect(exceedsStock(text, '10.000')).toBe(expected);
});
