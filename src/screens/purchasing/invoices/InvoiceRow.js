import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DocumentTextIcon } from '../../../assets/icons';
import { Badge, ListRow } from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useDayText, useFormatter } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { describeInvoiceStatus } from '../documents/documentStatuses';

export function InvoiceRow({ invoice, showsSupplier = false }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatDay = useDayText();
  const navigation = useNavigation();
  const status = describeInvoiceStatus(invoice, t);
  const isCancelled = invoice.status === 'cancelled';
  const progress = t(`purchasing.invoiceProgress.${invoice.status}`, {
    date: formatDay(
      isCancelled ? invoice.date : (invoice.paidDate ?? invoice.dueDate),
    ),
    outstanding: formatMoney(invoice.outstanding),
  });

  return (
    <ListRow
      icon={DocumentTextIcon}
      tone={status.tone}
      title={showsSupplier ? invoice.supplierName : invoice.number}
      subtitle={joinDetails(showsSupplier && invoice.number, progress)}
      value={formatMoney(invoice.total)}
      isValueStruck={isCancelled}
      badge={<Badge {...status} />}
      onPress={() => navigation.push(ROUTES.INVOICE, { invoiceId: invoice.id })}
    />
  );
}
