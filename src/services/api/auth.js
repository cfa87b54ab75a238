/** @import { BusinessRegistration, Credentials, InviteRedemption, PasswordChange, PasswordReset, RecoveryCodeRequest, RecoveryCodeResponse, TokenResponse } from './schema' */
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

/**
 * @param {InviteRedemption} body
 * @returns {Promise<TokenResponse>}
 */
export function redeemInvite(http, body) {
  return http.post('/auth/invite', body, PUBLIC).then(getBody);
}

/**
 * @param {PasswordReset} body
 * @returns {Promise<TokenResponse>}
 */
export function resetPassword(http, body) {
  return http.post('/auth/reset-password', body, PUBLIC).then(getBody);
}

/**
 * @param {RecoveryCodeRequest} body
 * @returns {Promise<RecoveryCodeResponse>}
 */
export function createRecoveryCode(http, body) {
  return http.post('/auth/recovery-code', body).then(getBody);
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
