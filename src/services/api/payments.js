/** @import { PagePaymentResponse, PaymentCreate, PaymentResponse, PaymentReversal, PaymentsSummary, UnpaidDocument } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<PagePaymentResponse>} */
export function listPayments(http, params) {
  return http.get('/payments', { params }).then(getBody);
}

/** @returns {Promise<PaymentResponse[]>} */
export function listAllPayments(http, params) {
  return fetchAllPages(http, '/payments', params);
}

/** @returns {Promise<UnpaidDocument[]>} */
export function listUnpaidDocuments(http, { direction, partyId }) {
  return fetchAllPages(http, '/payments/unpaid-documents', {
    direction,
    partyId,
  });
}

/** @returns {Promise<PaymentsSummary>} */
export function getPaymentsSummary(http, params) {
  return http.get('/payments/summary', { params }).then(getBody);
}

/** @returns {Promise<PaymentResponse>} */
export function getPayment(http, paymentId) {
  return http.get(`/payments/${paymentId}`).then(getBody);
}

/**
 * @param {PaymentCreate} body
 * @returns {Promise<PaymentResponse>}
 */
export function createPayment(http, body) {
  return http.post('/payments', body).then(getBody);
}

/**
 * @param {PaymentReversal} body
 * @returns {Promise<PaymentResponse>}
 */
export function reversePayment(http, paymentId, body) {
  return http.post(`/payments/${paymentId}/reverse`, body).then(getBody);
}
