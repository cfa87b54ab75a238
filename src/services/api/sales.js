/** @import { OwnerSaleResponse, PageSaleResponse, SaleCreate, SaleResponse, SalesSummary, SaleVoid } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageSaleResponse>} */
export function listSales(http, params) {
  return http.get('/sales', { params }).then(getBody);
}

/** @returns {Promise<SalesSummary>} */
export function getSalesSummary(http, params) {
  return http.get('/sales/summary', { params }).then(getBody);
}

/** @returns {Promise<OwnerSaleResponse | SaleResponse>} */
export function getSale(http, saleId) {
  return http.get(`/sales/${saleId}`).then(getBody);
}

/**
 * @param {SaleCreate} body
 * @returns {Promise<OwnerSaleResponse | SaleResponse>}
 */
export function createSale(http, body) {
  return http.post('/sales', body).then(getBody);
}

/**
 * @param {SaleVoid} body
 * @returns {Promise<OwnerSaleResponse>}
 */
export function voidSale(http, saleId, body) {
  return http.post(`/sales/${saleId}/void`, body).then(getBody);
}
