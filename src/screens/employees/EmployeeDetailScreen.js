import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Edit2Icon } from '../../assets/icons';
import {
  IconButton,
  ListSkeleton,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SegmentedControl,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { InviteCard } from './InviteCard';
import { MemberCard } from './MemberCard';
import { MemberLeaveList, MemberTimeLog, MemberWeekList } from './MemberLists';
import { ResetCodeSheet } from './ResetCodeSheet';

const LISTS_BY_TAB = {
  timeLog: MemberTimeLog,
  weeks: MemberWeekList,
  leave: MemberLeaveList,
};

export const EmployeeDetailScreen = observer(function EmployeeDetailScreen({
  navigation,
  route,
}) {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { employees, timeEntries } = useAppStore();
  const result = useQuery(employees.member, memberId);
  const summary = useQuery(timeEntries.summary, memberId);
  const [tab, setTab] = useState('timeLog');
  const resetCodeSheet = useDisclosure();
  const member = result.data;
  const MemberList = LISTS_BY_TAB[tab];

  return (
    <ScreenContainer
      title={t(`common.roles.${member?.role ?? 'employee'}`)}
      actions={
        member && (
          <IconButton
            icon={Edit2Icon}
            label={t('employees.edit')}
            requiresConnection
            onPress={() =>
              navigation.navigate(ROUTES.EMPLOYEE_FORM, { memberId })
            }
          />
        )
      }
    >
      {member && member.status !== 'invited' ? (
        <MemberList
          memberId={memberId}
          header={
            <>
              <MemberCard
                member={member}
                summary={summary.data}
                onResetPassword={resetCodeSheet.open}
              />
              <SegmentedControl
                options={Object.keys(LISTS_BY_TAB).map(value => ({
                  value,
                  label: t(`employees.tabs.${value}`),
                }))}
                value={tab}
                onChange={setTab}
              />
            </>
          }
          onRefreshHeader={() => Promise.all([result.load(), summary.load()])}
        />
      ) : (
        <ScrollContent onRefresh={result.load}>
          <QueryView
            result={result}
            skeleton={<ListSkeleton headerHeight={170} />}
          >
            {() => (
              <>
                <MemberCard member={member} />
                <InviteCard member={member} />
              </>
            )}
          </QueryView>
        </ScrollContent>
      )}
      {resetCodeSheet.isOpen && (
        <ResetCodeSheet member={member} onClose={resetCodeSheet.close} />
      )}
    </ScreenContainer>
  );
});
