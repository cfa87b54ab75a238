import { getEnv, types } from 'mobx-state-tree';

import * as categoriesApi from '../../services/api/categories';
import * as itemsApi from '../../services/api/items';
import { definePagedQuery, defineQuery } from '../core/queries';

export const ItemStore = types
  .model('ItemStore', {
    list: definePagedQuery(itemsApi.listItems, ['item', 'category', 'stock']),
    detail: defineQuery(itemsApi.getItem, ['item']),
    categories: defineQuery(categoriesApi.listCategories, ['category', 'item']),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      createItem: body => itemsApi.createItem(http, body),
      updateItem: (itemId, body) => itemsApi.updateItem(http, itemId, body),
      createCategory: body => categoriesApi.createCategory(http, body),
      updateCategory: (categoryId, body) =>
        categoriesApi.updateCategory(http, categoryId, body),
      deleteCategory: categoryId =>
        categoriesApi.deleteCategory(http, categoryId),

      /** Moves a category by `offset` positions and resolves once the new order is loaded. */
      async moveCategory(categoryId, offset) {
        const categories = self.categories.getResult();
        const categoryIds = categories.data.map(category => category.id);
        const index = categoryIds.indexOf(categoryId);
        categoryIds.splice(index, 1);
        categoryIds.splice(index + offset, 0, categoryId);
        await categoriesApi.reorderCategories(http, categoryIds);
        await categories.load();
      },
    };
  });
