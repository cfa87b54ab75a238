import fc from 'fast-check';

import { decodeBarcodes } from '../../dev/testing/decodeBarcodes';
import { buildCode128Bars, encodeCode128 } from './code128';

const MODULE_WIDTH = 3;
const IMAGE_HEIGHT = 8;

function renderBarcode(text) {
  const { bars, moduleCount } = buildCode128Bars(text);
  const width = moduleCount * MODULE_WIDTH;
  const data = new Uint8ClampedArray(width * IMAGE_HEIGHT * 4).fill(255);
  for (let row = 0; row < IMAGE_HEIGHT; row++) {
    for (const bar of bars) {
      const start = row * width + bar.x * MODULE_WIDTH;
      for (
        let pixel = start;
        pixel < start + bar.width * MODULE_WIDTH;
        pixel++
      ) {
        data.fill(0, pixel * 4, pixel * 4 + 3);
      }
    }
  }
  return { data, width, height: IMAGE_HEIGHT };
}

// The expected values of `1` and `1234` are from zint's tests.
test.each([
  ['1', [104, 17, 18, 106]],
  ['1234', [105, 12, 34, 82, 106]],
  ['A1234', [104, 33, 99, 12, 34, 95, 106]],
])('encodes %s', (text, expectedSymbols) => {
  expect(encodeCode128(text)).toEqual(expectedSymbols);
});

test.each(['', 'jamón', 'a\nb'])('refuses %j', text => {
  expect(() => encodeCode128(text)).toThrow(RangeError);
});

test('leaves 10 modules of quiet zone on each side', () => {
  const { bars, moduleCount } = buildCode128Bars('1234');

  expect([bars[0], bars.at(-1), moduleCount]).toEqual([
    { x: 10, width: 2 },
    { x: 65, width: 2 },
    77,
  ]);
});

test.each(['13404900', '13404901', 'AH8888-100-42'])(
  'ZXing reads back %s',
  async text => {
    expect(await decodeBarcodes(renderBarcode(text))).toEqual([text]);
  },
);

test.each([
  ['printable ASCII', /^[ -~]{1,40}$/],
  ['digits', /^\d{1,40}$/],
  ['digit runs between letters', /^([A-Z-]{0,2}\d{1,7}){1,4}$/],
])('ZXing reads back seeded random strings of %s', async (_name, pattern) => {
  await fc.assert(
    fc.asyncProperty(
      fc.stringMatching(pattern, { size: 'max' }),
      async text => {
        expect(await decodeBarcodes(renderBarcode(text))).toEqual([text]);
      },
    ),
    { seed: 128, numRuns: 150 },
  );
});
