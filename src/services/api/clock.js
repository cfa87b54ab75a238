/** @import { TimeSummary } from './schema' */
import { getBody } from './httpClient';

/** @returns {Promise<TimeSummary>} */
export function getClockSummary(http) {
  return http.get('/time-entries/summary').then(getBody);
}
