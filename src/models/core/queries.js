import { getEnv, getRoot, types } from 'mobx-state-tree';

import { appendPage, PagedQueryResult, QueryResult } from './QueryResult';

const MAX_CACHED_RESULT_COUNT = 30;

/**
 * Declares a store property that reads from the API. Screens use it through `useQuery`.
 *
 * @param {(http, params) => Promise} request A function of `services/api`.
 * @param {string[]} topics Event topics that make the result stale: `sale` for `sale.created`.
 */
export function defineQuery(request, topics) {
  return defineResultCache((query, params) =>
    QueryResult.create(
      {},
      {
        getRevision: () => getRoot(query).changes.getRevision(topics),
        fetchData: () => request(getEnv(query).http, params),
      },
    ),
  );
}

/** Like `defineQuery`, for a request that takes a `cursor` and returns a page. */
export function definePagedQuery(request, topics) {
  return defineResultCache((query, params) => {
    const fetchPage = cursor =>
      request(getEnv(query).http, { ...params, cursor });
    return PagedQueryResult.create(
      {},
      {
        getRevision: () => getRoot(query).changes.getRevision(topics),
        fetchPage,
        // Reloading as many pages as are shown keeps the scroll position.
        fetchData: shownData =>
          fetchPages(fetchPage, shownData?.pageCount ?? 1),
      },
    );
  });
}

async function fetchPages(fetchPage, pageCount) {
  let data = { results: [], pageCount: 0 };
  do {
    data = appendPage(data, await fetchPage(data.nextCursor));
  } while (data.nextCursor && data.pageCount < pageCount);
  return data;
}

function defineResultCache(createResult) {
  const Query = types.model('Query').views(self => {
    // Ordered from the least to the most recently used.
    const resultsByKey = new Map();
    return {
      getResult(params) {
        const key = JSON.stringify(params);
        const result = resultsByKey.get(key) ?? createResult(self, params);
        resultsByKey.delete(key);
        resultsByKey.set(key, result);
        if (resultsByKey.size > MAX_CACHED_RESULT_COUNT) {
          resultsByKey.delete(resultsByKey.keys().next().value);
        }
        return result;
      },
    };
  });
  return types.optional(Query, {});
}
