import { useTranslation } from 'react-i18next';

import { FormSheet, MoneyField, showToast, TextField } from '../../components';
import { useAppForm, useAppStore } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { getSign } from '../../utils/money';
import { ExceedsTillNotice } from './ExceedsTillNotice';

/** `direction` is `in` or `out`. The amount is typed without a sign. */
export function CashMovementSheet({ session, direction, onClose }) {
  const { t } = useTranslation();
  const { cash } = useAppStore();
  const form = useAppForm({
    defaultValues: { amount: '', reason: '' },
    async onSubmit({ amount, reason }, { clientId }) {
      const sign = direction === 'out' ? '-' : '';
      await cash.createMovement(session.id, {
        clientId,
        amount: sign + parseDecimal(amount),
        reason,
      });
      showToast(t(`cash.movementSaved.${direction}`));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`cash.movementSheetTitles.${direction}`)}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="amount"
        label={t('common.amount')}
        autoFocus
        nextName="reason"
        validate={amount => getSign(amount) > 0 || t('common.notPositive')}
      />
      {direction === 'out' && (
        <ExceedsTillNotice
          session={session}
          amountText={form.watch('amount')}
        />
      )}
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t(`cash.reasonExamples.${direction}`)}
      />
    </FormSheet>
  );
}
