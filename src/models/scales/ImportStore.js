import { getEnv, getRoot, types } from 'mobx-state-tree';

import * as importApi from '../../services/api/imports';
import { definePagedQuery, defineQuery } from '../core/queries';

const TOPICS = ['import'];

export const ImportStore = types
  .model('ImportStore', {
    list: definePagedQuery(importApi.listImports, TOPICS),
    detail: defineQuery(importApi.getImport, TOPICS),
    rows: definePagedQuery(importApi.listImportRows, TOPICS),
    availability: defineQuery(importApi.getImportAvailability, []),
  })
  .actions(self => {
    const { http } = getEnv(self);
    return {
      /** The address is built here, because behind a proxy the server does not know its own. */
      async createUploadUrl(target) {
        const { path } = await importApi.createUploadLink(http, target);
        return getRoot(self).preferences.serverUrl + path;
      },
      updateMapping: (importId, mapping) =>
        importApi.updateImportMapping(http, importId, mapping),
      confirmImport: importId => importApi.confirmImport(http, importId),
      discardImport: importId => importApi.discardImport(http, importId),
      downloadItems: storeId => importApi.downloadItems(http, storeId),
    };
  });
