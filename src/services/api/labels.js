/** @import { BusinessResponse, ItemListRow, LabelLayout } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<ItemListRow[]>} The active items of every store, in category order. */
export function listActiveItems(http) {
  return fetchAllPages(http, '/items');
}

/** @returns {Promise<ItemListRow>} */
export function getItemByCode(http, params) {
  return http.get('/item-lookup', { params }).then(getBody);
}

/**
 * @param {LabelLayout[]} labelLayouts
 * @returns {Promise<BusinessResponse>}
 */
export function replaceLabelLayouts(http, labelLayouts) {
  return http.put('/business/label-layouts', { labelLayouts }).then(getBody);
}
