import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Connects a field component to a `useAppForm` form. `validate` sees only non-blank values. */
export function useField({ form, name, isOptional = false, validate }) {
  const { t } = useTranslation();
  const { control, mountedFieldNames } = form;

  function validateValue(value) {
    if (String(value ?? '').trim() === '') {
      return isOptional || t('common.required');
    }
    return validate?.(value) ?? true;
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateValue },
  });

  useEffect(() => {
    mountedFieldNames.add(name);
    return () => {
      mountedFieldNames.delete(name);
    };
  }, [mountedFieldNames, name]);

  return { field, errorMessage: fieldState.error?.message };
}
