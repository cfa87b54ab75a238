/** @import { PagePriceChangeSummary, PriceChangeCreate, PriceChangeResponse, PricePreview, PricePreviewRequest } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PagePriceChangeSummary>} */
export function listPriceChanges(http, params) {
  return http.get('/price-changes', { params }).then(getBody);
}

/** @returns {Promise<PriceChangeResponse>} */
export function getPriceChange(http, priceChangeId) {
  return http.get(`/price-changes/${priceChangeId}`).then(getBody);
}

/**
 * @param {PricePreviewRequest} body
 * @returns {Promise<PricePreview>}
 */
export function previewPriceChange(http, body) {
  return http
    .post('/price-changes/preview', body, { isReadOnly: true })
    .then(getBody);
}

/**
 * @param {PriceChangeCreate} body
 * @returns {Promise<PriceChangeResponse>}
 */
export function createPriceChange(http, body) {
  return http.post('/price-changes', body).then(getBody);
}

/** @returns {Promise<PriceChangeResponse>} */
export function undoPriceChange(http, priceChangeId) {
  return http.post(`/price-changes/${priceChangeId}/undo`).then(getBody);
}
