/** @import { PageTransferResponse, TransferCancellation, TransferCreate, TransferReceipt, TransferResponse, TransferUpdate } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageTransferResponse>} */
export function listTransfers(http, params) {
  return http.get('/transfers', { params }).then(getBody);
}

/** @returns {Promise<TransferResponse>} */
export function getTransfer(http, transferId) {
  return http.get(`/transfers/${transferId}`).then(getBody);
}

/**
 * @param {TransferCreate} body
 * @returns {Promise<TransferResponse>}
 */
export function createTransfer(http, body) {
  return http.post('/transfers', body).then(getBody);
}

/**
 * @param {TransferUpdate} body
 * @returns {Promise<TransferResponse>}
 */
export function updateTransfer(http, transferId, body) {
  return http.patch(`/transfers/${transferId}`, body).then(getBody);
}

/** @returns {Promise<TransferResponse>} */
export function sendTransfer(http, transferId) {
  return http.post(`/transfers/${transferId}/send`).then(getBody);
}

/**
 * @param {TransferReceipt} body
 * @returns {Promise<TransferResponse>}
 */
export function receiveTransfer(http, transferId, body) {
  return http.post(`/transfers/${transferId}/receive`, body).then(getBody);
}

/**
 * @param {TransferCancellation} body
 * @returns {Promise<TransferResponse>}
 */
export function cancelTransfer(http, transferId, body) {
  return http.post(`/transfers/${transferId}/cancel`, body).then(getBody);
}
