import { useIsFocused } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';

/**
 * Returns the `QueryResult` of a store's query and keeps it current while the screen is focused.
 * The caller must be an `observer`.
 *
 * @param {object} [options]
 * @param {boolean} [options.isEnabled]
 * @param {boolean} [options.keepsPreviousResult] Shows the last result while new `params` load.
 */
export function useQuery(
  query,
  params,
  { isEnabled = true, keepsPreviousResult = false } = {},
) {
  const result = query.getResult(params);
  const isActive = useIsFocused() && isEnabled;
  const [settledResult, setSettledResult] = useState(result);

  useEffect(() => {
    if (isActive) {
      return reaction(() => result.revision, result.loadIfStale, {
        fireImmediately: true,
      });
    }
  }, [result, isActive]);

  if (result !== settledResult && !result.isPending) {
    setSettledResult(result);
  }
  const shownResult =
    keepsPreviousResult && result.isPending ? settledResult : result;
  const { data, error, isLoadingMore } = shownResult;
  return {
    data,
    error,
    isLoadingMore,
    load: result.load,
    loadMore: result.loadMore,
  };
}
