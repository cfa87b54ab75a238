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
  ValueRow,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useAppStore, useFormatter } from '../../hooks';
import { getFirstName, joinDetails } from '../../utils/text';
import { SaleLineRow } from './SaleLineRow';

/** The customer's ticket. It is shared as an image, so it never shows costs. */
export const TicketCard = observer(function TicketCard({ ref, sale }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatPercent } = useFormatter();
  const { profile } = useAppStore();
  const { name, taxId, address } = profile.business;
  const headerLines = [
    joinDetails(address, taxId && `${t('common.taxId')} ${taxId}`),
    joinDetails(
      profile.getStoreName(sale.storeId),
      sale.ticketNumber
        ? t('sales.ticketNumber', { number: sale.ticketNumber })
        : t('sales.reference', sale),
    ),
    joinDetails(
      formatDateTime(sale.at),
      sale.source === 'scale' && (sale.terminalRef ?? t('sales.scale')),
      sale.memberName &&
        t('sales.servedBy', { name: getFirstName(sale.memberName) }),
    ),
  ];

  return (
    <Card ref={ref} collapsable={false}>
      <Column align="center" gap="xs" style={styles.header}>
        <AppText variant="heading" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {headerLines.filter(Boolean).join('\n')}
        </AppText>
        {sale.status === 'voided' && (
          <Badge title={t('sales.voided')} tone="danger" />
        )}
      </Column>
      <DashedDivider />
      <DividedList>
        {sale.lines.map((line, index) => (
          <SaleLineRow key={index} line={line} />
        ))}
        <ValueRow
          variant="total"
          label={t('common.total')}
          value={formatMoney(sale.total)}
        />
        <Column style={styles.notes}>
          {sale.taxes.map(({ rate, base, tax }) => (
            <ValueRow
              key={rate}
              variant="note"
              label={t('sales.includesTax', {
                rate: formatPercent(rate),
                base: formatMoney(base),
              })}
              value={formatMoney(tax)}
            />
          ))}
          <ValueRow
            variant="note"
            label={t('sales.method')}
            value={t(`sales.methods.${sale.method}`)}
          />
          {Boolean(sale.customerName) && (
            <ValueRow
              variant="note"
              label={t('sales.customer')}
              value={sale.customerName}
            />
          )}
        </Column>
      </DividedList>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  notes: { paddingTop: spacing.md },
});
