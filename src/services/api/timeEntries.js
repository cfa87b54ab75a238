/** @import { PageTimeEntryResponse, TimeEntryCreate, TimeEntryDetail, TimeEntryResponse, TimeEntryUpdate, TimeSummary, WeeklyTotals } from './schema' */
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

/** @returns {Promise<PageTimeEntryResponse>} */
export function listTimeEntries(http, params) {
  return http.get('/time-entries', { params }).then(getBody);
}

/** @returns {Promise<TimeEntryResponse[]>} */
export function listFlaggedEntries(http) {
  return fetchAllPages(http, '/time-entries', { isFlagged: true });
}

/** @returns {Promise<TimeEntryDetail>} */
export function getTimeEntry(http, timeEntryId) {
  return http.get(`/time-entries/${timeEntryId}`).then(getBody);
}

/** @returns {Promise<TimeSummary>} Without `memberId`, the signed-in member's. */
export function getTimeSummary(http, memberId) {
  return http
    .get('/time-entries/summary', { params: { memberId } })
    .then(getBody);
}

/** @returns {Promise<WeeklyTotals>} */
export function getWeeklyTotals(http, params) {
  return http.get('/time-entries/weekly-totals', { params }).then(getBody);
}

/**
 * @param {TimeEntryCreate} body
 * @returns {Promise<TimeEntryDetail>}
 */
export function createTimeEntry(http, body) {
  return http.post('/time-entries', body).then(getBody);
}

/**
 * @param {TimeEntryUpdate} body
 * @returns {Promise<TimeEntryDetail>}
 */
export function updateTimeEntry(http, timeEntryId, body) {
  return http.patch(`/time-entries/${timeEntryId}`, body).then(getBody);
}
