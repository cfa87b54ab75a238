/** @import { MemberCreate, MemberUpdate, OwnerMemberResponse, ResetCodeResponse } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<OwnerMemberResponse[]>} */
export function listMembers(http) {
  return fetchAllPages(http, '/members');
}

/** @returns {Promise<OwnerMemberResponse>} */
export function getMember(http, memberId) {
  return http.get(`/members/${memberId}`).then(getBody);
}

/**
 * @param {MemberCreate} body
 * @returns {Promise<OwnerMemberResponse>}
 */
export function inviteMember(http, body) {
  return http.post('/members', body).then(getBody);
}

/**
 * @param {MemberUpdate} body
 * @returns {Promise<OwnerMemberResponse>}
 */
export function updateMember(http, memberId, body) {
  return http.patch(`/members/${memberId}`, body).then(getBody);
}

/** @returns {Promise<OwnerMemberResponse>} */
export function reissueInviteCode(http, memberId) {
  return http.post(`/members/${memberId}/invite-code`).then(getBody);
}

/** @returns {Promise<ResetCodeResponse>} */
export function issueResetCode(http, memberId) {
  return http.post(`/members/${memberId}/reset-code`).then(getBody);
}
