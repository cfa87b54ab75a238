import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { ReversalSheet } from '../cash/ReversalSheet';

export const ReversePaymentSheet = observer(function ReversePaymentSheet({
  payment,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { cash, treasury } = useAppStore();
  const { direction, cashSessionId } = payment;
  const session = useQuery(cash.session, cashSessionId, {
    isEnabled: cashSessionId !== null,
  });
  const values = {
    amount: formatMoney(payment.amount),
    name: payment.partyName,
  };
  const refundChoice = {
    label: t('treasury.refundQuestion'),
    options: [
      {
        value: true,
        label: t(`treasury.directions.${direction}.refundYes`, values),
        description: t(`treasury.directions.${direction}.refundYesHelp`),
      },
      {
        value: false,
        label: t('sales.refundNo'),
        description: t('sales.refundNoHelp'),
      },
    ],
  };

  return (
    <ReversalSheet
      storeId={payment.storeId}
      title={t(`treasury.directions.${direction}.reverseTitle`, values)}
      subtitle={t(`treasury.directions.${direction}.reverseMessage`)}
      reasonExample={t('treasury.reasonExample')}
      refundChoice={session.data?.status === 'closed' ? refundChoice : null}
      submitTitle={t(`treasury.directions.${direction}.reverse`)}
      openTillTitle={t('treasury.openTillAndReverse')}
      successMessage={t(`treasury.directions.${direction}.reversed`)}
      onConfirm={body => treasury.reversePayment(payment.id, body)}
      onClose={onClose}
    />
  );
});
