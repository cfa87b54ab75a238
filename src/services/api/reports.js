/** @import { DailySalesReport, EmployeeReport, LineReport, PaymentMethodReport, TaxReport, WasteReport } from './schema' */
import { downloadFile } from './download';
import { getBody } from './httpClient';

// `params` is `{ from, to, storeId? }`.

/** @returns {Promise<DailySalesReport>} */
export function getDailySalesReport(http, params) {
  return http.get('/reports/daily-sales', { params }).then(getBody);
}

/** @returns {Promise<EmployeeReport>} */
export function getEmployeeReport(http, params) {
  return http.get('/reports/employees', { params }).then(getBody);
}

/** @returns {Promise<LineReport>} */
export function getItemReport(http, params) {
  return http.get('/reports/items', { params }).then(getBody);
}

/** @returns {Promise<LineReport>} */
export function getCategoryReport(http, params) {
  return http.get('/reports/categories', { params }).then(getBody);
}

/** @returns {Promise<PaymentMethodReport>} */
export function getPaymentMethodReport(http, params) {
  return http.get('/reports/payment-methods', { params }).then(getBody);
}

/** @returns {Promise<TaxReport>} */
export function getTaxReport(http, params) {
  return http.get('/reports/taxes', { params }).then(getBody);
}

/** @returns {Promise<WasteReport>} */
export function getWasteReport(http, params) {
  return http.get('/reports/waste', { params }).then(getBody);
}

const EXPORT_PATHS = {
  sales: '/exports/sales',
  tickets: '/exports/tickets',
  purchases: '/exports/purchases',
  payments: '/exports/payments',
  cashClosings: '/exports/cash-closings',
  stockValue: '/exports/stock-value',
  hours: '/exports/hours',
};

/** @param {keyof typeof EXPORT_PATHS} kind */
export function downloadExport(http, kind, params) {
  return downloadFile(http, EXPORT_PATHS[kind], params);
}
