/** @import { PageWasteResponse, WasteCancellation, WasteCreate, WasteResponse, WasteSummary } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageWasteResponse>} */
export function listWaste(http, params) {
  return http.get('/waste', { params }).then(getBody);
}

/** @returns {Promise<WasteSummary>} */
export function summarizeWaste(http, params) {
  return http.get('/waste/summary', { params }).then(getBody);
}

/** @returns {Promise<WasteResponse>} */
export function getWaste(http, wasteId) {
  return http.get(`/waste/${wasteId}`).then(getBody);
}

/**
 * @param {WasteCreate} body
 * @returns {Promise<WasteResponse>}
 */
export function createWaste(http, body) {
  return http.post('/waste', body).then(getBody);
}

/**
 * @param {WasteCancellation} body
 * @returns {Promise<WasteResponse>}
 */
export function cancelWaste(http, wasteId, body) {
  return http.post(`/waste/${wasteId}/cancel`, body).then(getBody);
}
