import { types } from 'mobx-state-tree';

export const StockStore = types.model('StockStore', {});
