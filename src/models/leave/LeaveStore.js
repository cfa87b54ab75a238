import { getEnv, types } from 'mobx-state-tree';

import * as leaveApi from '../../services/api/leaveRequests';
import { definePagedQuery, defineQuery } from '../core/queries';

const TOPICS = ['leaveRequest'];
const ACTIVE_STATUSES = ['pending', 'approved'];

/** Lists the pending and approved requests that match `params`, earliest first. */
async function listActiveRequests(http, params) {
  const requests = await leaveApi.listAllLeaveRequests(http, params);
  return requests
    .filter(({ status }) => ACTIVE_STATUSES.includes(status))
    .reverse();
}

export const LeaveStore = types
  .model('LeaveStore', {
    activeRequests: defineQuery(listActiveRequests, TOPICS),
    list: definePagedQuery(leaveApi.listLeaveRequests, TOPICS),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      createRequest: body => leaveApi.createLeaveRequest(http, body),
      decideRequest: (requestId, decision, body) =>
        leaveApi.decideLeaveRequest(http, requestId, decision, body),
      cancelRequest: requestId => leaveApi.cancelLeaveRequest(http, requestId),
    };
  });
