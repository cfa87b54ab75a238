import { types } from 'mobx-state-tree';

export const ReportStore = types.model('ReportStore', {});
