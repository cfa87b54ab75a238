/** @import { StoreCreate, StoreResponse, StoreUpdate } from './schema' */
import { getBody } from './httpClient';

/**
 * @param {StoreCreate} body
 * @returns {Promise<StoreResponse>}
 */
export function createStore(http, body) {
  return http.post('/stores', body).then(getBody);
}

/**
 * @param {StoreUpdate} body
 * @returns {Promise<StoreResponse>}
 */
export function updateStore(http, storeId, body) {
  return http.patch(`/stores/${storeId}`, body).then(getBody);
}
