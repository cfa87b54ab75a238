import { getEnv, types } from 'mobx-state-tree';

import * as cuttingsApi from '../../services/api/cuttings';
import { definePagedQuery, defineQuery } from '../core/queries';

export const CuttingStore = types
  .model('CuttingStore', {
    list: definePagedQuery(cuttingsApi.listCuttings, ['cutting']),
    detail: defineQuery(cuttingsApi.getCutting, ['cutting']),
    template: defineQuery(cuttingsApi.getCuttingTemplate, ['cutting', 'item']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      previewCutting: body => cuttingsApi.previewCutting(http, body),
      createCutting: body => cuttingsApi.createCutting(http, body),
      cancelCutting: (cuttingId, body) =>
        cuttingsApi.cancelCutting(http, cuttingId, body),
    };
  });
