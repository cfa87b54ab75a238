import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ClockIcon } from '../../assets/icons';
import { ListCard, RefreshErrorNotice, SectionHeader } from '../../components';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { TimeEntryRow } from './TimeEntryRow';

export const FlaggedEntriesSection = observer(function FlaggedEntriesSection() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const result = useQuery(useAppStore().timeEntries.flagged);

  if (!result.data?.length) {
    return <RefreshErrorNotice result={result} />;
  }
  return (
    <>
      <SectionHeader title={t('timeEntries.flaggedSection')} />
      <ListCard>
        {result.data.map(entry => (
          <TimeEntryRow
            key={entry.id}
            entry={entry}
            icon={ClockIcon}
            tone="warning"
            title={entry.memberName}
            subtitle={formatDateTime(entry.clockIn)}
          />
        ))}
      </ListCard>
    </>
  );
});
