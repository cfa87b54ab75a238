import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeader } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDisclosure } from '../../hooks';
import { QueuedTicketSheet } from './QueuedTicketSheet';
import { QueueEntryRow } from './QueueEntryRow';

const MAX_ROW_COUNT = 3;

/** The latest sales that are only on this phone, narrowed to the references that match `search`. */
export const QueuedSalesSection = observer(function QueuedSalesSection({
  search,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticketSheet = useDisclosure();
  const entries = useAppStore().queue.searchSales(search);

  return (
    <>
      {entries.length > 0 && (
        <>
          <SectionHeader
            title={t('offline.onThisPhone')}
            actionTitle={t('common.seeAll')}
            onAction={() => navigation.navigate(ROUTES.QUEUE)}
          />
          <ListCard>
            {entries
              .slice(-MAX_ROW_COUNT)
              .reverse()
              .map(entry => (
                <QueueEntryRow
                  key={entry.clientId}
                  entry={entry}
                  onOpenTicket={ticketSheet.openWith}
                />
              ))}
          </ListCard>
        </>
      )}
      {ticketSheet.isOpen && (
        <QueuedTicketSheet
          entry={ticketSheet.value}
          onClose={ticketSheet.close}
        />
      )}
    </>
  );
});
