import { types } from 'mobx-state-tree';

export const LeaveStore = types.model('LeaveStore', {});
