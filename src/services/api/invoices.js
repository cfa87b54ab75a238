/** @import { InvoiceCreate, InvoiceDetail, InvoicesSummary, InvoiceUpdate, PageInvoiceResponse, PurchaseDocumentCancellation } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageInvoiceResponse>} */
export function listInvoices(http, params) {
  return http.get('/invoices', { params }).then(getBody);
}

/** @returns {Promise<InvoicesSummary>} */
export function getInvoicesSummary(http, params) {
  return http.get('/invoices/summary', { params }).then(getBody);
}

/** @returns {Promise<InvoiceDetail>} */
export function getInvoice(http, invoiceId) {
  return http.get(`/invoices/${invoiceId}`).then(getBody);
}

/**
 * @param {InvoiceCreate} body
 * @returns {Promise<InvoiceDetail>}
 */
export function createInvoice(http, body) {
  return http.post('/invoices', body).then(getBody);
}

/**
 * @param {InvoiceUpdate} body
 * @returns {Promise<InvoiceDetail>}
 */
export function updateInvoice(http, invoiceId, body) {
  return http.patch(`/invoices/${invoiceId}`, body).then(getBody);
}

/**
 * @param {PurchaseDocumentCancellation} body
 * @returns {Promise<InvoiceDetail>}
 */
export function cancelInvoice(http, invoiceId, body) {
  return http.post(`/invoices/${invoiceId}/cancel`, body).then(getBody);
}
