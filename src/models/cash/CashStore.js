import { getEnv, getRoot, types } from 'mobx-state-tree';

import * as cashApi from '../../services/api/cashSessions';
import { definePagedQuery, defineQuery } from '../core/queries';

const TOPICS = ['cashSession', 'cashMovement', 'sale'];

export const CashStore = types
  .model('CashStore', {
    latestSession: defineQuery(cashApi.getLatestCashSession, TOPICS),
    session: defineQuery(cashApi.getCashSession, TOPICS),
    closingCheck: defineQuery(cashApi.getClosingCheck, ['sale', 'scaleTicket']),
    sessions: definePagedQuery(cashApi.listCashSessions, TOPICS),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      openSession: body => cashApi.openCashSession(http, body),
      correctScaleCardTotal: (sessionId, body) =>
        cashApi.correctScaleCardTotal(http, sessionId, body),
      createMovement: (sessionId, body) =>
        cashApi.createCashMovement(http, sessionId, body),

      /** Sends this phone's queue first, so that its cash sales count in the session. */
      async closeSession(sessionId, body) {
        await getRoot(self).sync.flush();
        return cashApi.closeCashSession(http, sessionId, body);
      },
    };
  });
