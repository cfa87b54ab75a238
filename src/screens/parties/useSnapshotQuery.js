import { useId } from 'react';

import { useQuery } from '../../hooks';

/**
 * A `useQuery` that loads once per form and `params`, so that the form changes only by the user's
 * input and a retry sends the same body. The query's request must ignore `formId`.
 */
export function useSnapshotQuery(query, params, { isEnabled }) {
  // `formId` gives each form its own cache entry.
  const formParams = { ...params, formId: useId() };
  const isLoaded = query.getResult(formParams).data !== undefined;

  return useQuery(query, formParams, { isEnabled: isEnabled && !isLoaded });
}
