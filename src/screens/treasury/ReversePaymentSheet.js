import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormSheet, showToast, TextField } from '../../components';
import {
  useAppForm,
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../hooks';
import { OpenTillSheet } from '../cash/OpenTillSheet';

export const ReversePaymentSheet = observer(function ReversePaymentSheet({
  payment,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { cash, profile, treasury } = useAppStore();
  const openTillSheet = useDisclosure();
  const { direction, cashSessionId } = payment;
  const session = useQuery(cash.session, cashSessionId, {
    isEnabled: cashSessionId !== null,
  });
  const textValues = {
    amount: formatMoney(payment.amount),
    name: payment.partyName,
  };

  const form = useAppForm({
    defaultValues: { reason: '', isCashRefunded: null },
    async onSubmit(body) {
      try {
        await treasury.reversePayment(payment.id, body);
        showToast(t(`treasury.directions.${direction}.reversed`));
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
        title={t(`treasury.directions.${direction}.reverseTitle`, textValues)}
        subtitle={t(`treasury.directions.${direction}.reverseMessage`)}
        submitTitle={t(`treasury.directions.${direction}.reverse`)}
        submitVariant="danger"
        onClose={onClose}
      >
        <TextField
          form={form}
          name="reason"
          label={t('common.reason')}
          placeholder={t('treasury.reasonExample')}
        />
        {session.data?.status === 'closed' && (
          <ChoiceField
            form={form}
            name="isCashRefunded"
            label={t('treasury.refundQuestion')}
            options={[
              {
                value: true,
                label: t(
                  `treasury.directions.${direction}.refundYes`,
                  textValues,
                ),
                description: t(
                  `treasury.directions.${direction}.refundYesHelp`,
                ),
              },
              {
                value: false,
                label: t('sales.refundNo'),
                description: t('sales.refundNoHelp'),
              },
            ]}
          />
        )}
      </FormSheet>
      {openTillSheet.isOpen && (
        <OpenTillSheet
          store={profile.stores.find(store => store.id === payment.storeId)}
          submitTitle={t('treasury.openTillAndReverse')}
          onOpened={form.submit}
          onClose={openTillSheet.close}
        />
      )}
    </>
  );
});
