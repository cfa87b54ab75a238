import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarIcon, CalendarTickIcon } from '../../assets/icons';
import {
  Button,
  CreateCard,
  EmptyState,
  ScreenContainer,
  SegmentedControl,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useQuery } from '../../hooks';
import { LeaveList } from './LeaveList';

const FILTERS = ['pending', 'approved', 'all'];

export const LeaveRequestsScreen = observer(function LeaveRequestsScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { leave } = useAppStore();
  const [filter, setFilter] = useState('pending');
  const result = useQuery(
    leave.list,
    filter === 'all' ? {} : { status: filter },
  );

  return (
    <ScreenContainer
      title={t('leave.requests')}
      toolbar={
        <SegmentedControl
          options={FILTERS.map(value => ({
            value,
            label: t(`leave.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        <Button
          title={t('leave.teamCalendar')}
          icon={CalendarIcon}
          onPress={() => navigation.navigate(ROUTES.TEAM_CALENDAR)}
        />
      }
    >
      <LeaveList
        result={result}
        showsMember
        header={
          <CreateCard
            title={t('leave.recordAbsence')}
            onPress={() => navigation.navigate(ROUTES.LEAVE_FORM)}
          />
        }
        emptyState={
          <EmptyState
            icon={CalendarTickIcon}
            title={t(`leave.emptyTitles.${filter}`)}
            message={t('leave.noTeamLeaveHelp')}
          />
        }
      />
    </ScreenContainer>
  );
});
