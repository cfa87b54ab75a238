import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ClockIcon, Wallet3Icon } from '../../assets/icons';
import {
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListSkeleton,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDisclosure, useQuery, useToday } from '../../hooks';
import { CashSessionRow } from './CashSessionRow';
import { CloseTillSheet } from './CloseTillSheet';
import { OpenSessionView } from './OpenSessionView';
import { OpenTillSheet } from './OpenTillSheet';
import { UncoveredSalesNotice } from './UncoveredSalesNotice';

export const CashScreen = observer(function CashScreen({ navigation }) {
  const { t } = useTranslation();
  const { cash, profile } = useAppStore();
  const today = useToday();
  const store = profile.currentStore;
  const result = useQuery(cash.latestSession, store.id);
  const session = result.data;
  const isOpen = session?.status === 'open';
  const openTillSheet = useDisclosure();
  const closeTillSheet = useDisclosure();
  const openHistory = () => navigation.navigate(ROUTES.CASH_HISTORY);

  return (
    <ScreenContainer
      title={t('cash.title')}
      actions={
        <IconButton
          icon={ClockIcon}
          label={t('cash.pastSessions')}
          onPress={openHistory}
        />
      }
      footer={
        session !== undefined && (
          <Button
            title={isOpen ? t('cash.countAndClose') : t('cash.openTill')}
            requiresConnection
            onPress={
              isOpen
                ? () => closeTillSheet.openWith(session.id)
                : openTillSheet.open
            }
          />
        )
      }
    >
      <ScrollContent onRefresh={result.load}>
        <UncoveredSalesNotice storeId={store.id} day={today} />
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={130} rowCount={4} />}
        >
          {() =>
            isOpen ? (
              <OpenSessionView session={session} storeName={store.name} />
            ) : (
              <>
                <EmptyState
                  icon={Wallet3Icon}
                  title={t('cash.tillClosed')}
                  message={t('cash.tillClosedHelp', { store: store.name })}
                />
                {session && (
                  <>
                    <SectionHeader
                      title={t('cash.lastClosing')}
                      actionTitle={t('common.seeAll')}
                      onAction={openHistory}
                    />
                    <ListCard>
                      <CashSessionRow session={session} />
                    </ListCard>
                  </>
                )}
              </>
            )
          }
        </QueryView>
      </ScrollContent>

      {openTillSheet.isOpen && (
        <OpenTillSheet store={store} onClose={openTillSheet.close} />
      )}
      {closeTillSheet.isOpen && (
        <CloseTillSheet
          store={store}
          cashSessionId={closeTillSheet.value}
          expected={session.expected}
          onClosed={({ id }) =>
            navigation.navigate(ROUTES.CASH_SESSION, { cashSessionId: id })
          }
          onClose={closeTillSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
