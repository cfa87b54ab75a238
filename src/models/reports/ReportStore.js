import {
  applySnapshot,
  getEnv,
  getRoot,
  getSnapshot,
  types,
} from 'mobx-state-tree';

import * as reportsApi from '../../services/api/reports';
import { normalizeSearchText } from '../../utils/text';
import { defineQuery } from '../core/queries';
import { ReportFilter } from './ReportFilter';

/** The fields by which items and categories can be ranked. */
export const LINE_METRICS = [
  'salesTotal',
  'weight',
  'grossProfit',
  'marginPercent',
];

// Invoices and payments belong to the business, not to a store.
const BUSINESS_EXPORTS = ['purchases', 'payments'];

// The business's time zone decides which day a record belongs to.
const defineReport = (request, topics = []) =>
  defineQuery(request, ['sale', 'business', ...topics]);

export const ReportStore = types
  .model('ReportStore', {
    filter: types.optional(ReportFilter, { period: 'week' }),
    exportFilter: types.optional(ReportFilter, { period: 'month' }),
    lineMetric: types.optional(types.enumeration(LINE_METRICS), 'salesTotal'),
    dailySales: defineReport(reportsApi.getDailySalesReport),
    employees: defineReport(reportsApi.getEmployeeReport, [
      'timeEntry',
      'member',
    ]),
    items: defineReport(reportsApi.getItemReport, ['item']),
    categories: defineReport(reportsApi.getCategoryReport, [
      'item',
      'category',
    ]),
    paymentMethods: defineReport(reportsApi.getPaymentMethodReport, [
      'cashSession',
    ]),
    taxes: defineReport(reportsApi.getTaxReport),
    waste: defineReport(reportsApi.getWasteReport, ['waste', 'transfer']),
  })
  .views(self => ({
    getExportParams(kind) {
      const { from, to, storeId } = self.exportFilter.getParams();
      if (kind === 'stockValue') {
        const today = getRoot(self).profile.getToday();
        return { date: to < today ? to : today, storeId };
      }
      return BUSINESS_EXPORTS.includes(kind)
        ? { from, to }
        : { from, to, storeId };
    },
    /** Returns `title`, the store and the dates, in characters that every file system accepts. */
    getExportFileName(kind, title) {
      const { storeId, ...dates } = self.getExportParams(kind);
      const storeName = getRoot(self).profile.getStoreName(storeId) ?? '';
      const words = normalizeSearchText(`${title} ${storeName}`).match(
        /[a-z0-9]+/g,
      );
      return [words.join('-'), ...new Set(Object.values(dates))].join('_');
    },
  }))
  .actions(self => ({
    setLineMetric(metric) {
      self.lineMetric = metric;
    },
    copyFilterToExports() {
      applySnapshot(self.exportFilter, getSnapshot(self.filter));
    },
    downloadExport: kind =>
      reportsApi.downloadExport(
        getEnv(self).http,
        kind,
        self.getExportParams(kind),
      ),
  }));
