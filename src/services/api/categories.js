/** @import { CategoryInput, CategoryResponse } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<CategoryResponse[]>} */
export function listCategories(http) {
  return fetchAllPages(http, '/categories');
}

/**
 * @param {CategoryInput} body
 * @returns {Promise<CategoryResponse>}
 */
export function createCategory(http, body) {
  return http.post('/categories', body).then(getBody);
}

/**
 * @param {CategoryInput} body
 * @returns {Promise<CategoryResponse>}
 */
export function updateCategory(http, categoryId, body) {
  return http.patch(`/categories/${categoryId}`, body).then(getBody);
}

export function reorderCategories(http, categoryIds) {
  return http.post('/categories/reorder', { categoryIds });
}

export function deleteCategory(http, categoryId) {
  return http.delete(`/categories/${categoryId}`);
}
