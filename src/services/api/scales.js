/** @import { CreatedScaleKey, HeldStoreResponse, PageScalePriceDifference, PageScaleTicketResponse, PageUnmatchedPluResponse, PaymentPointChoice, ScaleKeyCreate, ScaleKeyResponse, ScaleOverview, ScaleTicketDismissal, ScaleTicketMatch, ScaleTicketResponse, StoreResponse } from './schema' */
import { downloadFile } from './download';
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

// One decision can turn a whole imported file into sales.
const BULK_OPTIONS = { timeout: 300000 };

/** @returns {Promise<ScaleOverview>} */
export function getScaleOverview(http, storeId) {
  return http.get('/scale/overview', { params: { storeId } }).then(getBody);
}

/** @returns {Promise<PageScaleTicketResponse>} */
export function listScaleTickets(http, params) {
  return http.get('/scale/tickets', { params }).then(getBody);
}

/** @returns {Promise<PageUnmatchedPluResponse>} */
export function listUnmatchedPlus(http, params) {
  return http.get('/scale/unmatched-plus', { params }).then(getBody);
}

/** @returns {Promise<HeldStoreResponse[]>} */
export function listHeldStores(http) {
  return fetchAllPages(http, '/scale/held-stores');
}

/** @returns {Promise<PageScalePriceDifference>} */
export function listPriceDifferences(http, params) {
  return http.get('/scale/price-differences', { params }).then(getBody);
}

export function downloadPriceList(http) {
  return downloadFile(http, '/scale/price-list');
}

/**
 * @param {ScaleTicketMatch} body
 * @returns {Promise<ScaleTicketResponse>}
 */
export function matchScaleTicket(http, ticketId, body) {
  return http
    .post(`/scale/tickets/${ticketId}/match`, body, BULK_OPTIONS)
    .then(getBody);
}

/**
 * @param {ScaleTicketDismissal} body
 * @returns {Promise<ScaleTicketResponse>}
 */
export function dismissScaleTicket(http, ticketId, body) {
  return http.post(`/scale/tickets/${ticketId}/dismiss`, body).then(getBody);
}

/**
 * @param {PaymentPointChoice} body
 * @returns {Promise<StoreResponse>}
 */
export function choosePaymentPoint(http, body) {
  return http.post('/scale/payment-point', body, BULK_OPTIONS).then(getBody);
}

/**
 * @param {ScaleKeyCreate} body
 * @returns {Promise<CreatedScaleKey>}
 */
export function createScaleKey(http, body) {
  return http.post('/scale/keys', body).then(getBody);
}

/** @returns {Promise<ScaleKeyResponse>} */
export function revokeScaleKey(http, keyId) {
  return http.post(`/scale/keys/${keyId}/revoke`).then(getBody);
}
