import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon, PeopleIcon } from '../../assets/icons';
import {
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { getMonthRange, includesDay } from '../../utils/dayRanges';
import { LeaveCalendar } from './LeaveCalendar';
import { TeamLeaveCard } from './TeamLeaveCard';

export const TeamCalendarScreen = observer(function TeamCalendarScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const { leave, profile } = useAppStore();
  const today = profile.getToday();
  const [month, setMonth] = useState(() => getMonthRange(today));
  const [day, setDay] = useState(null);
  const result = useQuery(leave.activeRequests, month);

  function changeMonth(newMonth) {
    setMonth(newMonth);
    setDay(null);
  }

  function renderRequests(monthRequests) {
    const requests = monthRequests.filter(
      request => !day || includesDay(request, day),
    );
    return requests.length > 0 ? (
      <TeamLeaveCard requests={requests} />
    ) : (
      <ListCard>
        <ListRow
          icon={PeopleIcon}
          tone="success"
          title={t('leave.nobodyAway')}
        />
      </ListCard>
    );
  }

  return (
    <ScreenContainer
      title={t('leave.teamCalendar')}
      actions={
        <IconButton
          icon={AddIcon}
          label={t('leave.recordAbsence')}
          requiresConnection
          onPress={() => navigation.navigate(ROUTES.LEAVE_FORM)}
        />
      }
    >
      <ScrollContent onRefresh={result.load}>
        <LeaveCalendar
          today={today}
          month={month}
          requests={result.data}
          selection={{ from: day ?? '', to: day ?? '' }}
          onMonthChange={changeMonth}
          onDayPress={pressedDay =>
            setDay(pressedDay === day ? null : pressedDay)
          }
        />
        <SectionHeader
          title={day ? formatDayHeading(day) : t('leave.awayThisMonth')}
          actionTitle={t('leave.wholeMonth')}
          onAction={day && (() => setDay(null))}
        />
        <QueryView result={result} skeleton={<ListSkeleton rowCount={2} />}>
          {renderRequests}
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});
