/** @import { BusinessRegistration, Credentials, PasswordChange, TokenResponse } from './schema' */
import { getBody } from './httpClient';

const PUBLIC = { isPublic: true };

/**
 * @param {BusinessRegistration} body
 * @returns {Promise<TokenResponse>}
 */
export function registerBusiness(http, body) {
  return http.post('/auth/register-business', body, PUBLIC).then(getBody);
}

/**
 * @param {Credentials} body
 * @returns {Promise<TokenResponse>}
 */
export function signIn(http, body) {
  return http.post('/auth/login', body, PUBLIC).then(getBody);
}

/** @returns {Promise<TokenResponse>} */
export function refreshAccessToken(http, refreshToken) {
  return http.post('/auth/refresh', { refreshToken }, PUBLIC).then(getBody);
}

export function signOut(http, refreshToken) {
  return http.post('/auth/logout', { refreshToken }, PUBLIC);
}

/** @param {PasswordChange} body */
export function changePassword(http, body) {
  return http.post('/auth/change-password', body);
}
