import { getEnv, types } from 'mobx-state-tree';

import * as businessApi from '../../services/api/business';
import * as profileApi from '../../services/api/profile';
import * as storesApi from '../../services/api/stores';
import * as taxRatesApi from '../../services/api/taxRates';
import { defineQuery } from '../core/queries';

export const SettingsStore = types
  .model('SettingsStore', {
    regionOptions: defineQuery(businessApi.getRegionOptions, []),
    taxRates: defineQuery(taxRatesApi.listTaxRates, ['item']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      updateProfile: body => profileApi.updateProfile(http, body),
      updateBusiness: body => businessApi.updateBusiness(http, body),
      createStore: body => storesApi.createStore(http, body),
      updateStore: (storeId, body) =>
        storesApi.updateStore(http, storeId, body),
      replaceTaxRate: body => taxRatesApi.replaceTaxRate(http, body),
    };
  });
