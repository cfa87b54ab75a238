/** @import { CatalogResponse } from './schema' */

const NOT_MODIFIED = 304;

/** @returns {Promise<(CatalogResponse & { etag: string }) | null>} Null if `etag` is current. */
export async function getCatalog(http, { storeId, etag }) {
  const response = await http.get('/catalog', {
    params: { storeId },
    headers: { 'If-None-Match': etag },
    validateStatus: status => status === 200 || status === NOT_MODIFIED,
  });
  return response.status === NOT_MODIFIED
    ? null
    : { ...response.data, etag: response.headers.etag };
}
