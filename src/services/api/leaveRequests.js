/** @import { LeaveDecision, LeaveRequestCreate, LeaveRequestResponse, PageLeaveRequestResponse } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<PageLeaveRequestResponse>} */
export function listLeaveRequests(http, params) {
  return http.get('/leave-requests', { params }).then(getBody);
}

/** @returns {Promise<LeaveRequestResponse[]>} */
export function listAllLeaveRequests(http, params) {
  return fetchAllPages(http, '/leave-requests', params);
}

/**
 * @param {LeaveRequestCreate} body
 * @returns {Promise<LeaveRequestResponse>}
 */
export function createLeaveRequest(http, body) {
  return http.post('/leave-requests', body).then(getBody);
}

/**
 * @param {'approve' | 'reject'} decision
 * @param {LeaveDecision} body
 * @returns {Promise<LeaveRequestResponse>}
 */
export function decideLeaveRequest(http, leaveRequestId, decision, body) {
  return http
    .post(`/leave-requests/${leaveRequestId}/${decision}`, body)
    .then(getBody);
}

/** @returns {Promise<LeaveRequestResponse>} */
export function cancelLeaveRequest(http, leaveRequestId) {
  return http.post(`/leave-requests/${leaveRequestId}/cancel`).then(getBody);
}
