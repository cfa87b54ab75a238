import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { RefreshErrorNotice, SectionHeader } from '../../components';
import { useAppStore, useQuery } from '../../hooks';
import { TeamLeaveCard } from './TeamLeaveCard';

export const PendingLeaveSection = observer(function PendingLeaveSection() {
  const { t } = useTranslation();
  const result = useQuery(useAppStore().leave.activeRequests, {
    status: 'pending',
  });

  if (!result.data?.length) {
    return <RefreshErrorNotice result={result} />;
  }
  return (
    <>
      <SectionHeader title={t('leave.requests')} />
      <TeamLeaveCard requests={result.data} />
    </>
  );
});
