import { listKeys, readValues, writeValue } from './jsonStorage';

// One key per entry, outside of the member's prefix, so that the queue survives sign-out.
const KEY_PREFIX = 'queue/';

/** Returns the entries of every member, in the order in which they were made. */
export async function readQueue(storage) {
  const entries = await readValues(
    storage,
    await listKeys(storage, KEY_PREFIX),
  );
  // A key that a finishing request removed in the meantime reads as null.
  return entries
    .filter(Boolean)
    .sort((first, second) => first.sequence - second.sequence);
}

export function writeQueueEntry(storage, entry) {
  return writeValue(storage, KEY_PREFIX + entry.clientId, entry);
}

export function removeQueueEntries(storage, clientIds) {
  return storage.removeMany(clientIds.map(clientId => KEY_PREFIX + clientId));
}
