import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  FigureText,
  ListCard,
  ListSkeleton,
  Notice,
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
  showToast,
  ValueRow,
} from '../../components';
import { layout } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useNow,
  useQuery,
} from '../../hooks';
import { formatDuration } from '../../utils/workTime';
import { EditHistory } from './EditHistory';
import { TimeEntryBadge } from './TimeEntryRow';

export const TimeEntryScreen = observer(function TimeEntryScreen({
  navigation,
  route,
}) {
  const { timeEntryId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { profile, timeEntries } = useAppStore();
  const result = useQuery(timeEntries.detail, timeEntryId);
  const entry = result.data;

  return (
    <ScreenContainer
      title={t('timeEntries.entry')}
      subtitle={entry?.memberName}
      footer={
        profile.isOwner &&
        entry && (
          <OwnerActions
            entry={entry}
            onEdit={() =>
              navigation.navigate(ROUTES.TIME_ENTRY_FORM, { timeEntryId })
            }
          />
        )
      }
    >
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={100} rowCount={3} />}
        >
          {() => (
            <>
              <DurationCard entry={entry} />
              {entry.isFlagged && (
                <Notice message={t('timeEntries.flaggedHelp')} />
              )}
              <ListCard>
                <ValueRow
                  label={t('timeEntries.start')}
                  value={formatDateTime(entry.clockIn)}
                />
                <ValueRow
                  label={t('timeEntries.end')}
                  value={
                    entry.clockOut
                      ? formatDateTime(entry.clockOut)
                      : t('timeEntries.stillClockedIn')
                  }
                />
                <ValueRow
                  label={t('common.store')}
                  value={profile.getStoreName(entry.storeId)}
                />
              </ListCard>
              {entry.edits.length > 0 && <EditHistory entry={entry} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});

function DurationCard({ entry }) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const now = useNow();

  return (
    <Card gap="xs">
      <Row>
        <AppText variant="bodyStrong" style={layout.fill}>
          {formatDayHeading(entry.clockIn)}
        </AppText>
        <TimeEntryBadge entry={entry} />
      </Row>
      <FigureText>
        {formatDuration(
          entry.minutes ?? Math.max(0, differenceInMinutes(now, entry.clockIn)),
        )}
      </FigureText>
      {entry.source === 'queued' && (
        <AppText variant="caption" color="muted">
          {t('timeEntries.recordedOffline')}
        </AppText>
      )}
    </Card>
  );
}

function OwnerActions({ entry, onEdit }) {
  const { t } = useTranslation();
  const { timeEntries } = useAppStore();
  const confirmSheet = useDisclosure();

  async function confirmHours() {
    await timeEntries.updateEntry(entry.id, {
      reason: t('timeEntries.hoursConfirmed'),
    });
    showToast(t('timeEntries.hoursConfirmed'));
  }

  return (
    <Row align="stretch">
      {entry.isFlagged && entry.clockOut && (
        <Button
          title={t('timeEntries.confirmHours')}
          variant="secondary"
          flex={1}
          requiresConnection
          onPress={confirmSheet.open}
        />
      )}
      <Button
        title={t('timeEntries.editEntry')}
        flex={1}
        requiresConnection
        onPress={onEdit}
      />
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title={t('timeEntries.confirmHours')}
          message={t('timeEntries.confirmMessage', {
            name: entry.memberName,
            duration: formatDuration(entry.minutes),
          })}
          confirmTitle={t('timeEntries.confirm')}
          variant="primary"
          onConfirm={confirmHours}
          onClose={confirmSheet.close}
        />
      )}
    </Row>
  );
}
