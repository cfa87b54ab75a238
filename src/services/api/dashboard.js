/** @import { DashboardResponse } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<DashboardResponse>} */
export function getDashboard(http, { storeId }) {
  return http.get('/dashboard', { params: { storeId } }).then(getBody);
}
