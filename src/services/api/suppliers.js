/** @import { PageSupplierResponse, SupplierCreate, SupplierResponse, SupplierUpdate } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<PageSupplierResponse>} */
export function listSuppliers(http, params) {
  return http.get('/suppliers', { params }).then(getBody);
}

/** @returns {Promise<SupplierResponse[]>} */
export function listActiveSuppliers(http) {
  return fetchAllPages(http, '/suppliers');
}

/** @returns {Promise<SupplierResponse>} */
export function getSupplier(http, supplierId) {
  return http.get(`/suppliers/${supplierId}`).then(getBody);
}

/**
 * @param {SupplierCreate} body
 * @returns {Promise<SupplierResponse>}
 */
export function createSupplier(http, body) {
  return http.post('/suppliers', body).then(getBody);
}

/**
 * @param {SupplierUpdate} body
 * @returns {Promise<SupplierResponse>}
 */
export function updateSupplier(http, supplierId, body) {
  return http.patch(`/suppliers/${supplierId}`, body).then(getBody);
}
