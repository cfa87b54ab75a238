/** @import { PageReviewItemResponse, ReviewItemResponse } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<PageReviewItemResponse>} */
export function listReviewItems(http, params) {
  return http.get('/review-items', { params }).then(getBody);
}

/** @returns {Promise<ReviewItemResponse>} */
export function acceptReviewItem(http, reviewItemId) {
  return http.post(`/review-items/${reviewItemId}/accept`).then(getBody);
}

/** @returns {Promise<ReviewItemResponse>} */
export function discardReviewItem(http, reviewItemId) {
  return http.post(`/review-items/${reviewItemId}/discard`).then(getBody);
}

export function acknowledgeReviewItems(http, reviewItemIds) {
  return http.post('/review-items/acknowledge', { reviewItemIds });
}

export function acceptRejectedSales(http, reviewItemIds) {
  return http.post('/review-items/accept-sales', { reviewItemIds });
}
