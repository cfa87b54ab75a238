/** @import { CuttingCancellation, CuttingCreate, CuttingPreview, CuttingResponse, CuttingTemplate, CuttingWeights, PageCuttingResponse } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageCuttingResponse>} */
export function listCuttings(http, params) {
  return http.get('/cuttings', { params }).then(getBody);
}

/** @returns {Promise<CuttingResponse>} */
export function getCutting(http, cuttingId) {
  return http.get(`/cuttings/${cuttingId}`).then(getBody);
}

/** @returns {Promise<CuttingTemplate>} */
export function getCuttingTemplate(http, itemId) {
  return http.get('/cuttings/template', { params: { itemId } }).then(getBody);
}

/**
 * @param {CuttingWeights} body
 * @returns {Promise<CuttingPreview>}
 */
export function previewCutting(http, body) {
  return http
    .post('/cuttings/preview', body, { isReadOnly: true })
    .then(getBody);
}

/**
 * @param {CuttingCreate} body
 * @returns {Promise<CuttingResponse>}
 */
export function createCutting(http, body) {
  return http.post('/cuttings', body).then(getBody);
}

/**
 * @param {CuttingCancellation} body
 * @returns {Promise<CuttingResponse>}
 */
export function cancelCutting(http, cuttingId, body) {
  return http.post(`/cuttings/${cuttingId}/cancel`, body).then(getBody);
}
