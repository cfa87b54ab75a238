/** Returns the query result `list`, which also reloads and reports the errors of `companion`. */
export function combineResults(list, companion) {
  return {
    ...list,
    error: list.error ?? companion.error,
    load: () => Promise.all([list.load(), companion.load()]),
  };
}
