import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ConfirmSheet, showToast } from '../../components';
import {
  useAppStore,
  useDayRangeText,
  useDisclosure,
  useFormatter,
} from '../../hooks';
import { LeaveDecisionSheet } from './LeaveDecisionSheet';
import { LeaveSummary } from './LeaveSummary';
import { RevokeLeaveSheet } from './RevokeLeaveSheet';

/** Shows a request with what the member may do: decide or revoke it as an owner, or cancel it. */
export const LeaveSheet = observer(function LeaveSheet({ request, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatDayRange = useDayRangeText();
  const { leave, profile } = useAppStore();
  const cancelSheet = useDisclosure();
  const revokeSheet = useDisclosure();
  const isPending = request.status === 'pending';
  const canRevoke = profile.isOwner && request.status === 'approved';
  const sheetProps = {
    title: profile.isOwner ? request.memberName : t('leave.yourRequest'),
    subtitle: t('leave.createdOn', { date: formatDate(request.createdAt) }),
    onClose,
  };

  async function cancelRequest() {
    await leave.cancelRequest(request.id);
    showToast(t('leave.cancelled'));
    onClose();
  }

  if (profile.isOwner && isPending) {
    return <LeaveDecisionSheet request={request} {...sheetProps} />;
  }
  return (
    <>
      <BottomSheet
        footer={
          (isPending || canRevoke) && (
            <Button
              title={canRevoke ? t('leave.revoke') : t('leave.cancelRequest')}
              variant="dangerSecondary"
              requiresConnection
              onPress={canRevoke ? revokeSheet.open : cancelSheet.open}
            />
          )
        }
        {...sheetProps}
      >
        <LeaveSummary request={request} />
      </BottomSheet>
      {cancelSheet.isOpen && (
        <ConfirmSheet
          title={t('leave.cancelTitle')}
          message={t('leave.cancelMessage', { dates: formatDayRange(request) })}
          confirmTitle={t('leave.cancelRequest')}
          cancelTitle={t('leave.keepRequest')}
          onConfirm={cancelRequest}
          onClose={cancelSheet.close}
        />
      )}
      {revokeSheet.isOpen && (
        <RevokeLeaveSheet
          request={request}
          onRevoked={onClose}
          onClose={revokeSheet.close}
        />
      )}
    </>
  );
});
