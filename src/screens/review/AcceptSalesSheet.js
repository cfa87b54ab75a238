import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';
import { sumEntryTotals } from '../../models/review/rejectedSales';

/** Confirms `reviewItems`, which are rejected sales of one member. */
export function AcceptSalesSheet({ reviewItems, onAccepted, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { review } = useAppStore();

  async function acceptSales() {
    await review.acceptSales(reviewItems.map(({ id }) => id));
    showToast(t('review.salesAccepted'));
    onAccepted();
  }

  return (
    <ConfirmSheet
      title={t('review.acceptSalesTitle', { count: reviewItems.length })}
      message={t('review.acceptSalesMessage', {
        name: reviewItems[0].memberName,
        total: formatMoney(
          sumEntryTotals(reviewItems.map(({ entry }) => entry)),
        ),
      })}
      confirmTitle={t('review.acceptAll')}
      variant="primary"
      onConfirm={acceptSales}
      onClose={onClose}
    />
  );
}
