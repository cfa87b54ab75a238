import { MAX_PAGE_SIZE } from '../../constants/limits';

/** Reads every page of a list that is small enough to show at once. */
export async function fetchAllPages(http, path, params) {
  const results = [];
  let cursor;
  do {
    const { data } = await http.get(path, {
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    results.push(...data.results);
    cursor = data.nextCursor;
  } while (cursor);
  return results;
}
