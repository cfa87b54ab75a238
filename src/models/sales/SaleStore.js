import { getEnv, getRoot, types } from 'mobx-state-tree';

import * as salesApi from '../../services/api/sales';
import { getPeriodRange } from '../../utils/dates';
import { definePagedQuery, defineQuery } from '../core/queries';

// A null filter matches everything. An undefined `storeId` follows the chosen store.
const DEFAULT_FILTERS = {
  dates: { period: 'today' },
  memberId: null,
  method: null,
};

export const SaleStore = types
  .model('SaleStore', {
    search: '',
    chosenFilters: types.frozen(DEFAULT_FILTERS),
    list: definePagedQuery(salesApi.listSales, ['sale']),
    summary: defineQuery(salesApi.getSalesSummary, ['sale']),
    detail: defineQuery(salesApi.getSale, ['sale']),
  })
  .views(self => ({
    get filters() {
      return {
        storeId: getRoot(self).profile.currentStore.id,
        ...self.chosenFilters,
      };
    },
    get hasDefaultFilters() {
      return self.chosenFilters === DEFAULT_FILTERS;
    },
    /** A search for a ticket covers all dates. */
    getListParams({ search, today }) {
      const { dates, ...filters } = self.filters;
      const range = dates.range ?? getPeriodRange(dates.period, today);
      return search ? { ...filters, search } : { ...filters, ...range };
    },
  }))
  .actions(self => ({
    setFilters(changes) {
      self.chosenFilters = { ...self.chosenFilters, ...changes };
    },
    setSearch(search) {
      self.search = search;
    },
    resetFilters() {
      self.search = '';
      self.chosenFilters = DEFAULT_FILTERS;
    },
    voidSale: (saleId, body) =>
      salesApi.voidSale(getEnv(self).http, saleId, body),
  }));
