import { types } from 'mobx-state-tree';

export const PriceStore = types.model('PriceStore', {});
