import { useTranslation } from 'react-i18next';

import { AppText, Column } from '../../components';
import { LeaveRow } from './LeaveRow';

export function LeaveSummary({ request }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <LeaveRow request={request} />
      {request.note && <Remark label={t('leave.note')} text={request.note} />}
      {request.reviewerComment && (
        <Remark
          label={t('leave.ownerComment')}
          text={request.reviewerComment}
        />
      )}
    </Column>
  );
}

function Remark({ label, text }) {
  return (
    <Column>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </Column>
  );
}
