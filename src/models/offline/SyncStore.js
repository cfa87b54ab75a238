import { reaction } from 'mobx';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import { SYNC_BATCH_SIZE } from '../../constants/limits';
import * as syncApi from '../../services/api/sync';
import { resolveWithin } from '../../utils/timers';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;
const REFUSAL_STATUSES = [403, 404, 422];

/** Delivers the queue to the server: each entry once, in order, under its author's token. */
export const SyncStore = types
  .model('SyncStore', {
    // Lets a ticket that is still on screen show its number once it has synced.
    ticketNumbersByClientId: types.map(types.number),
  })
  .volatile(() => ({
    // The entry whose live request can still be refused. It must not be synced meanwhile.
    undecidedClientId: null,
    // `{ sentCount, totalCount }` while syncing.
    progress: null,
    error: null,
  }))
  .views(self => ({
    get dueEntries() {
      const entries = getRoot(self).queue.waitingEntries;
      const undecidedIndex = entries.findIndex(
        entry => entry.clientId === self.undecidedClientId,
      );
      return undecidedIndex === -1 ? entries : entries.slice(0, undecidedIndex);
    },
  }))
  .actions(self => {
    const { http } = getEnv(self);
    const getQueue = () => getRoot(self).queue;
    let isEnabled = false;
    let pendingFlush = null;
    let retryTimer = null;
    let retryDelayMs = MIN_RETRY_DELAY_MS;

    /**
     * Stores an entry, then sends it. Resolves to the server's record, or to null if the entry
     * waits in the queue. A refusal within `timeoutMs` removes the entry and rejects.
     */
    const submitEntry = flow(function* (values, { timeoutMs }) {
      const canSendNow =
        !getRoot(self).connection.isOffline &&
        getQueue().waitingEntries.length === 0;
      if (!canSendNow) {
        yield getQueue().addEntry(values);
        return null;
      }

      self.undecidedClientId = values.payload.clientId;
      try {
        const entry = yield getQueue().addEntry(values);
        const { record = null, error } =
          (yield resolveWithin(sendLiveEntry(entry), timeoutMs)) ?? {};
        if (error?.code && REFUSAL_STATUSES.includes(error.status)) {
          yield getQueue().removeEntries([entry.clientId]);
          throw error;
        }
        return record;
      } finally {
        self.undecidedClientId = null;
      }
    });

    async function sendLiveEntry(entry) {
      try {
        const record = await syncApi.sendLiveEntry(http, entry);
        await self.acknowledgeEntries([
          { clientId: entry.clientId, ticketNumber: record.ticketNumber },
        ]);
        return { record };
      } catch (error) {
        return { error };
      }
    }

    function acknowledgeEntries(results) {
      for (const { clientId, ticketNumber } of results.filter(
        result => result.ticketNumber,
      )) {
        self.ticketNumbersByClientId.set(clientId, ticketNumber);
      }
      return getQueue().removeEntries(results.map(result => result.clientId));
    }

    const sendDueEntries = flow(function* () {
      let sentCount = 0;
      try {
        while (isEnabled && self.dueEntries.length > 0) {
          self.progress = {
            sentCount,
            totalCount: sentCount + self.dueEntries.length,
          };
          const entries = self.dueEntries.slice(0, SYNC_BATCH_SIZE);
          const { results } = yield syncApi.syncEntries(http, entries);
          yield acknowledgeEntries(
            results.filter(result => result.status === 'accepted'),
          );
          for (const [index, { status, error }] of results.entries()) {
            if (status === 'rejected') {
              yield getQueue().markRejected(entries[index], {
                code: error.code,
                message: error.message,
              });
            }
          }
          sentCount += entries.length;
        }
        self.error = null;
        retryDelayMs = MIN_RETRY_DELAY_MS;
      } catch (error) {
        self.error = error;
        scheduleRetry();
        throw error;
      } finally {
        self.progress = null;
      }
    });

    function scheduleRetry() {
      clearTimeout(retryTimer);
      if (isEnabled) {
        retryTimer = setTimeout(flushInBackground, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }

    /** Resolves once nothing is due. Concurrent callers share one run. */
    function flush() {
      pendingFlush ??= sendDueEntries().finally(() => {
        pendingFlush = null;
      });
      // An entry that arrived as the run was ending needs another run.
      return pendingFlush.then(
        () => isEnabled && self.dueEntries.length > 0 && self.flush(),
      );
    }

    // A failure is kept in `error` and retried, so no caller needs it.
    function flushInBackground() {
      self.flush().catch(() => {});
    }

    /** Drops rejected entries that an owner has accepted or discarded. A failure changes nothing. */
    async function removeDecidedEntries() {
      const clientIds = getQueue().rejectedEntries.map(entry => entry.clientId);
      const rejections =
        clientIds.length > 0 &&
        (await syncApi.listPendingRejections(http).catch(() => null));
      if (rejections) {
        const pendingIds = new Set(
          rejections.map(rejection => rejection.clientId),
        );
        await getQueue().removeEntries(
          clientIds.filter(clientId => !pendingIds.has(clientId)),
        );
      }
    }

    function watchQueue() {
      const { changes, connection, profile } = getRoot(self);
      isEnabled = true;
      const disposers = [
        reaction(
          () => !connection.isOffline && self.dueEntries.length > 0,
          isDue => isDue && flushInBackground(),
          { fireImmediately: true },
        ),
        reaction(
          () => profile.isLoaded && changes.getRevision(['review']),
          removeDecidedEntries,
          { fireImmediately: true },
        ),
      ];
      return () => {
        isEnabled = false;
        clearTimeout(retryTimer);
        disposers.forEach(dispose => dispose());
      };
    }

    /** Sends one of `queue.colleagueQueues` to Review under its author's name. */
    async function handOverQueue({ author, entries }) {
      for (let index = 0; index < entries.length; index += SYNC_BATCH_SIZE) {
        const batch = entries.slice(index, index + SYNC_BATCH_SIZE);
        await syncApi.handOverEntries(http, author.id, batch);
        await getQueue().removeEntries(batch.map(entry => entry.clientId));
      }
    }

    return {
      submitEntry,
      acknowledgeEntries,
      flush,
      watchQueue,
      handOverQueue,
    };
  });
