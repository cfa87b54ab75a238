/** @import { ProfileResponse, ProfileUpdate } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<ProfileResponse>} */
export function getProfile(http) {
  return http.get('/profile').then(getBody);
}

/**
 * @param {ProfileUpdate} body
 * @returns {Promise<ProfileResponse>}
 */
export function updateProfile(http, body) {
  return http.patch('/profile', body).then(getBody);
}
