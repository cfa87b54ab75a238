import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Badge,
  Card,
  Column,
  DashedDivider,
  DividedList,
  FigureRow,
  Row,
  ValueRow,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { useAppStore, useFormatter } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { describeInvoiceStatus } from '../documents/documentStatuses';
import { PurchaseLineRow } from '../documents/PurchaseLineRow';
import { PurchaseTotalRows } from '../documents/PurchaseTotalRows';

/** The invoice as it is shared. */
export const InvoiceCard = observer(function InvoiceCard({
  ref,
  invoice,
  showsLines,
}) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { profile } = useAppStore();

  return (
    <Card ref={ref} collapsable={false} gap="md">
      <Row align="flex-start">
        <Column flex={1}>
          <AppText variant="heading">{invoice.supplierName}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(invoice.number, invoice.supplierTaxId)}
          </AppText>
        </Column>
        <Badge {...describeInvoiceStatus(invoice, t)} />
      </Row>
      {invoice.status !== 'cancelled' && (
        <FigureRow
          figures={[
            {
              label: t('purchasing.leftToPay'),
              value: formatMoney(invoice.outstanding),
              color: invoice.overdueDays > 0 ? 'danger' : 'text',
            },
            {
              label: t('purchasing.paidSoFar'),
              value: formatMoney(invoice.paid),
              color: 'muted',
            },
          ]}
        />
      )}
      <Column>
        <ValueRow
          variant="note"
          label={t('purchasing.billedTo')}
          value={profile.business.name}
        />
        <ValueRow
          variant="note"
          label={t('common.date')}
          value={formatDate(invoice.date)}
        />
        <ValueRow
          variant="note"
          label={t('purchasing.dueDate')}
          value={formatDate(invoice.dueDate)}
        />
      </Column>
      <Column style={styles.lines}>
        <DashedDivider />
        <DividedList>
          {showsLines &&
            invoice.lines.map((line, index) => (
              <PurchaseLineRow key={index} line={line} />
            ))}
          <PurchaseTotalRows taxes={invoice.taxes} total={invoice.total} />
        </DividedList>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  // The total row brings its own bottom padding.
  lines: { marginBottom: -spacing.md },
});
