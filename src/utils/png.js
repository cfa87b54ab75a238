import { fromUint8Array, toUint8Array } from 'js-base64';

const DATA_URI_PREFIX = 'data:image/png;base64,';
// The signature and the IHDR chunk.
const HEADER_LENGTH = 33;
// A chunk's length, type and CRC.
const CHUNK_OVERHEAD = 12;
// A complete pHYs chunk for 11,811 pixels per metre, which is 300 dpi.
const RESOLUTION_CHUNK = toUint8Array('AAAACXBIWXMAAC4jAAAuIwF4pT92');
// An encoder may record the screen's resolution in either of these.
const REPLACED_CHUNK_TYPES = ['pHYs', 'eXIf'];

/** Marks a PNG data URI as 300 dpi, so that "actual size" prints it at its size in millimetres. */
export function setPrintResolution(dataUri) {
  const bytes = toUint8Array(dataUri.slice(DATA_URI_PREFIX.length));
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const output = new Uint8Array(bytes.length + RESOLUTION_CHUNK.length);
  output.set(bytes.subarray(0, HEADER_LENGTH));
  output.set(RESOLUTION_CHUNK, HEADER_LENGTH);

  let outputLength = HEADER_LENGTH + RESOLUTION_CHUNK.length;
  let offset = HEADER_LENGTH;
  while (offset < bytes.length) {
    const chunk = bytes.subarray(
      offset,
      offset + view.getUint32(offset) + CHUNK_OVERHEAD,
    );
    if (
      !REPLACED_CHUNK_TYPES.includes(
        String.fromCharCode(...chunk.subarray(4, 8)),
      )
    ) {
      output.set(chunk, outputLength);
      outputLength += chunk.length;
    }
    offset += chunk.length;
  }
  return DATA_URI_PREFIX + fromUint8Array(output.subarray(0, outputLength));
}
