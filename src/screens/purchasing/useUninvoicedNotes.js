import { useId } from 'react';

import { useAppStore, useQuery } from '../../hooks';

/**
 * Loads a supplier's uninvoiced notes once per form, so that its total changes only by the user's
 * input and a retry sends the same body. The caller must be an `observer`.
 */
export function useUninvoicedNotes(supplierId) {
  const { uninvoicedNotes } = useAppStore().purchasing;
  // `formId` gives each form its own cache entry.
  const params = { supplierId, formId: useId() };
  const isLoaded = uninvoicedNotes.getResult(params).data !== undefined;

  return useQuery(uninvoicedNotes, params, {
    isEnabled: supplierId !== null && !isLoaded,
  });
}
