import { applySnapshot, getEnv, onSnapshot } from 'mobx-state-tree';

import { readValue, writeValue } from '../../services/storage/jsonStorage';

/** Restores `node` from storage, then stores each change. Resolves to a disposer. */
export async function persistSnapshots(node, key) {
  const { storage } = getEnv(node);
  const storedSnapshot = await readValue(storage, key);
  if (storedSnapshot) {
    applySnapshot(node, storedSnapshot);
  }
  return onSnapshot(node, snapshot => writeValue(storage, key, snapshot));
}
