import { getEnv, types } from 'mobx-state-tree';

import * as membersApi from '../../services/api/members';
import { getProfile } from '../../services/api/profile';
import { defineQuery } from '../core/queries';

// A member includes their open time entry.
const TOPICS = ['member', 'timeEntry'];

export const EmployeeStore = types
  .model('EmployeeStore', {
    member: defineQuery(membersApi.getMember, TOPICS),
    members: defineQuery(membersApi.listMembers, TOPICS),
    ownProfile: defineQuery(getProfile, ['member']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      inviteMember: body => membersApi.inviteMember(http, body),
      updateMember: (memberId, body) =>
        membersApi.updateMember(http, memberId, body),
      reissueInviteCode: memberId =>
        membersApi.reissueInviteCode(http, memberId),
      issueResetCode: memberId => membersApi.issueResetCode(http, memberId),
    };
  });
