import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { TickCircleIcon } from '../../assets/icons';
import {
  Button,
  CardList,
  EmptyState,
  Notice,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAction, useAppStore, useDisclosure } from '../../hooks';
import { ColleagueQueueCard } from './ColleagueQueueCard';
import { QueuedTicketSheet } from './QueuedTicketSheet';
import { QueueEntryRow } from './QueueEntryRow';

export const QueueScreen = observer(function QueueScreen({ navigation }) {
  const { t } = useTranslation();
  const { queue, sync } = useAppStore();
  const { colleagueQueues, rejectedEntries, waitingEntries } = queue;
  const sending = useAction(sync.flush);
  const ticketSheet = useDisclosure();

  const footer = waitingEntries.length > 0 && (
    <>
      {sync.error?.isUnreachable === false && (
        <Notice message={t('offline.sendFailed')} />
      )}
      <Button
        title={t('offline.sendNow')}
        isBusy={sending.isRunning}
        onPress={sending.run}
      />
    </>
  );

  return (
    <ScreenContainer title={t('offline.title')} footer={footer}>
      {queue.ownEntries.length + colleagueQueues.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon={TickCircleIcon}
            tone="success"
            title={t('offline.allSent')}
            message={t('offline.allSentHelp')}
          >
            <Button
              title={t('common.done')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <CardList
          records={[...rejectedEntries, ...waitingEntries]}
          getKey={entry => entry.clientId}
          getSectionTitle={entry =>
            entry.rejection
              ? t('offline.rejectedSection')
              : t('offline.waitingSection')
          }
          header={
            colleagueQueues.length > 0 &&
            colleagueQueues.map(colleagueQueue => (
              <ColleagueQueueCard
                key={colleagueQueue.author.id}
                colleagueQueue={colleagueQueue}
              />
            ))
          }
          renderRow={entry => (
            <QueueEntryRow entry={entry} onOpenTicket={ticketSheet.openWith} />
          )}
        />
      )}
      {ticketSheet.isOpen && (
        <QueuedTicketSheet
          entry={ticketSheet.value}
          onClose={ticketSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
