import { getEnv, types } from 'mobx-state-tree';

import * as countsApi from '../../services/api/stockCounts';
import { definePagedQuery, defineQuery } from '../core/queries';

const TOPICS = ['stockCount', 'stock', 'item'];

export const StockCountStore = types
  .model('StockCountStore', {
    list: definePagedQuery(countsApi.listStockCounts, ['stockCount']),
    detail: defineQuery(countsApi.getStockCount, TOPICS),
    lines: definePagedQuery(countsApi.listStockCountLines, TOPICS),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      startCount: body => countsApi.startStockCount(http, body),
      setLine: line => countsApi.setStockCountLine(http, line),
      deleteLine: line => countsApi.deleteStockCountLine(http, line),
      confirmCount: countId => countsApi.confirmStockCount(http, countId),
      cancelCount: countId => countsApi.cancelStockCount(http, countId),
    };
  });
