/** @import { ItemCreate, ItemResponse, ItemUpdate, PageItemListRow } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageItemListRow>} */
export function listItems(http, params) {
  return http.get('/items', { params }).then(getBody);
}

/** @returns {Promise<ItemResponse>} */
export function getItem(http, itemId) {
  return http.get(`/items/${itemId}`).then(getBody);
}

/**
 * @param {ItemCreate} body
 * @returns {Promise<ItemResponse>}
 */
export function createItem(http, body) {
  return http.post('/items', body).then(getBody);
}

/**
 * @param {ItemUpdate} body
 * @returns {Promise<ItemResponse>}
 */
export function updateItem(http, itemId, body) {
  return http.patch(`/items/${itemId}`, body).then(getBody);
}
