import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import {
  readQueue,
  removeQueueEntries,
  writeQueueEntry,
} from '../../services/storage/queueStorage';

/**
 * The sales and clock entries that the server has not acknowledged. Memory changes only after
 * storage has, so an entry that is visible here survives a crash.
 *
 * An entry is `{ clientId, sequence, author, type, deviceTime, payload, ticket?, rejection? }`.
 */
export const QueueStore = types
  .model('QueueStore')
  .volatile(() => ({ entries: [] }))
  .views(self => ({
    get ownEntries() {
      const memberId = getRoot(self).profile.member?.id;
      return self.entries.filter(entry => entry.author.id === memberId);
    },
    /** Returns this member's queued sales whose reference starts with `search`. */
    searchSales(search) {
      return self.ownEntries.filter(entry =>
        entry.ticket?.reference.startsWith(search.toUpperCase()),
      );
    },
    get waitingEntries() {
      return self.ownEntries.filter(entry => !entry.rejection);
    },
    get rejectedEntries() {
      return self.ownEntries.filter(entry => entry.rejection);
    },
    /** Every member's entries that have not reached the server, by author. */
    get unsentQueues() {
      const entries = self.entries.filter(entry => !entry.rejection);
      const authors = new Map(entries.map(({ author }) => [author.id, author]));
      return [...authors.values()].map(author => ({
        author,
        entries: entries.filter(entry => entry.author.id === author.id),
      }));
    },
    /** For an owner: the `unsentQueues` of the business's other members. */
    get colleagueQueues() {
      const { member, isOwner } = getRoot(self).profile;
      return self.unsentQueues.filter(
        ({ author }) =>
          isOwner &&
          author.businessId === member.businessId &&
          author.id !== member.id,
      );
    },
    findEntry(clientId) {
      return self.entries.find(entry => entry.clientId === clientId);
    },
  }))
  .actions(self => {
    const { storage } = getEnv(self);
    let lastSequence = 0;

    return {
      restore: flow(function* () {
        self.entries = yield readQueue(storage);
        lastSequence = self.entries.at(-1)?.sequence ?? 0;
      }),

      /** Stores an entry of the signed-in member. Its `payload` holds the client id. */
      addEntry: flow(function* ({ type, payload, ticket }) {
        const { id, businessId, name } = getRoot(self).profile.member;
        const entry = {
          clientId: payload.clientId,
          sequence: ++lastSequence,
          author: { id, businessId, name },
          type,
          deviceTime: new Date().toISOString(),
          payload,
          ticket,
        };
        yield writeQueueEntry(storage, entry);
        self.entries = [...self.entries, entry];
        return entry;
      }),

      removeEntries: flow(function* (clientIds) {
        yield removeQueueEntries(storage, clientIds);
        const removedIds = new Set(clientIds);
        self.entries = self.entries.filter(
          entry => !removedIds.has(entry.clientId),
        );
      }),

      /** @param {{ code: string, message: string }} rejection */
      markRejected: flow(function* (entry, rejection) {
        const rejectedEntry = { ...entry, rejection };
        yield writeQueueEntry(storage, rejectedEntry);
        self.entries = self.entries.map(other =>
          other === entry ? rejectedEntry : other,
        );
      }),
    };
  });
