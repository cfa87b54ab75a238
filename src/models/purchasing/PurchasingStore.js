import { types } from 'mobx-state-tree';

export const PurchasingStore = types.model('PurchasingStore', {});
