import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  DashedDivider,
  DividedList,
  ListRow,
  ValueRow,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useAppStore, useFormatter } from '../../hooks';
import { getSign, subtractMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

/** The statement as it is shared with the customer. `range` is `{ from, to }`, or empty. */
export const StatementCard = observer(function StatementCard({
  ref,
  customer,
  statement,
  range,
}) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatSignedMoney } = useFormatter();
  const { profile } = useAppStore();
  const { name, address, taxId } = profile.business;
  const firstDay =
    statement.isTruncated || !range.from ? statement.rows[0]?.date : range.from;
  const days = [firstDay, range.to ?? profile.getToday()].filter(Boolean);
  const { closingBalance } = statement;
  const isInCredit = getSign(closingBalance) < 0;
  const headerLines = [
    joinDetails(address, taxId),
    joinDetails(
      t('customers.statementFor', { name: customer.name }),
      customer.taxId,
    ),
    [...new Set(days)].map(formatDate).join(' – '),
  ];

  return (
    <Card ref={ref} collapsable={false} style={styles.card}>
      <Column gap="xs" style={styles.header}>
        <AppText variant="heading" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {headerLines.filter(Boolean).join('\n')}
        </AppText>
      </Column>
      <DashedDivider />
      <DividedList>
        <ValueRow
          label={t('customers.openingBalance')}
          value={formatMoney(statement.openingBalance)}
        />
        {statement.rows.length === 0 && (
          <AppText color="muted" align="center" style={styles.emptyMessage}>
            {t('customers.statementEmpty')}
          </AppText>
        )}
        {statement.rows.map(row => (
          <ListRow
            key={row.docId}
            title={
              row.kind === 'sale'
                ? t('sales.ticketNumber', { number: `#${row.ticketNumber}` })
                : joinDetails(
                    t('customers.paymentReceived'),
                    t(`treasury.methods.${row.method}`),
                  )
            }
            subtitle={formatDate(row.date)}
            value={formatSignedMoney(row.amount)}
            valueColor={row.kind === 'sale' ? 'text' : 'success'}
            valueCaption={t('customers.runningBalance', {
              amount: formatMoney(row.balance),
            })}
          />
        ))}
        <ValueRow
          variant="total"
          label={
            isInCredit ? t('customers.inCredit') : t('customers.closingBalance')
          }
          value={formatMoney(
            isInCredit ? subtractMoney(0, closingBalance) : closingBalance,
          )}
          valueColor={isInCredit ? 'success' : 'text'}
        />
      </DividedList>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  emptyMessage: { paddingVertical: spacing.lg },
  header: { paddingBottom: spacing.md },
});
