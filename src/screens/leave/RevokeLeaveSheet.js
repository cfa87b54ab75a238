import { useTranslation } from 'react-i18next';

import { FormSheet, showToast, TextField } from '../../components';
import { useAppForm, useAppStore, useDayRangeText } from '../../hooks';
import { getFirstName, joinDetails } from '../../utils/text';

export function RevokeLeaveSheet({ request, onRevoked, onClose }) {
  const { t } = useTranslation();
  const formatDayRange = useDayRangeText();
  const { leave } = useAppStore();
  const form = useAppForm({
    defaultValues: { reviewerComment: '' },
    async onSubmit(body) {
      await leave.decideRequest(request.id, 'reject', body);
      showToast(t('leave.revoked'));
      onRevoked();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('leave.revokeTitle')}
      subtitle={joinDetails(request.memberName, formatDayRange(request))}
      submitTitle={t('leave.revoke')}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reviewerComment"
        label={t('common.reason')}
        hint={t('leave.commentHint', {
          name: getFirstName(request.memberName),
        })}
        autoFocus
      />
    </FormSheet>
  );
}
