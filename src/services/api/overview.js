/** @import { OverviewResponse } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<OverviewResponse & { reviewCount: number }>} */
export async function getOverview(http) {
  const overview = await http.get('/overview').then(getBody);
  return {
    ...overview,
    reviewCount: Object.values(overview.reviewCounts).reduce(
      (sum, count) => sum + count,
      0,
    ),
  };
}
