import { types } from 'mobx-state-tree';

export const TimeEntryStore = types.model('TimeEntryStore', {});
