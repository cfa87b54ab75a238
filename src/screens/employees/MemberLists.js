import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { CalendarIcon, ClockIcon } from '../../assets/icons';
import { CreateCard, EmptyState, ListRow, PagedList } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDayRangeText, useQuery } from '../../hooks';
import { addDaysToDay } from '../../utils/dates';
import { formatDuration } from '../../utils/workTime';
import { LeaveList } from '../leave/LeaveList';
import { TimeEntryRow } from '../time-entries/TimeEntryRow';

// The tabs of the employee's detail. Each scrolls together with the screen's `header`.

function useMemberQuery(query, { memberId, onRefreshHeader }) {
  const result = useQuery(query, { memberId });
  return {
    ...result,
    load: () => Promise.all([result.load(), onRefreshHeader()]),
  };
}

export const MemberTimeLog = observer(function MemberTimeLog(props) {
  const { memberId, header } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useMemberQuery(useAppStore().timeEntries.list, props);

  return (
    <PagedList
      result={result}
      header={
        <>
          {header}
          <CreateCard
            title={t('timeEntries.addEntry')}
            onPress={() =>
              navigation.navigate(ROUTES.TIME_ENTRY_FORM, { memberId })
            }
          />
        </>
      }
      renderRow={entry => <TimeEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon={ClockIcon}
          title={t('timeEntries.noEntries')}
          message={t('employees.noEntriesHelp')}
        />
      }
    />
  );
});

export const MemberWeekList = observer(function MemberWeekList(props) {
  const { memberId, header } = props;
  const { t } = useTranslation();
  const formatDayRange = useDayRangeText();
  const navigation = useNavigation();
  const result = useMemberQuery(useAppStore().timeEntries.weeklyTotals, props);

  function renderWeek({ weekStart, minutes, entryCount }) {
    const range = { from: weekStart, to: addDaysToDay(weekStart, 6) };
    return (
      <ListRow
        title={formatDayRange(range)}
        subtitle={t('timeEntries.entryCount', { count: entryCount })}
        value={formatDuration(minutes)}
        onPress={() =>
          navigation.navigate(ROUTES.TIME_HISTORY, { memberId, range })
        }
      />
    );
  }

  return (
    <PagedList
      result={{ ...result, data: result.data && { results: result.data.rows } }}
      header={header}
      getKey={week => week.weekStart}
      renderRow={renderWeek}
      emptyState={
        <EmptyState
          icon={ClockIcon}
          title={t('employees.noWeeks')}
          message={t('employees.noWeeksHelp')}
        />
      }
    />
  );
});

export const MemberLeaveList = observer(function MemberLeaveList(props) {
  const { memberId, header } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useMemberQuery(useAppStore().leave.list, props);

  return (
    <LeaveList
      result={result}
      header={
        <>
          {header}
          <CreateCard
            title={t('leave.recordAbsence')}
            onPress={() => navigation.navigate(ROUTES.LEAVE_FORM, { memberId })}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon={CalendarIcon}
          title={t('leave.noLeave')}
          message={t('leave.noTeamLeaveHelp')}
        />
      }
    />
  );
});
