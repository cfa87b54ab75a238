/** @import { OwnerMemberResponse } from './schema' */
import { fetchAllPages } from './paging';

/** @returns {Promise<OwnerMemberResponse[]>} */
export function listMembers(http) {
  return fetchAllPages(http, '/members');
}
