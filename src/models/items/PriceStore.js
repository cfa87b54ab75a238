import { getEnv, types } from 'mobx-state-tree';

import * as priceChangesApi from '../../services/api/priceChanges';
import { definePagedQuery, defineQuery } from '../core/queries';

export const PriceStore = types
  .model('PriceStore', {
    list: definePagedQuery(priceChangesApi.listPriceChanges, ['priceChange']),
    detail: defineQuery(priceChangesApi.getPriceChange, [
      'priceChange',
      'item',
    ]),
    preview: defineQuery(priceChangesApi.previewPriceChange, ['item']),
  })
  .actions(self => {
    const { http } = getEnv(self);

    async function findRecentChange(clientId) {
      const { results } = await priceChangesApi.listPriceChanges(http);
      return results.find(change => change.clientId === clientId);
    }

    return {
      /**
       * Resolves to the change of `clientId`. After a lost response, the preview reloads from the
       * new prices, so a retry sends other `lines`; it resolves to the change already applied.
       */
      async confirmPreview({ clientId, lines }) {
        try {
          return await priceChangesApi.createPriceChange(http, {
            clientId,
            lines: lines.map(({ itemId, oldPrice, newPrice }) => ({
              itemId,
              oldPrice,
              newPrice,
            })),
          });
        } catch (error) {
          const appliedChange =
            error.code === 'client_id_reused' &&
            (await findRecentChange(clientId));
          if (appliedChange) {
            return appliedChange;
          }
          throw error;
        }
      },
      undoChange: priceChangeId =>
        priceChangesApi.undoPriceChange(http, priceChangeId),
    };
  });
