import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ChoiceField,
  FormSheet,
  showToast,
  TextField,
} from '../../components';
import {
  useAppForm,
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../hooks';
import { OpenTillSheet } from '../cash/OpenTillSheet';

export const VoidSaleSheet = observer(function VoidSaleSheet({
  sale,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { cash, profile, sales } = useAppStore();
  const openTillSheet = useDisclosure();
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

  const form = useAppForm({
    defaultValues: { reason: '', isCashRefunded: null },
    async onSubmit(body) {
      try {
        await sales.voidSale(sale.id, body);
        showToast(t('sales.saleVoided', values));
        onClose();
      } catch (error) {
        if (error.code !== 'cash_session_required') {
          throw error;
        }
        openTillSheet.open();
      }
    },
  });

  return (
    <>
      <FormSheet
        form={form}
        title={t('sales.voidTitle', values)}
        subtitle={t('sales.voidMessage', values)}
        submitTitle={t('sales.voidSale')}
        submitVariant="danger"
        onClose={onClose}
      >
        {isEffectKnown && (
          <AppText>{t(`sales.voidEffects.${sale.method}`, values)}</AppText>
        )}
        <TextField
          form={form}
          name="reason"
          label={t('common.reason')}
          placeholder={t('sales.voidReasonExample')}
        />
        {asksAboutRefund && (
          <ChoiceField
            form={form}
            name="isCashRefunded"
            label={
              hasSession
                ? t('sales.refundQuestion')
                : t('sales.refundQuestionWithoutTill')
            }
            options={[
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
            ]}
          />
        )}
      </FormSheet>
      {openTillSheet.isOpen && (
        <OpenTillSheet
          store={profile.stores.find(store => store.id === sale.storeId)}
          submitTitle={t('sales.openTillAndRefund')}
          onOpened={form.submit}
          onClose={openTillSheet.close}
        />
      )}
    </>
  );
});
