import { flow, getEnv, types } from 'mobx-state-tree';

/**
 * The server's answer for one set of parameters. `data` is undefined until the first success and
 * stays in place during later loads. Its environment is `{ fetchData, getRevision }`.
 */
export const QueryResult = types
  .model('QueryResult')
  .volatile(() => ({ data: undefined, error: null }))
  .views(self => ({
    /** Increases whenever the data on the server may have changed. */
    get revision() {
      return getEnv(self).getRevision();
    },
    get isPending() {
      return self.data === undefined && self.error === null;
    },
  }))
  .actions(self => {
    const { fetchData } = getEnv(self);
    let loadedRevision = null;
    let requestCount = 0;
    let appliedRequestNumber = 0;

    const load = flow(function* () {
      const requestNumber = ++requestCount;
      loadedRevision = self.revision;
      try {
        const data = yield fetchData(self.data);
        // Responses can arrive out of order; an older one never replaces a newer one.
        if (requestNumber > appliedRequestNumber) {
          appliedRequestNumber = requestNumber;
          self.data = data;
          self.error = null;
        }
      } catch (error) {
        if (requestNumber === requestCount) {
          loadedRevision = null;
          self.error = error;
        }
      }
    });

    function loadIfStale() {
      if (loadedRevision !== self.revision) {
        self.load();
      }
    }

    return { load, loadIfStale };
  });

/** A result whose `data` is `{ results, nextCursor }`. Its environment adds `fetchPage`. */
export const PagedQueryResult = QueryResult.named('PagedQueryResult')
  .volatile(() => ({ isLoadingMore: false }))
  .actions(self => ({
    loadMore: flow(function* () {
      const cursor = self.data?.nextCursor;
      if (!cursor || self.isLoadingMore) {
        return;
      }
      self.isLoadingMore = true;
      try {
        const page = yield getEnv(self).fetchPage(cursor);
        // A reload in the meantime moves the cursor, and this page would no longer follow on.
        if (self.data.nextCursor === cursor) {
          self.data = appendPage(self.data, page);
        }
        self.error = null;
      } catch (error) {
        self.error = error;
      }
      self.isLoadingMore = false;
    }),
  }));

export function appendPage({ results, pageCount }, page) {
  return {
    ...page,
    results: [...results, ...page.results],
    pageCount: pageCount + 1,
  };
}
