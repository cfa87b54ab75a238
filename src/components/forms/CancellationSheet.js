import { useTranslation } from 'react-i18next';

import { AppText } from '../base/AppText';
import { showToast } from '../feedback/toast';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { parseOptionalText } from '../../utils/decimalInput';

/** Asks why a record is cancelled, and calls `onConfirm({ reason })`. */
export function CancellationSheet({
  message,
  isReasonOptional,
  successMessage,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onConfirm({ reason: parseOptionalText(reason) });
      showToast(successMessage);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      submitVariant="danger"
      onClose={onClose}
      {...sheetProps}
    >
      <AppText color="muted">{message}</AppText>
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        isOptional={isReasonOptional}
      />
    </FormSheet>
  );
}
