import { types } from 'mobx-state-tree';

import * as membersApi from '../../services/api/members';
import { defineQuery } from '../core/queries';

export const EmployeeStore = types.model('EmployeeStore', {
  members: defineQuery(membersApi.listMembers, ['member']),
});
