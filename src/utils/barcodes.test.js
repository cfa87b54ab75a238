import vectors from '../../test-vectors/barcodes.json';
import { generateItemCode, isLikelyBarcode } from './barcodes';

test.each(vectors.itemCodes)('generates $code', ({ itemId, code }) => {
  expect(generateItemCode(itemId)).toBe(code);
});

test.each([
  ['13404900', true],
  ['AH8888-100-42', true],
  ['101', false],
  ['breadcrumbs', false],
  ['olive oil 500', false],
])('isLikelyBarcode(%j) is %s', (text, expected) => {
  expect(isLikelyBarcode(text)).toBe(expected);
});
