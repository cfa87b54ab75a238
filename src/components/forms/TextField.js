import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useField } from '../../hooks/useField';
import { AppText } from '../base/AppText';
import { AppTextInput } from '../controls/AppTextInput';
import { InputAccessory, InputFrame } from '../controls/InputFrame';
import { FieldFrame } from './FieldFrame';

/**
 * A labelled text input of a `useAppForm` form. The return key moves to the field `nextName`, or
 * submits the form if there is none. `suffix` is a unit, and `accessory` an `IconButton`.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  suffix,
  accessory,
  flex,
  isOptional,
  validate,
  nextName,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { field, errorMessage } = useField({
    form,
    name,
    isOptional,
    validate,
  });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      flex={flex}
    >
      <InputFrame isFocused={isFocused} isInvalid={Boolean(errorMessage)}>
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          placeholder={isOptional ? t('common.optional') : undefined}
          enterKeyHint={nextName ? 'next' : 'done'}
          submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() =>
            nextName ? form.setFocus(nextName) : form.submit()
          }
          {...inputProps}
        />
        {Boolean(suffix) && <AppText color="muted">{suffix}</AppText>}
        {accessory && <InputAccessory>{accessory}</InputAccessory>}
      </InputFrame>
    </FieldFrame>
  );
}
