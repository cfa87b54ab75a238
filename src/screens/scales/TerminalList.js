import { useTranslation } from 'react-i18next';

import { WeightMeterIcon } from '../../assets/icons';
import { ListCard, ListRow, SectionHeader } from '../../components';
import { useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';

export function TerminalList({ latestTickets }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatter();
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
              formatRecentTime(ticket.at),
              `PLU ${ticket.plu}`,
            )}
            value={formatMoney(ticket.total)}
          />
        ))}
      </ListCard>
    </>
  );
}
