import { useTranslation } from 'react-i18next';

import { Button, CancellationSheet, Notice } from '../../../components';
import { useDisclosure, useFormatter } from '../../../hooks';

/** A button that asks for a reason and then cancels a delivery note or an invoice. */
export function CancelDocumentButton({ title, number, message, onCancel }) {
  const { t } = useTranslation();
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
          title={t('purchasing.cancelTitle', { number })}
          message={message}
          submitTitle={title}
          successMessage={t('purchasing.documentCancelled', { number })}
          onConfirm={onCancel}
          onClose={sheet.close}
        />
      )}
    </>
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
