import { getEnv, types } from 'mobx-state-tree';

import * as customersApi from '../../services/api/customers';
import { listSales } from '../../services/api/sales';
import { definePagedQuery, defineQuery } from '../core/queries';

// Every account sale, void, collection and reversal also reports its customer as updated.
const TOPICS = ['customer'];

export const CustomerStore = types
  .model('CustomerStore', {
    list: definePagedQuery(customersApi.listCustomers, TOPICS),
    activeCustomers: defineQuery(customersApi.listActiveCustomers, TOPICS),
    summary: defineQuery(customersApi.getCustomersSummary, TOPICS),
    detail: defineQuery(customersApi.getCustomer, TOPICS),
    statement: defineQuery(customersApi.getCustomerStatement, TOPICS),
    accountSales: definePagedQuery(
      (http, params) => listSales(http, { ...params, method: 'account' }),
      TOPICS,
    ),
  })
  .actions(self => {
    const { http } = getEnv(self);

    return {
      createCustomer: body => customersApi.createCustomer(http, body),
      updateCustomer: (customerId, body) =>
        customersApi.updateCustomer(http, customerId, body),
    };
  });
