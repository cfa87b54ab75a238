import { useEffect, useRef } from 'react';

import { useAppForm } from '../../hooks';

/**
 * `useAppForm` for a form with item lines. It follows reloaded `defaultValues` only until the first
 * edit: merging field by field, as `values` does, would attach typed quantities to other items.
 */
export function useLineForm({ defaultValues, onSubmit }) {
  const form = useAppForm({ defaultValues, onSubmit, resetOptions: {} });
  const { isDirty, reset } = form;
  const json = JSON.stringify(defaultValues);
  const appliedJsonRef = useRef(json);

  useEffect(() => {
    if (json !== appliedJsonRef.current && !isDirty) {
      appliedJsonRef.current = json;
      reset(JSON.parse(json));
    }
  }, [json, isDirty, reset]);

  return form;
}
