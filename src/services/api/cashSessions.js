/** @import { CashMovementCreate, CashMovementResponse, CashSessionClosing, CashSessionDetail, CashSessionOpening, CashSessionResponse, ClosingCheck, ScaleCardCorrection, PageOwnerCashSessionResponse } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageOwnerCashSessionResponse>} */
export function listCashSessions(http, params) {
  return http.get('/cash-sessions', { params }).then(getBody);
}

/** @returns {Promise<CashSessionDetail>} */
export function getCashSession(http, cashSessionId) {
  return http.get(`/cash-sessions/${cashSessionId}`).then(getBody);
}

/** @returns {Promise<CashSessionDetail | null>} Null if the store's till was never opened. */
export async function getLatestCashSession(http, storeId) {
  const { results } = await listCashSessions(http, { storeId, limit: 1 });
  return results.length > 0 ? getCashSession(http, results[0].id) : null;
}

/**
 * @param {CashSessionOpening} body
 * @returns {Promise<CashSessionDetail | CashSessionResponse>}
 */
export function openCashSession(http, body) {
  return http.post('/cash-sessions', body).then(getBody);
}

/**
 * @param {CashMovementCreate} body
 * @returns {Promise<CashMovementResponse>}
 */
export function createCashMovement(http, cashSessionId, body) {
  return http
    .post(`/cash-sessions/${cashSessionId}/movements`, body)
    .then(getBody);
}

/**
 * @param {CashSessionClosing} body
 * @returns {Promise<CashSessionDetail | CashSessionResponse>}
 */
export function closeCashSession(http, cashSessionId, body) {
  return http.post(`/cash-sessions/${cashSessionId}/close`, body).then(getBody);
}

/** @returns {Promise<ClosingCheck>} */
export function getClosingCheck(http, cashSessionId) {
  return http
    .get(`/cash-sessions/${cashSessionId}/closing-check`)
    .then(getBody);
}

/**
 * @param {ScaleCardCorrection} body
 * @returns {Promise<CashSessionDetail>}
 */
export function correctScaleCardTotal(http, cashSessionId, body) {
  return http
    .post(`/cash-sessions/${cashSessionId}/scale-card`, body)
    .then(getBody);
}
