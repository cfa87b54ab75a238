import { getEnv, types } from 'mobx-state-tree';

import * as scaleApi from '../../services/api/scales';
import { definePagedQuery, defineQuery } from '../core/queries';

const TOPICS = ['scaleTicket', 'item', 'store'];

export const ScaleStore = types
  .model('ScaleStore', {
    overview: defineQuery(scaleApi.getScaleOverview, [...TOPICS, 'scaleKey']),
    tickets: definePagedQuery(scaleApi.listScaleTickets, TOPICS),
    unmatchedPlus: definePagedQuery(scaleApi.listUnmatchedPlus, TOPICS),
    heldStores: defineQuery(scaleApi.listHeldStores, TOPICS),
    priceDifferences: definePagedQuery(scaleApi.listPriceDifferences, TOPICS),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      matchTicket: (ticketId, body) =>
        scaleApi.matchScaleTicket(http, ticketId, body),
      dismissTicket: (ticketId, body) =>
        scaleApi.dismissScaleTicket(http, ticketId, body),
      choosePaymentPoint: body => scaleApi.choosePaymentPoint(http, body),
      createKey: body => scaleApi.createScaleKey(http, body),
      revokeKey: keyId => scaleApi.revokeScaleKey(http, keyId),
      downloadPriceList: () => scaleApi.downloadPriceList(http),
    };
  });
