import { types } from 'mobx-state-tree';

export const TransferStore = types.model('TransferStore', {});
