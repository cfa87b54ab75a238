/** Returns `list` as a result that also reloads, and reports the error of, the `header` above it. */
export function combineResults(list, header) {
  return {
    ...list,
    error: list.error ?? header.error,
    load: () => Promise.all([list.load(), header.load()]),
  };
}
