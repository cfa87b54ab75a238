import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';

export const ClockStatusBadge = observer(function ClockStatusBadge({
  openEntry,
}) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatter();
  const { profile } = useAppStore();

  if (!openEntry) {
    return <Badge title={t('timeEntries.notClockedIn')} tone="muted" hasDot />;
  }
  const status = t('timeEntries.clockedInSince', {
    time: formatRecentTime(openEntry.clockIn),
  });
  return (
    <Badge
      title={joinDetails(status, profile.getStoreName(openEntry.storeId))}
      tone="success"
      hasDot
    />
  );
});
