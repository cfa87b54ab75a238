import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Sun1Icon } from '../../assets/icons';
import {
  Button,
  CreateCard,
  EmptyState,
  ScreenContainer,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useQuery } from '../../hooks';
import { LeaveList } from './LeaveList';

export const MyLeaveScreen = observer(function MyLeaveScreen({ navigation }) {
  const { t } = useTranslation();
  const { leave, profile } = useAppStore();
  const memberId = profile.member.id;
  const result = useQuery(leave.list, { memberId });
  const openForm = () => navigation.navigate(ROUTES.LEAVE_FORM, { memberId });

  return (
    <ScreenContainer title={t('leave.title')}>
      <LeaveList
        result={result}
        header={
          result.data?.results.length > 0 && (
            <CreateCard title={t('leave.request')} onPress={openForm} />
          )
        }
        emptyState={
          <EmptyState
            icon={Sun1Icon}
            title={t('leave.noLeave')}
            message={t('leave.noLeaveHelp')}
          >
            <Button
              title={t('leave.request')}
              requiresConnection
              onPress={openForm}
            />
          </EmptyState>
        }
      />
    </ScreenContainer>
  );
});
