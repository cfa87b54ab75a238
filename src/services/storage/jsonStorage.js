// Keys with this prefix hold the signed-in member's data and are removed at sign-out.
export const MEMBER_KEY_PREFIX = 'member/';

export async function readValue(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

export async function readValues(storage, keys) {
  const textsByKey = await storage.getMany(keys);
  return keys.map(key => JSON.parse(textsByKey[key]));
}

export function writeValue(storage, key, value) {
  return storage.setItem(key, JSON.stringify(value));
}

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function removeMemberValues(storage) {
  await storage.removeMany(await listKeys(storage, MEMBER_KEY_PREFIX));
}
