import { types } from 'mobx-state-tree';

export const CustomerStore = types.model('CustomerStore', {});
