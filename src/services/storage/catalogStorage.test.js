import { CATALOG, MINCE } from '../../../dev/testing/records';
import { createStorage } from '../../../dev/testing/startAppStore';
import { readCatalog, writeCatalog } from './catalogStorage';

const LARGE_CATALOG = {
  ...CATALOG,
  items: Array.from({ length: 20001 }, (_, index) => ({
    ...MINCE,
    id: `item-${index}`,
  })),
};

test('a large catalogue is read back whole', async () => {
  const storage = createStorage();

  await writeCatalog(storage, LARGE_CATALOG);

  expect(await readCatalog(storage, CATALOG.storeId)).toEqual(LARGE_CATALOG);
});

test('no stored value reaches the 2 MB limit of Android', async () => {
  const storage = createStorage();

  await writeCatalog(storage, LARGE_CATALOG);

  const values = Object.values(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(Math.max(...values.map(value => value.length))).toBeLessThan(
    2_000_000,
  );
});
