import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../hooks';
import { getFirstName, joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/workTime';
import { useTimeSpanText } from './useTimeSpanText';

/** `rowProps` override those of the `ListRow`. */
export function TimeEntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDayHeading, formatTime } = useFormatter();
  const formatTimeSpan = useTimeSpanText();
  const navigation = useNavigation();
  const isRunning = !entry.clockOut && !entry.isFlagged;

  return (
    <ListRow
      title={formatDayHeading(entry.clockIn)}
      subtitle={joinDetails(
        isRunning
          ? t('timeEntries.runningSpan', { time: formatTime(entry.clockIn) })
          : formatTimeSpan(entry),
        entry.editorName &&
          t('timeEntries.editedBy', { name: getFirstName(entry.editorName) }),
      )}
      value={entry.clockOut && formatDuration(entry.minutes)}
      valueColor={entry.isFlagged ? 'muted' : 'text'}
      badge={<TimeEntryBadge entry={entry} />}
      onPress={() =>
        navigation.navigate(ROUTES.TIME_ENTRY, { timeEntryId: entry.id })
      }
      {...rowProps}
    />
  );
}

export function TimeEntryBadge({ entry }) {
  const { t } = useTranslation();
  if (entry.isFlagged) {
    return <Badge title={t('timeEntries.flagged')} tone="warning" />;
  }
  return entry.clockOut ? null : (
    <Badge title={t('timeEntries.running')} tone="success" hasDot />
  );
}
