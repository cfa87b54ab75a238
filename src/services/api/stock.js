/** @import { ItemStockResponse, PageStockMovementResponse, PageStockRow, StockAdjustmentCreate, StockAdjustmentResponse, StockAvailabilityUpdate, StockSummary } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageStockRow>} */
export function listStock(http, params) {
  return http.get('/stock', { params }).then(getBody);
}

/** @returns {Promise<StockSummary>} */
export function summarizeStock(http, storeId) {
  return http.get('/stock/summary', { params: { storeId } }).then(getBody);
}

/** @returns {Promise<ItemStockResponse>} */
export function getItemStock(http, itemId) {
  return http.get(`/stock/items/${itemId}`).then(getBody);
}

/** @returns {Promise<PageStockMovementResponse>} */
export function listStockMovements(http, params) {
  return http.get('/stock/movements', { params }).then(getBody);
}

/**
 * @param {StockAdjustmentCreate} body
 * @returns {Promise<StockAdjustmentResponse>}
 */
export function createStockAdjustment(http, body) {
  return http.post('/stock/adjustments', body).then(getBody);
}

/**
 * @param {StockAvailabilityUpdate} body
 * @returns {Promise<ItemStockResponse>}
 */
export function setItemAvailability(http, itemId, body) {
  return http.patch(`/stock/items/${itemId}`, body).then(getBody);
}
