import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  CalendarIcon,
  ClockIcon,
  CloudCrossIcon,
  Warning2Icon,
} from '../../assets/icons';
import {
  Button,
  LinkButton,
  ListCard,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  RefreshErrorNotice,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useIsOffline, useQuery } from '../../hooks';
import { ClockCard } from './ClockCard';
import { TimeEntryRow } from './TimeEntryRow';

const RECENT_ENTRY_COUNT = 7;

export const MyTimeScreen = observer(function MyTimeScreen({ navigation }) {
  const { t } = useTranslation();
  const { clock, profile, queue, timeEntries } = useAppStore();
  const memberId = profile.member.id;
  const history = useQuery(timeEntries.list, {
    memberId,
    limit: RECENT_ENTRY_COUNT,
  });

  return (
    <ScreenContainer title={t('timeEntries.myTime')}>
      <ScrollContent
        onRefresh={() => Promise.all([clock.load(), history.load()])}
      >
        <RefreshErrorNotice result={{ error: clock.error, load: clock.load }} />
        {/* A failed load must not prevent clocking in: the entry can wait in the queue. */}
        {clock.summary || clock.error ? (
          <ClockCard />
        ) : (
          <Skeleton>
            <SkeletonBlock height={324} />
          </Skeleton>
        )}
        {queue.rejectedEntries.some(entry => entry.type !== 'sale') && (
          <Notice
            tone="danger"
            message={t('timeEntries.rejectedHelp')}
            onPress={() => navigation.navigate(ROUTES.QUEUE)}
          />
        )}
        <Button
          title={
            profile.isOwner ? t('leave.recordAbsence') : t('leave.request')
          }
          icon={CalendarIcon}
          variant="secondary"
          requiresConnection
          onPress={() => navigation.navigate(ROUTES.LEAVE_FORM, { memberId })}
        />
        <SectionHeader
          title={t('timeEntries.history')}
          actionTitle={t('common.seeAll')}
          onAction={() => navigation.navigate(ROUTES.TIME_HISTORY)}
        />
        <RecentEntries
          result={history}
          hasQueuedEntry={Boolean(clock.lastQueuedEntry)}
        />
      </ScrollContent>
    </ScreenContainer>
  );
});

function RecentEntries({ result, hasQueuedEntry }) {
  const { t } = useTranslation();

  // The loaded history lacks a queued entry, and would show a finished shift as in progress.
  if (useIsOffline() && (hasQueuedEntry || !result.data?.results.length)) {
    return (
      <ListCard>
        <ListRow
          icon={CloudCrossIcon}
          tone="muted"
          title={t('common.noConnection')}
          subtitle={t('timeEntries.offlineHistory')}
        />
      </ListCard>
    );
  }
  if (result.error && !result.data) {
    return (
      <ListCard>
        <ListRow
          icon={Warning2Icon}
          tone="danger"
          title={t('common.loadFailed')}
          trailing={
            <LinkButton title={t('common.retry')} onPress={result.load} />
          }
        />
      </ListCard>
    );
  }
  return (
    <QueryView result={result} skeleton={<ListSkeleton rowCount={3} />}>
      {({ results }) => (
        <ListCard>
          {results.map(entry => (
            <TimeEntryRow key={entry.id} entry={entry} />
          ))}
          {results.length === 0 && (
            <ListRow
              icon={ClockIcon}
              title={t('timeEntries.noEntries')}
              subtitle={t('timeEntries.noEntriesHelp')}
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}
