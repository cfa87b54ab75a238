import { useTranslation } from 'react-i18next';

import { parseDecimal } from '../../utils/decimalInput';
import { TextField } from './TextField';

/** A number with a comma or a point. The value stays as typed; submit it through `parseDecimal`. */
export function DecimalField({ validate, ...props }) {
  const { t } = useTranslation();

  function validateText(text) {
    const value = parseDecimal(text);
    return value === null ? t('common.invalidNumber') : validate?.(value);
  }

  return (
    <TextField
      inputMode="decimal"
      maxLength={16}
      validate={validateText}
      {...props}
    />
  );
}
