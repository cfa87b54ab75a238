import { useTranslation } from 'react-i18next';

import { WeightMeterIcon } from '../../assets/icons';
import { Badge, ListCard, ListRow, SectionHeader } from '../../components';
import { useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { useTicketTimeText } from './useTicketTimeText';

export function TerminalList({ latestTickets }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatTicketTime = useTicketTimeText();
  return (
    <>
      <SectionHeader title={t('scales.lastTickets')} />
      <ListCard>
        {latestTickets.length === 0 && (
          <ListRow
            icon={WeightMeterIcon}
            tone="muted"
            title={t('scales.noTickets')}
            subtitle={t('scales.noTicketsHelp')}
          />
        )}
        {latestTickets.map(ticket => (
          <ListRow
            key={ticket.id}
            icon={WeightMeterIcon}
            title={ticket.terminalRef || t('scales.unnamedScale')}
            subtitle={joinDetails(
              formatTicketTime(ticket),
              `PLU ${ticket.plu}`,
            )}
            value={formatMoney(ticket.total)}
            badge={
              ticket.hasFutureDate && (
                <Badge tone="warning" title={t('scales.wrongClock')} />
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
