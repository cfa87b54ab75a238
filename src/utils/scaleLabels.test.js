import { BURGER, MINCE } from '../../dev/testing/records';
import vectors from '../../test-vectors/barcodes.json';
import { buildLabelLine, readScaleLabel } from './scaleLabels';

const LAYOUTS = Object.values(vectors.layouts);

test.each(vectors.labels)('reads a $name', ({ barcode, expectedReading }) => {
  expect(readScaleLabel(barcode, LAYOUTS)).toEqual(expectedReading);
});

test.each(vectors.labels)('builds the line of a $name', vector => {
  expect(buildLabelLine(vector.item, vector.expectedReading)).toMatchObject({
    quantity: vector.expectedQuantity,
    lineTotal: vector.expectedTotal,
  });
});

test.each(vectors.unreadable)('has no reading for: $name', ({ barcode }) => {
  expect(readScaleLabel(barcode, LAYOUTS)).toBeNull();
});

test.each([
  ['a fraction of a unit', BURGER, { valueType: 'weight', value: '0.750' }],
  [
    'a price between two unit counts',
    BURGER,
    { valueType: 'price', value: '5.00' },
  ],
  ['a weight over 999.999 kg', MINCE, { valueType: 'weight', value: '1000' }],
  [
    'less than half a gram',
    { ...MINCE, price: '89.00' },
    { valueType: 'price', value: '0.01' },
  ],
])('builds no line for %s', (_name, item, reading) => {
  expect(buildLabelLine(item, reading)).toBeNull();
});
