import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { PeopleIcon } from '../../assets/icons';
import {
  Badge,
  Button,
  CardList,
  CreateCard,
  EmptyState,
  IconTile,
  ListRow,
  QueryView,
  RefreshErrorNotice,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { joinDetails } from '../../utils/text';

// In the order of the list's sections.
const TONES_BY_GROUP = {
  clockedIn: 'success',
  active: 'blue',
  invited: 'warning',
  disabled: 'muted',
};

function getGroup({ status, openEntry }) {
  return status === 'active' && openEntry ? 'clockedIn' : status;
}

export const EmployeeListScreen = observer(function EmployeeListScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { employees, profile } = useAppStore();
  const result = useQuery(employees.members);
  const openForm = () => navigation.navigate(ROUTES.EMPLOYEE_FORM);

  if (!result.data) {
    return (
      <ScreenContainer title={t('employees.title')}>
        <ScrollContent>
          <QueryView result={result} />
        </ScrollContent>
      </ScreenContainer>
    );
  }

  const hasTeam = result.data.length > 1;
  return (
    <ScreenContainer title={t('employees.title')}>
      <CardList
        records={Object.keys(TONES_BY_GROUP).flatMap(group =>
          result.data.filter(member => getGroup(member) === group),
        )}
        getSectionTitle={member => t(`employees.groups.${getGroup(member)}`)}
        renderRow={member => (
          <EmployeeRow
            member={member}
            storeName={profile.getStoreName(member.openEntry?.storeId)}
            onPress={() =>
              navigation.navigate(ROUTES.EMPLOYEE_DETAIL, {
                memberId: member.id,
              })
            }
          />
        )}
        header={
          <>
            <RefreshErrorNotice result={result} />
            {hasTeam && (
              <CreateCard title={t('employees.invite')} onPress={openForm} />
            )}
          </>
        }
        footer={
          hasTeam ? null : (
            <EmptyState
              icon={PeopleIcon}
              title={t('employees.noEmployees')}
              message={t('employees.noEmployeesHelp')}
            >
              <Button
                title={t('employees.invite')}
                requiresConnection
                onPress={openForm}
              />
            </EmptyState>
          )
        }
        onRefresh={result.load}
      />
    </ScreenContainer>
  );
});

function EmployeeRow({ member, storeName, onPress }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatter();
  const { name, role, status, inviteCode, openEntry } = member;

  return (
    <ListRow
      leading={<IconTile name={name} tone={TONES_BY_GROUP[getGroup(member)]} />}
      title={name}
      subtitle={joinDetails(
        t(`common.roles.${role}`),
        storeName,
        status === 'invited' && !inviteCode && t('employees.codeExpired'),
      )}
      badge={
        openEntry && (
          <Badge
            title={formatRecentTime(openEntry.clockIn)}
            tone="success"
            hasDot
          />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}
