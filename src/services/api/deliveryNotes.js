/** @import { DeliveryNoteCreate, DeliveryNoteResponse, DeliveryNoteUpdate, LastCost, PageDeliveryNoteResponse, PurchaseDocumentCancellation } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<PageDeliveryNoteResponse>} */
export function listDeliveryNotes(http, params) {
  return http.get('/delivery-notes', { params }).then(getBody);
}

/** @returns {Promise<DeliveryNoteResponse[]>} */
export function listUninvoicedNotes(http, { supplierId }) {
  return fetchAllPages(http, '/delivery-notes', {
    supplierId,
    status: 'received',
  });
}

/** @returns {Promise<LastCost[]>} */
export function listLastCosts(http, supplierId) {
  return fetchAllPages(http, '/delivery-notes/last-costs', { supplierId });
}

/** @returns {Promise<DeliveryNoteResponse>} */
export function getDeliveryNote(http, noteId) {
  return http.get(`/delivery-notes/${noteId}`).then(getBody);
}

/**
 * @param {DeliveryNoteCreate} body
 * @returns {Promise<DeliveryNoteResponse>}
 */
export function createDeliveryNote(http, body) {
  return http.post('/delivery-notes', body).then(getBody);
}

/**
 * @param {DeliveryNoteUpdate} body
 * @returns {Promise<DeliveryNoteResponse>}
 */
export function updateDeliveryNote(http, noteId, body) {
  return http.patch(`/delivery-notes/${noteId}`, body).then(getBody);
}

/** @returns {Promise<DeliveryNoteResponse>} */
export function receiveDeliveryNote(http, noteId) {
  return http.post(`/delivery-notes/${noteId}/receive`).then(getBody);
}

/**
 * @param {PurchaseDocumentCancellation} body
 * @returns {Promise<DeliveryNoteResponse>}
 */
export function cancelDeliveryNote(http, noteId, body) {
  return http.post(`/delivery-notes/${noteId}/cancel`, body).then(getBody);
}
