import { crc32 } from 'node:zlib';

import { setPrintResolution } from './png';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function buildChunk(type, hexData) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(hexData, 'hex')]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
}

function buildDataUri(...metadataChunks) {
  const bytes = Buffer.concat([
    SIGNATURE,
    buildChunk('IHDR', '00000001000000010800000000'),
    ...metadataChunks,
    buildChunk('IDAT', '789c6360000000020001'),
    buildChunk('IEND', ''),
  ]);
  return `data:image/png;base64,${bytes.toString('base64')}`;
}

// 0x2e23 is 11,811 pixels per metre.
const EXPECTED = buildDataUri(buildChunk('pHYs', '00002e2300002e2301'));

test('adds a 300 dpi chunk', () => {
  expect(setPrintResolution(buildDataUri())).toBe(EXPECTED);
});

test("replaces the encoder's resolution", () => {
  const dataUri = buildDataUri(
    buildChunk('eXIf', '4d4d002a'),
    buildChunk('pHYs', '000021380000213801'),
  );

  expect(setPrintResolution(dataUri)).toBe(EXPECTED);
});
