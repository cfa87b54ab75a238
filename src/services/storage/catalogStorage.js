import { MEMBER_KEY_PREFIX, readValue, readValues } from './jsonStorage';

// Android cannot read a value over 2 MB, so items are stored in chunks.
const ITEMS_PER_CHUNK = 2000;

function getCatalogKey(storeId) {
  return `${MEMBER_KEY_PREFIX}catalog/${storeId}`;
}

function getChunkKeys(storeId, chunkCount) {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${getCatalogKey(storeId)}/${index}`,
  );
}

export async function readCatalog(storage, storeId) {
  const header = await readValue(storage, getCatalogKey(storeId));
  if (!header) {
    return null;
  }
  const { chunkCount, ...catalog } = header;
  const chunks = await readValues(storage, getChunkKeys(storeId, chunkCount));
  return { ...catalog, items: chunks.flat() };
}

export function writeCatalog(storage, { items, ...header }) {
  const chunkCount = Math.ceil(items.length / ITEMS_PER_CHUNK);
  const chunkEntries = getChunkKeys(header.storeId, chunkCount).map(
    (key, index) => [
      key,
      JSON.stringify(
        items.slice(index * ITEMS_PER_CHUNK, (index + 1) * ITEMS_PER_CHUNK),
      ),
    ],
  );
  return storage.setMany({
    ...Object.fromEntries(chunkEntries),
    [getCatalogKey(header.storeId)]: JSON.stringify({ ...header, chunkCount }),
  });
}
