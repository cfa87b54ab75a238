import { types } from 'mobx-state-tree';

export const StockCountStore = types.model('StockCountStore', {});
