import { decode, fromUint8Array } from 'js-base64';

import { getBody } from './httpClient';

const DOWNLOAD_TIMEOUT_MS = 120000;
// The share library copies a file several times, as base64, in Android's small Java heap.
// The server checks the limit, because a compressed response does not state its size.
const MAX_FILE_BYTES = 10_000_000;

/**
 * Reads a file as bytes, which keeps its byte order mark.
 *
 * @returns {Promise<ArrayBuffer>}
 */
export function downloadFile(http, path, params) {
  return http
    .get(path, {
      params: { ...params, maxBytes: MAX_FILE_BYTES },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      transformResponse: parseErrorBody,
    })
    .then(getBody);
}

/** A refusal arrives as bytes too, and `ApiError` needs its code and message. */
function parseErrorBody(body, headers) {
  if (!headers['content-type']?.includes('application/json')) {
    return body;
  }
  // js-base64 decodes UTF-8 also where the engine has no TextDecoder.
  return JSON.parse(decode(fromUint8Array(new Uint8Array(body))));
}
