import { BURGER, MINCE } from '../../dev/testing/records';
import { LABEL_FORMATS } from '../constants/print';
import {
  buildLabelBarcode,
  buildLabelPages,
  getBatchRange,
  getCellOrigin,
  isBarcodeTooLong,
} from './labelPages';

const { sheet24, sheet14, single } = LABEL_FORMATS;
const ITEM_ID = '00000000-0001-4000-8000-000000000000';
const LONG_BARCODE = 'SUPPLIER-LOT-ABCDEFGHIJ';

test('the start position skips cells of the first page only', () => {
  const entries = [
    { item: MINCE, copyCount: 3 },
    { item: BURGER, copyCount: 1 },
  ];

  expect(
    buildLabelPages(entries, { format: sheet14, startPosition: 13 }),
  ).toEqual([
    [...Array(12).fill(null), MINCE, MINCE],
    [MINCE, BURGER],
  ]);
});

test('a full sheet adds no blank page', () => {
  const entries = [{ item: MINCE, copyCount: 24 }];

  expect(
    buildLabelPages(entries, { format: sheet24, startPosition: 1 }),
  ).toHaveLength(1);
});

test.each([
  ['sheet24', 0, { left: 86, top: 152 }],
  ['sheet24', 23, { left: 1645, top: 2955 }],
  ['sheet14', 1, { left: 1255, top: 179 }],
  ['single', 0, { left: 0, top: 0 }],
])('%s has cell %i at %j', (formatId, cellIndex, expected) => {
  expect(getCellOrigin(LABEL_FORMATS[formatId], cellIndex)).toEqual(expected);
});

test.each([
  [19, { start: 0, end: 20 }],
  [20, { start: 20, end: 23 }],
])('page index %i of 23 is in the batch %j', (pageIndex, expected) => {
  expect(getBatchRange(pageIndex, { format: sheet24, pageCount: 23 })).toEqual(
    expected,
  );
});

test('a barcode can be too long for one format and fit another', () => {
  const item = { barcode: LONG_BARCODE };

  expect(
    [single, sheet24, sheet14].map(format => isBarcodeTooLong(item, format)),
  ).toEqual([true, true, false]);
});

test.each([
  ['13404900', { code: '13404900', moduleWidth: 5 }],
  ['AH8888-100-42', { code: 'AH8888-100-42', moduleWidth: 3 }],
  [null, { code: '9000000000000001', moduleWidth: 4 }],
  [LONG_BARCODE, { code: '9000000000000001', moduleWidth: 4 }],
])('the barcode %s prints on a single label as %j', (barcode, expected) => {
  expect(buildLabelBarcode({ id: ITEM_ID, barcode }, single)).toMatchObject(
    expected,
  );
});
