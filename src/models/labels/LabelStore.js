import { types } from 'mobx-state-tree';

export const LabelStore = types.model('LabelStore', {});
