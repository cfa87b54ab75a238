import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ClockIcon } from '../../assets/icons';
import {
  Button,
  EmptyState,
  PagedList,
  ScreenContainer,
} from '../../components';
import { useAppStore, useQuery } from '../../hooks';
import { CashSessionRow } from './CashSessionRow';

export const CashHistoryScreen = observer(function CashHistoryScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { cash, profile } = useAppStore();
  const result = useQuery(cash.sessions, {
    storeId: profile.currentStore.id,
    status: 'closed',
  });

  return (
    <ScreenContainer
      title={t('cash.pastSessions')}
      subtitle={profile.currentStore.name}
    >
      <PagedList
        result={result}
        renderRow={session => <CashSessionRow session={session} />}
        emptyState={
          <EmptyState
            icon={ClockIcon}
            title={t('cash.noPastSessions')}
            message={t('cash.noPastSessionsHelp')}
          >
            <Button
              title={t('cash.backToTill')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </ScreenContainer>
  );
});
