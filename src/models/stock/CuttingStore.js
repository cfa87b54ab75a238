import { types } from 'mobx-state-tree';

export const CuttingStore = types.model('CuttingStore', {});
