import { types } from 'mobx-state-tree';

export const ScaleStore = types.model('ScaleStore', {});
