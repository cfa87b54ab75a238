import { useTranslation } from 'react-i18next';

import { ExpandableListCard, SectionHeader } from '../../../components';
import {
  useAction,
  useDevice,
  useFormatter,
  usePriceText,
} from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { PurchaseLineRow } from '../documents/PurchaseLineRow';

/** The lines of an invoice that is too long for one image. They are shared as text. */
export function InvoiceLinesSection({ invoice }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { formatLineCalculation } = usePriceText();
  const device = useDevice();
  const sharing = useAction(() =>
    device.shareText(
      [
        joinDetails(
          invoice.supplierName,
          invoice.number,
          formatDate(invoice.date),
        ),
        ...invoice.lines.map(line =>
          joinDetails(
            line.name,
            formatLineCalculation({ ...line, price: line.unitCost }),
            formatMoney(line.lineTotal),
          ),
        ),
        joinDetails(t('purchasing.subtotal'), formatMoney(invoice.subtotal)),
        joinDetails(t('common.total'), formatMoney(invoice.total)),
      ].join('\n'),
    ),
  );

  return (
    <>
      <SectionHeader
        title={t('purchasing.lineCount', { count: invoice.lines.length })}
        actionTitle={t('purchasing.shareLines')}
        onAction={sharing.run}
      />
      <ExpandableListCard
        rows={invoice.lines}
        renderRow={(line, index) => <PurchaseLineRow key={index} line={line} />}
      />
    </>
  );
}
