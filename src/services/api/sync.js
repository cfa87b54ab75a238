/** @import { PendingRejection, SyncEntry, SyncResponse } from './schema' */
import { ApiError } from './ApiError';
import { getBody } from './httpClient';
import { fetchAllPages } from './paging';

const PATHS_BY_ENTRY_TYPE = {
  sale: '/sales',
  clockIn: '/time-entries/clock-in',
  clockOut: '/time-entries/clock-out',
};

/** Sends an entry that is happening now to its own route, and resolves to the new record. */
export async function sendLiveEntry(http, { type, payload }) {
  const { config, data } = await http.post(PATHS_BY_ENTRY_TYPE[type], payload);
  // The caller deletes the only copy of the entry, so a proxy's 200 must not pass for the API's.
  if (!data?.id) {
    throw new ApiError({ config, message: 'response has no record id' });
  }
  return data;
}

/**
 * @param {SyncEntry[]} entries
 * @returns {Promise<SyncResponse>}
 */
export function syncEntries(http, entries) {
  return http.post('/sync', buildBatch(entries)).then(getBody);
}

/** @param {SyncEntry[]} entries */
export function handOverEntries(http, memberId, entries) {
  return http.post('/sync/handovers', { memberId, ...buildBatch(entries) });
}

/** @returns {Promise<PendingRejection[]>} */
export function listPendingRejections(http) {
  return fetchAllPages(http, '/sync/rejections');
}

function buildBatch(entries) {
  return {
    sentAt: new Date().toISOString(),
    entries: entries.map(({ clientId, type, deviceTime, payload }) => ({
      clientId,
      type,
      deviceTime,
      payload,
    })),
  };
}
