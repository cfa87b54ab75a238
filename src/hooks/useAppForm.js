import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import { useAction } from './useAction';
import { useErrorMessage } from './useErrorMessage';

/**
 * react-hook-form with the app's way of saving: `submit` runs once at a time, and a refusal keeps
 * the input and appears under the field that the server names, or else as `submitError`.
 * Ranges and limits are declared on the server only.
 *
 * @param {object} options Also takes the options of `useForm`. With `values`, fields that
 *   the user has not edited follow the record when it is reloaded.
 * @param {(values: object, context: { clientId: string }) => Promise} options.onSubmit
 */
export function useAppForm({ onSubmit, ...options }) {
  const form = useForm({
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    ...options,
  });
  const getErrorMessage = useErrorMessage();
  const [clientId] = useState(() => generateUuid());
  const [mountedFieldNames] = useState(() => new Set());
  const [submitError, setSubmitError] = useState(null);

  function showError(error) {
    const fieldErrors = Object.entries(error.fields ?? {});
    const visibleErrors = fieldErrors.filter(([name]) =>
      mountedFieldNames.has(name),
    );
    visibleErrors.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (visibleErrors.length === 0) {
      setSubmitError(fieldErrors[0]?.[1] ?? getErrorMessage(error));
    }
  }

  const submission = useAction(async () => {
    setSubmitError(null);
    await form
      .handleSubmit(values => onSubmit(values, { clientId }))()
      .catch(showError);
  });

  return {
    ...form,
    clientId,
    mountedFieldNames,
    submitError,
    isDirty: form.formState.isDirty,
    isSubmitting: submission.isRunning,
    submit: () => submission.run(),
  };
}
