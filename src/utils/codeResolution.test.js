import { BURGER, MINCE } from '../../dev/testing/records';
import vectors from '../../test-vectors/barcodes.json';
import { resolveCode } from './codeResolution';
import { createItemIndex } from './itemIndex';

const [{ itemId, code: GENERATED_CODE }] = vectors.itemCodes;
const HAMPER = {
  ...BURGER,
  id: itemId,
  name: 'Hamper',
  plu: null,
  barcode: '2100001027506',
};
const OXTAIL = { ...MINCE, id: 'item-3', name: 'Oxtail', plu: 1 };
const HAM = { ...MINCE, id: 'item-4', name: 'Ham', plu: 12345, price: '1.50' };
const CONTEXT = {
  itemIndex: createItemIndex([MINCE, BURGER, HAMPER, OXTAIL, HAM]),
  layouts: [vectors.layouts.grams, vectors.layouts.cents],
};

test.each([
  ['UPC-A from Android', '050000463916', { type: 'item', item: BURGER }],
  ['UPC-A from iOS', '0050000463916', { type: 'item', item: BURGER }],
  ['a generated code', GENERATED_CODE, { type: 'item', item: HAMPER }],
  [
    'an own barcode that a layout also matches',
    '2100001027506',
    { type: 'item', item: HAMPER },
  ],
  [
    'a weight label',
    '2100101007507',
    {
      type: 'label',
      item: MINCE,
      line: { quantity: '0.750', printedTotal: undefined },
    },
  ],
  [
    'a price label as UPC-A',
    '212345002650',
    {
      type: 'label',
      barcode: '0212345002650',
      line: { quantity: '1.767', printedTotal: '2.65' },
    },
  ],
  ['a label without a weight', '2100101000003', { type: 'item', item: MINCE }],
  [
    'a weight label of a unit item',
    '2100105007503',
    { type: 'invalidQuantity', item: BURGER },
  ],
  [
    'a label of an unknown PLU',
    '2100999007504',
    { type: 'unknownPlu', plu: 999 },
  ],
  ['a prefix without a layout', '2200101009010', { type: 'unknownLayout' }],
  ['a wrong check digit', '2340119005006', { type: 'invalidCheckDigit' }],
  [
    'the generated code of another item',
    '9000000000000001',
    { type: 'itemNotSold' },
  ],
  ['an unknown barcode', '4006381333931', { type: 'unknownCode' }],
])('resolves %s', (_name, code, expected) => {
  expect(resolveCode(code, CONTEXT)).toMatchObject(expected);
});
