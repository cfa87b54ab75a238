import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockIcon } from '../../assets/icons';
import {
  AppText,
  DateFilterChip,
  EmptyState,
  NoResults,
  PagedList,
  Row,
  ScreenContainer,
} from '../../components';
import { layout } from '../../constants/layout';
import { useAppStore, useDayRangeText, useQuery } from '../../hooks';
import { addDaysToDay, getLocalDay, getPeriodRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/workTime';
import { TimeEntryRow } from './TimeEntryRow';

const ALL_DATES = { period: 'all' };

export const TimeHistoryScreen = observer(function TimeHistoryScreen({
  route,
}) {
  const { t } = useTranslation();
  const formatDayRange = useDayRangeText();
  const { profile, timeEntries } = useAppStore();
  const { memberId = profile.member.id, range } = route.params ?? {};
  const [dates, setDates] = useState(
    range ? { period: 'custom', range } : ALL_DATES,
  );
  const today = profile.getToday();
  const params = {
    memberId,
    ...(dates.range ?? getPeriodRange(dates.period, today)),
  };
  const result = useQuery(timeEntries.list, params);
  const totals = useQuery(timeEntries.weeklyTotals, params);

  function getWeekTitle(entry) {
    const { from } = getPeriodRange(
      'week',
      getLocalDay(entry.clockIn, profile.timeZone),
    );
    const week = totals.data?.rows.find(row => row.weekStart === from);
    return joinDetails(
      formatDayRange({ from, to: addDaysToDay(from, 6) }),
      week && formatDuration(week.minutes),
    );
  }

  return (
    <ScreenContainer
      title={t('timeEntries.history')}
      subtitle={result.data?.results[0]?.memberName}
      toolbar={
        <Row>
          <DateFilterChip value={dates} today={today} onChange={setDates} />
          {totals.data && (
            <AppText
              variant="bodyStrong"
              align="right"
              isTabular
              style={layout.fill}
            >
              {t('timeEntries.total', {
                duration: formatDuration(totals.data.totalMinutes),
              })}
            </AppText>
          )}
        </Row>
      }
    >
      <PagedList
        result={{
          ...result,
          load: () => Promise.all([result.load(), totals.load()]),
        }}
        getSectionTitle={getWeekTitle}
        renderRow={entry => <TimeEntryRow entry={entry} />}
        emptyState={
          dates.period === 'all' ? (
            <EmptyState
              icon={ClockIcon}
              title={t('timeEntries.noEntries')}
              message={t('timeEntries.noEntriesHelp')}
            />
          ) : (
            <NoResults onClear={() => setDates(ALL_DATES)} />
          )
        }
      />
    </ScreenContainer>
  );
});
