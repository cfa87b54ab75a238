import { useTranslation } from 'react-i18next';

import { AppText, ChoiceField, FormSheet, showToast } from '../../components';
import { useAppForm, useAppStore } from '../../hooks';

const PAYMENT_POINTS = ['scale', 'counter'];

/** Asks an owner where customers pay. After saving it calls `onClose`, then `onChosen(store)`. */
export function PaymentPointSheet({ store, onChosen, onClose }) {
  const { t } = useTranslation();
  const { scales } = useAppStore();
  const form = useAppForm({
    defaultValues: { paymentPoint: store.paymentPoint ?? null },
    async onSubmit({ paymentPoint }) {
      const savedStore = await scales.choosePaymentPoint({
        storeId: store.id,
        paymentPoint,
      });
      showToast(t('common.saved'));
      onClose();
      onChosen?.(savedStore);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('scales.paymentPointQuestion')}
      subtitle={store.name}
      onClose={onClose}
    >
      <AppText color="muted">{t('scales.paymentPointHelp')}</AppText>
      <ChoiceField
        form={form}
        name="paymentPoint"
        options={PAYMENT_POINTS.map(value => ({
          value,
          label: t(`scales.paymentPoints.${value}`),
          description: t(`scales.paymentPointEffects.${value}`),
        }))}
      />
    </FormSheet>
  );
}
