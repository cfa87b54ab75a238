/** @import { BusinessResponse, BusinessUpdate, RegionOptions } from './schema' */
import { getBody } from './httpClient';

/**
 * @param {BusinessUpdate} body
 * @returns {Promise<BusinessResponse>}
 */
export function updateBusiness(http, body) {
  return http.patch('/business', body).then(getBody);
}

/** @returns {Promise<RegionOptions>} */
export function getRegionOptions(http) {
  return http.get('/region-options', { isPublic: true }).then(getBody);
}
