import Big from 'big.js';

import { buildLabelLine, readScaleLabel } from './scaleLabels';

// The capacity of the largest counter scales, in kg.
const MAX_PLAUSIBLE_QUANTITY = 30;

// Ordered from the most to the least common, which decides between layouts with equal readings.
const DIGIT_STRUCTURES = [
  { prefixLength: 2, pluDigits: 5, hasVerifier: false },
  { prefixLength: 2, pluDigits: 4, hasVerifier: true },
  { prefixLength: 2, pluDigits: 5, hasVerifier: true },
  { prefixLength: 2, pluDigits: 4, hasVerifier: false },
  { prefixLength: 2, pluDigits: 6, hasVerifier: false },
  { prefixLength: 1, pluDigits: 6, hasVerifier: false },
  { prefixLength: 1, pluDigits: 5, hasVerifier: true },
  { prefixLength: 1, pluDigits: 5, hasVerifier: false },
  { prefixLength: 1, pluDigits: 4, hasVerifier: true },
];
const VALUE_FORMATS = [
  { valueType: 'weight', decimals: 3 },
  { valueType: 'price', decimals: 2 },
  { valueType: 'price', decimals: 0 },
];

/** Returns each distinct `{ layout, item, line }` that an in-store code without a layout may mean. */
export function listLabelCandidates(barcode, itemIndex) {
  const candidatesByReading = new Map();
  for (const layout of listCommonLayouts(barcode)) {
    const reading = readScaleLabel(barcode, [layout]);
    const item = reading && itemIndex.findByPlu(reading.plu);
    const line = item && buildLabelLine(item, reading);
    const key = JSON.stringify(reading);
    if (
      line &&
      new Big(line.quantity).lte(MAX_PLAUSIBLE_QUANTITY) &&
      !candidatesByReading.has(key)
    ) {
      candidatesByReading.set(key, { layout, item, line });
    }
  }
  return [...candidatesByReading.values()];
}

function listCommonLayouts(barcode) {
  return DIGIT_STRUCTURES.filter(
    ({ prefixLength }) => prefixLength === 2 || barcode.startsWith('2'),
  ).flatMap(({ prefixLength, ...structure }) =>
    VALUE_FORMATS.map(valueFormat => ({
      prefix: barcode.slice(0, prefixLength),
      ...structure,
      ...valueFormat,
    })),
  );
}
