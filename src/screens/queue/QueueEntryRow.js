import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClockIcon } from '../../assets/icons';
import { AppText, Badge, ListRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { SALE_METHODS } from '../sales/saleMethods';
import { summarizeLines } from '../sales/SaleRow';

export function QueueEntryRow({ entry, onOpenTicket }) {
  const { type, deviceTime, ticket, rejection } = entry;
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatter();
  const details = joinDetails(
    formatRecentTime(deviceTime),
    ticket && t('sales.reference', ticket),
  );

  return (
    <>
      <ListRow
        icon={ticket ? SALE_METHODS[ticket.method].icon : ClockIcon}
        tone={rejection ? 'danger' : 'warning'}
        title={
          ticket ? summarizeLines(ticket.lines) : t(`offline.types.${type}`)
        }
        subtitle={details}
        value={ticket && formatMoney(ticket.total)}
        badge={
          rejection ? (
            <Badge title={t('offline.rejected')} tone="danger" />
          ) : (
            <Badge title={t('offline.waiting')} tone="warning" />
          )
        }
        onPress={ticket && (() => onOpenTicket(entry))}
      />
      {rejection && (
        <AppText variant="caption" color="muted" style={styles.reason}>
          {rejection.message}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
