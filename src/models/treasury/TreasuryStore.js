import { types } from 'mobx-state-tree';

export const TreasuryStore = types.model('TreasuryStore', {});
