/** @import { CustomerCreate, CustomerResponse, CustomersSummary, CustomerStatement, CustomerUpdate, PageCustomerResponse } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<PageCustomerResponse>} */
export function listCustomers(http, params) {
  return http.get('/customers', { params }).then(getBody);
}

/** @returns {Promise<CustomerResponse[]>} */
export function listActiveCustomers(http) {
  return fetchAllPages(http, '/customers');
}

/** @returns {Promise<CustomerResponse>} */
export function getCustomer(http, customerId) {
  return http.get(`/customers/${customerId}`).then(getBody);
}

/**
 * @param {CustomerCreate} body
 * @returns {Promise<CustomerResponse>}
 */
export function createCustomer(http, body) {
  return http.post('/customers', body).then(getBody);
}

/**
 * @param {CustomerUpdate} body
 * @returns {Promise<CustomerResponse>}
 */
export function updateCustomer(http, customerId, body) {
  return http.patch(`/customers/${customerId}`, body).then(getBody);
}

/** @returns {Promise<CustomersSummary>} */
export function getCustomersSummary(http) {
  return http.get('/customers/summary').then(getBody);
}

/** @returns {Promise<CustomerStatement>} */
export function getCustomerStatement(http, { customerId, ...params }) {
  return http
    .get(`/customers/${customerId}/statement`, { params })
    .then(getBody);
}
