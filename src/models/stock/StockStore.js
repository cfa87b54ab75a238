import { getEnv, types } from 'mobx-state-tree';

import * as stockApi from '../../services/api/stock';
import * as wasteApi from '../../services/api/waste';
import { definePagedQuery, defineQuery } from '../core/queries';

const LEVEL_TOPICS = ['stock', 'item'];

export const StockStore = types
  .model('StockStore', {
    list: definePagedQuery(stockApi.listStock, LEVEL_TOPICS),
    summary: defineQuery(stockApi.summarizeStock, LEVEL_TOPICS),
    item: defineQuery(stockApi.getItemStock, [
      ...LEVEL_TOPICS,
      'transfer',
      'store',
    ]),
    movements: definePagedQuery(stockApi.listStockMovements, ['stock']),
    wasteList: definePagedQuery(wasteApi.listWaste, ['waste']),
    wasteSummary: defineQuery(wasteApi.summarizeWaste, ['waste']),
    wasteDetail: defineQuery(wasteApi.getWaste, ['waste']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      fetchItemStock: itemId => stockApi.getItemStock(http, itemId),
      createAdjustment: body => stockApi.createStockAdjustment(http, body),
      setAvailability: (itemId, body) =>
        stockApi.setItemAvailability(http, itemId, body),
      createWaste: body => wasteApi.createWaste(http, body),
      cancelWaste: (wasteId, body) => wasteApi.cancelWaste(http, wasteId, body),
    };
  });
