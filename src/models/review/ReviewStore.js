import { getEnv, types } from 'mobx-state-tree';

import { getOverview } from '../../services/api/overview';
import * as reviewApi from '../../services/api/reviewItems';
import { definePagedQuery, defineQuery } from '../core/queries';

const OVERVIEW_TOPICS = [
  'review',
  'timeEntry',
  'leaveRequest',
  'invoice',
  'payment',
  'customer',
  'scaleTicket',
];

export const ReviewStore = types
  .model('ReviewStore', {
    overview: defineQuery(getOverview, OVERVIEW_TOPICS),
    list: definePagedQuery(reviewApi.listReviewItems, ['review']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      acceptItem: reviewItemId =>
        reviewApi.acceptReviewItem(http, reviewItemId),
      acceptSales: reviewItemIds =>
        reviewApi.acceptRejectedSales(http, reviewItemIds),
      discardItem: reviewItemId =>
        reviewApi.discardReviewItem(http, reviewItemId),
      acknowledgeItems: reviewItemIds =>
        reviewApi.acknowledgeReviewItems(http, reviewItemIds),
    };
  });
