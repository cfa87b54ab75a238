import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSheet,
  Notice,
  showToast,
  TextField,
} from '../../components';
import { useAppForm, useDisclosure, useFormatter } from '../../hooks';

/** A button that asks for a reason and then cancels a delivery note or an invoice. */
export function CancelDocumentButton({ title, ...sheetProps }) {
  const sheet = useDisclosure();

  return (
    <>
      <Button
        title={title}
        variant="dangerSecondary"
        requiresConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CancellationSheet
          submitTitle={title}
          onClose={sheet.close}
          {...sheetProps}
        />
      )}
    </>
  );
}

function CancellationSheet({
  number,
  message,
  submitTitle,
  onCancel,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await onCancel(body);
      showToast(t('purchasing.documentCancelled', { number }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('purchasing.cancelTitle', { number })}
      subtitle={message}
      submitTitle={submitTitle}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t('treasury.reasonExample')}
      />
    </FormSheet>
  );
}

export function CancellationNotice({ record: { cancelledAt, cancelReason } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();

  return (
    cancelledAt !== null && (
      <Notice
        tone="danger"
        message={t('purchasing.cancelledOn', {
          date: formatDateTime(cancelledAt),
          reason: cancelReason,
        })}
      />
    )
  );
}
