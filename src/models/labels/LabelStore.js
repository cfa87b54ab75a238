import { getEnv, getRoot, types } from 'mobx-state-tree';

import { LABEL_FORMATS } from '../../constants/print';
import * as labelsApi from '../../services/api/labels';
import { defineQuery } from '../core/queries';

/** The labels chosen for printing, the layouts of scale labels, and the lookup of scanned codes. */
export const LabelStore = types
  .model('LabelStore', {
    activeItems: defineQuery(labelsApi.listActiveItems, ['item', 'category']),
    copyCountsByItemId: types.frozen({}),
    formatId: types.optional(
      types.enumeration(Object.keys(LABEL_FORMATS)),
      'sheet24',
    ),
  })
  .views(self => ({
    get format() {
      return LABEL_FORMATS[self.formatId];
    },
    /** Returns `{ item, copyCount }` for each of `items` that is chosen. */
    listEntries(items = []) {
      return items
        .map(item => ({ item, copyCount: self.copyCountsByItemId[item.id] }))
        .filter(entry => entry.copyCount > 0);
    },
  }))
  .actions(self => {
    const { http } = getEnv(self);

    function listLayoutsExcept(prefix) {
      const { labelLayouts } = getRoot(self).profile.business;
      return labelLayouts.filter(layout => layout.prefix !== prefix);
    }

    // The response is applied at once, so that the code that prompted the change can be read.
    async function replaceLayouts(layouts) {
      const business = await labelsApi.replaceLabelLayouts(http, layouts);
      const { email, member, stores, setProfile } = getRoot(self).profile;
      setProfile({ email, member, stores, business });
    }

    return {
      /** Items that were already chosen keep their copy count. */
      chooseItems(itemIds) {
        self.copyCountsByItemId = Object.fromEntries(
          itemIds.map(itemId => [itemId, self.copyCountsByItemId[itemId] || 1]),
        );
      },
      setCopyCount(itemIds, copyCount) {
        self.copyCountsByItemId = {
          ...self.copyCountsByItemId,
          ...Object.fromEntries(itemIds.map(itemId => [itemId, copyCount])),
        };
      },
      setFormat(formatId) {
        self.formatId = formatId;
      },
      /** Resolves to false if `activeItems` could not be reloaded. */
      async reloadActiveItems() {
        const result = self.activeItems.getResult();
        const cachedItems = result.data;
        await result.load();
        // `error` stays null when a later load superseded the failed one.
        return result.data !== cachedItems;
      },

      /** Adds `layout` and removes the layout with `replacedPrefix`, if any. */
      saveLayout: (layout, replacedPrefix) =>
        replaceLayouts([...listLayoutsExcept(replacedPrefix), layout]),
      deleteLayout: prefix => replaceLayouts(listLayoutsExcept(prefix)),

      /** Resolves to the owner's view of the item that `code` identifies, or to null. */
      async findItemByCode({ code, storeId }) {
        try {
          return await labelsApi.getItemByCode(http, { code, storeId });
        } catch (error) {
          if (error.code === 'unknown_item_code') {
            return null;
          }
          throw error;
        }
      },
    };
  });
