import { getBody } from './httpClient';

export function getClockSummary(http) {
  return http.get('/time-entries/summary').then(getBody);
}
