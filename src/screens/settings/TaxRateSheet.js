import { useTranslation } from 'react-i18next';

import { DecimalField, FormSheet, showToast } from '../../components';
import { useAppForm, useFormatter } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';

/** `fieldName` is the rate's name in the request, so that the server's error appears under it. */
export function TaxRateSheet({
  title,
  hint,
  rate,
  fieldName,
  onSave,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const form = useAppForm({
    defaultValues: { [fieldName]: formatDecimalInput(rate) },
    async onSubmit(values) {
      await onSave(parseDecimal(values[fieldName]));
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <DecimalField
        form={form}
        name={fieldName}
        label={t('common.taxRate')}
        hint={hint}
        suffix="%"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
