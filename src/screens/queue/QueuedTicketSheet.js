import { useTranslation } from 'react-i18next';

import { ExportCurveIcon } from '../../assets/icons';
import { BottomSheet, Button, Notice } from '../../components';
import { useShareView } from '../../hooks';
import { TicketCard } from '../sales/TicketCard';

export function QueuedTicketSheet({ entry: { ticket, rejection }, onClose }) {
  const { t } = useTranslation();
  const { viewRef, share, isSharing } = useShareView(
    `ticket-${ticket.reference}`,
  );
  return (
    <BottomSheet
      title={t('counter.ticket')}
      footer={
        <Button
          title={t('common.share')}
          icon={ExportCurveIcon}
          variant="secondary"
          isBusy={isSharing}
          onPress={share}
        />
      }
      onClose={onClose}
    >
      {rejection && (
        <Notice
          tone="danger"
          message={`${rejection.message} ${t('offline.ownerWillDecide')}`}
        />
      )}
      <TicketCard ref={viewRef} sale={ticket} />
    </BottomSheet>
  );
}
