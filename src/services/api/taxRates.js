/** @import { TaxRateReplacement, TaxRateUsage } from './schema' */
import { fetchAllPages } from './paging';

/** @returns {Promise<TaxRateUsage[]>} */
export function listTaxRates(http) {
  return fetchAllPages(http, '/tax-rates');
}

/** @param {TaxRateReplacement} body */
export function replaceTaxRate(http, body) {
  return http.post('/tax-rates/replace', body);
}
