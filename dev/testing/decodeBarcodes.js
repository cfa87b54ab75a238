import fs from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary`, the library downloads its WebAssembly module from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: fs.readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

/**
 * Resolves to the text of each Code 128 symbol that ZXing finds in `image`, which is the bytes of
 * an image file or RGBA `{ data, width, height }`.
 */
export async function decodeBarcodes(image) {
  const results = await readBarcodes(image, {
    formats: ['Code128'],
    textMode: 'Plain',
  });
  return results.map(result => result.text);
}
