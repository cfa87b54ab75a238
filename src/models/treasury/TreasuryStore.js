import { getEnv, types } from 'mobx-state-tree';

import * as paymentsApi from '../../services/api/payments';
import { definePagedQuery, defineQuery } from '../core/queries';

const TOPICS = ['payment', 'customer', 'supplier', 'invoice'];

export const TreasuryStore = types
  .model('TreasuryStore', {
    payments: definePagedQuery(paymentsApi.listPayments, TOPICS),
    allPayments: defineQuery(paymentsApi.listAllPayments, ['payment']),
    summary: defineQuery(paymentsApi.getPaymentsSummary, ['payment']),
    payment: defineQuery(paymentsApi.getPayment, TOPICS),
    unpaidDocuments: defineQuery(paymentsApi.listUnpaidDocuments, TOPICS),
  })
  .actions(self => {
    const { http } = getEnv(self);

    return {
      createPayment: body => paymentsApi.createPayment(http, body),
      reversePayment: (paymentId, body) =>
        paymentsApi.reversePayment(http, paymentId, body),
    };
  });
