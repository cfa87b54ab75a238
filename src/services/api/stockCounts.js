/** @import { PageStockCountLineResponse, PageStockCountResponse, StockCountCreate, StockCountDetail } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageStockCountResponse>} */
export function listStockCounts(http, params) {
  return http.get('/stock-counts', { params }).then(getBody);
}

/** @returns {Promise<StockCountDetail>} */
export function getStockCount(http, stockCountId) {
  return http.get(`/stock-counts/${stockCountId}`).then(getBody);
}

/** @returns {Promise<PageStockCountLineResponse>} */
export function listStockCountLines(http, { stockCountId, ...params }) {
  return http
    .get(`/stock-counts/${stockCountId}/lines`, { params })
    .then(getBody);
}

/**
 * @param {StockCountCreate} body
 * @returns {Promise<StockCountDetail>} The open count of that store and category, if any.
 */
export function startStockCount(http, body) {
  return http.post('/stock-counts', body).then(getBody);
}

/** @returns {Promise<StockCountDetail>} */
export function setStockCountLine(http, { stockCountId, itemId, quantity }) {
  return http
    .put(`/stock-counts/${stockCountId}/lines/${itemId}`, { quantity })
    .then(getBody);
}

/** @returns {Promise<StockCountDetail>} */
export function deleteStockCountLine(http, { stockCountId, itemId }) {
  return http
    .delete(`/stock-counts/${stockCountId}/lines/${itemId}`)
    .then(getBody);
}

/** @returns {Promise<StockCountDetail>} */
export function confirmStockCount(http, stockCountId) {
  return http.post(`/stock-counts/${stockCountId}/confirm`).then(getBody);
}

/** @returns {Promise<StockCountDetail>} */
export function cancelStockCount(http, stockCountId) {
  return http.post(`/stock-counts/${stockCountId}/cancel`).then(getBody);
}
