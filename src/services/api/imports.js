/** @import { ImportAvailability, ImportMapping, ImportResponse, ImportTarget, PageImportResponse, PageImportRowResponse, UploadLinkResponse } from './schema' */
import { downloadFile } from './download';
import { getBody } from './httpClient';

/** @returns {Promise<PageImportResponse>} */
export function listImports(http, params) {
  return http.get('/imports', { params }).then(getBody);
}

/** @returns {Promise<ImportResponse>} */
export function getImport(http, importId) {
  return http.get(`/imports/${importId}`).then(getBody);
}

/** @returns {Promise<PageImportRowResponse>} */
export function listImportRows(http, { importId, ...params }) {
  return http.get(`/imports/${importId}/rows`, { params }).then(getBody);
}

/** @returns {Promise<ImportAvailability>} */
export function getImportAvailability(http) {
  return http.get('/imports/availability').then(getBody);
}

/**
 * @param {ImportTarget} body
 * @returns {Promise<UploadLinkResponse>}
 */
export function createUploadLink(http, body) {
  return http.post('/imports/upload-links', body).then(getBody);
}

/**
 * @param {ImportMapping} mapping
 * @returns {Promise<ImportResponse>}
 */
export function updateImportMapping(http, importId, mapping) {
  return http.patch(`/imports/${importId}`, { mapping }).then(getBody);
}

/** @returns {Promise<ImportResponse>} */
export function confirmImport(http, importId) {
  return http.post(`/imports/${importId}/confirm`).then(getBody);
}

export function discardImport(http, importId) {
  return http.delete(`/imports/${importId}`);
}

export function downloadItems(http, storeId) {
  return downloadFile(http, '/imports/item-export', { storeId });
}
