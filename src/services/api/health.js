/** @import { HealthResponse } from './schema' */
import { getBody } from './httpClient';

/**
 * @param {string} [baseURL] Defaults to the configured server.
 * @returns {Promise<HealthResponse>}
 */
export function getHealth(http, baseURL) {
  return http.get('/health', { baseURL, isPublic: true }).then(getBody);
}
