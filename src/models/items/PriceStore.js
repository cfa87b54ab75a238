import { getEnv, getRoot, types } from 'mobx-state-tree';

import * as priceChangesApi from '../../services/api/priceChanges';
import { definePagedQuery, defineQuery } from '../core/queries';
import { QueryResult } from '../core/QueryResult';

/**
 * A query that keeps only its latest result. The preview is a POST, and every POST raises the
 * global revision, so it follows item events alone: with `defineQuery` it would reload forever.
 */
const PreviewQuery = types.model('PreviewQuery').views(self => {
  let latest = null;

  function createResult(body) {
    return QueryResult.create(
      {},
      {
        getRevision: () =>
          getRoot(self).changes.topicRevisions.get('item') ?? 0,
        fetchData: () =>
          priceChangesApi.previewPriceChange(getEnv(self).http, body),
      },
    );
  }

  return {
    getResult(body) {
      const key = JSON.stringify(body);
      if (!latest || latest.key !== key) {
        latest = { key, result: createResult(body) };
      }
      return latest.result;
    },
  };
});

export const PriceStore = types
  .model('PriceStore', {
    list: definePagedQuery(priceChangesApi.listPriceChanges, ['priceChange']),
    detail: defineQuery(priceChangesApi.getPriceChange, [
      'priceChange',
      'item',
    ]),
    preview: types.optional(PreviewQuery, {}),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      confirmPreview: ({ clientId, lines }) =>
        priceChangesApi.createPriceChange(http, {
          clientId,
          lines: lines.map(({ itemId, oldPrice, newPrice }) => ({
            itemId,
            oldPrice,
            newPrice,
          })),
        }),
      undoChange: priceChangeId =>
        priceChangesApi.undoPriceChange(http, priceChangeId),
    };
  });
