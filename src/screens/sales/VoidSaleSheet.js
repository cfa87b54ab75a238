import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { ReversalSheet } from '../cash/ReversalSheet';

export const VoidSaleSheet = observer(function VoidSaleSheet({
  sale,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { cash, sales } = useAppStore();
  const isCashSale = sale.method === 'cash';
  const hasSession = sale.cashSessionId !== null;
  const session = useQuery(cash.session, sale.cashSessionId, {
    isEnabled: isCashSale && hasSession,
  });
  const asksAboutRefund =
    isCashSale && (!hasSession || session.data?.status === 'closed');
  const isEffectKnown = !isCashSale || session.data?.status === 'open';
  const values = {
    number: sale.ticketNumber,
    total: formatMoney(sale.total),
    name: sale.customerName,
  };
  const refundChoice = {
    label: hasSession
      ? t('sales.refundQuestion')
      : t('sales.refundQuestionWithoutTill'),
    options: [
      {
        value: true,
        label: t('sales.refundYes', values),
        description: t('sales.refundYesHelp'),
      },
      {
        value: false,
        label: t('sales.refundNo'),
        description: hasSession
          ? t('sales.refundNoHelp')
          : t('sales.refundNoHelpWithoutTill'),
      },
    ],
  };

  return (
    <ReversalSheet
      storeId={sale.storeId}
      title={t('sales.voidTitle', values)}
      subtitle={t('sales.voidMessage', values)}
      message={
        isEffectKnown ? t(`sales.voidEffects.${sale.method}`, values) : null
      }
      reasonExample={t('sales.voidReasonExample')}
      refundChoice={asksAboutRefund ? refundChoice : null}
      submitTitle={t('sales.voidSale')}
      openTillTitle={t('sales.openTillAndRefund')}
      successMessage={t('sales.saleVoided', values)}
      onConfirm={body => sales.voidSale(sale.id, body)}
      onClose={onClose}
    />
  );
});
