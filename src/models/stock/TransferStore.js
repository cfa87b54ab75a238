import { getEnv, types } from 'mobx-state-tree';

import * as transfersApi from '../../services/api/transfers';
import { definePagedQuery, defineQuery } from '../core/queries';

export const TransferStore = types
  .model('TransferStore', {
    list: definePagedQuery(transfersApi.listTransfers, ['transfer']),
    detail: defineQuery(transfersApi.getTransfer, ['transfer']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      createTransfer: body => transfersApi.createTransfer(http, body),
      updateTransfer: (transferId, body) =>
        transfersApi.updateTransfer(http, transferId, body),
      sendTransfer: transferId => transfersApi.sendTransfer(http, transferId),
      receiveTransfer: (transferId, body) =>
        transfersApi.receiveTransfer(http, transferId, body),
      cancelTransfer: (transferId, body) =>
        transfersApi.cancelTransfer(http, transferId, body),
    };
  });
