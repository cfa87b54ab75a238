import { getBody } from './httpClient';

const DOWNLOAD_TIMEOUT_MS = 120000;

/**
 * Reads a file as bytes, which keeps its byte order mark.
 *
 * @returns {Promise<ArrayBuffer>}
 */
export function downloadFile(http, path, params) {
  return http
    .get(path, {
      params,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    })
    .then(getBody);
}
