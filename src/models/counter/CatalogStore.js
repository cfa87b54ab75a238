import { reaction } from 'mobx';
import { flow, getEnv, getRoot, types } from 'mobx-state-tree';

import { getCatalog } from '../../services/api/catalog';
import {
  readCatalog,
  writeCatalog,
} from '../../services/storage/catalogStorage';
import {
  ALL_ITEMS_ID,
  createItemIndex,
  TOP_SELLERS_ID,
} from '../../utils/itemIndex';

const TOPICS = ['item', 'category', 'cashSession', 'customer'];

/** The current store's catalogue. It is read from the phone first, then from the server. */
export const CatalogStore = types
  .model('CatalogStore')
  .volatile(() => ({
    data: undefined,
    error: null,
    itemIndex: createItemIndex([]),
  }))
  .views(self => ({
    /** The counter's chips in order: top sellers if any, all items, then each category with items. */
    get itemGroups() {
      const categoryIds = new Set(
        self.itemIndex.listItems().map(item => item.categoryId),
      );
      const { categories = [], topSellerIds = [] } = self.data ?? {};
      return [
        ...(topSellerIds.length > 0 ? [{ id: TOP_SELLERS_ID }] : []),
        { id: ALL_ITEMS_ID },
        ...categories.filter(({ id }) => categoryIds.has(id)),
      ];
    },
  }))
  .actions(self => {
    const { http, storage } = getEnv(self);
    let requestCount = 0;

    function setCatalog(catalog) {
      self.data = catalog ?? undefined;
      self.itemIndex = createItemIndex(
        catalog?.items ?? [],
        catalog?.topSellerIds,
      );
      self.error = null;
    }

    const load = flow(function* () {
      const requestNumber = ++requestCount;
      const storeId = getRoot(self).profile.currentStore.id;
      try {
        if (self.data?.storeId !== storeId) {
          setCatalog(null);
          const storedCatalog = yield readCatalog(storage, storeId);
          if (requestNumber !== requestCount) {
            return;
          }
          setCatalog(storedCatalog);
        }
        const catalog = yield getCatalog(http, {
          storeId,
          etag: self.data?.etag,
        });
        if (catalog && requestNumber === requestCount) {
          setCatalog(catalog);
          yield writeCatalog(storage, catalog);
        }
        self.error = null;
      } catch (error) {
        self.error = error;
      }
    });

    function watchChanges() {
      const { changes, profile } = getRoot(self);
      const dispose = reaction(
        () =>
          profile.canSell &&
          `${profile.currentStore.id} ${changes.getRevision(TOPICS)}`,
        canLoad => canLoad && self.load(),
        { fireImmediately: true },
      );
      return () => {
        dispose();
        // A response that arrives after sign-out must not be stored.
        requestCount += 1;
      };
    }

    return { load, watchChanges };
  });
