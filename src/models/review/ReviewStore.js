import { getEnv, types } from 'mobx-state-tree';

import * as reviewApi from '../../services/api/reviewItems';
import { definePagedQuery } from '../core/queries';

export const ReviewStore = types
  .model('ReviewStore', {
    list: definePagedQuery(reviewApi.listReviewItems, ['review']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      acceptItem: reviewItemId =>
        reviewApi.acceptReviewItem(http, reviewItemId),
      discardItem: reviewItemId =>
        reviewApi.discardReviewItem(http, reviewItemId),
      acknowledgeItems: reviewItemIds =>
        reviewApi.acknowledgeReviewItems(http, reviewItemIds),
    };
  });
