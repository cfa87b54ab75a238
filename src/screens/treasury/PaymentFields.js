import { useTranslation } from 'react-i18next';

import { Chip, DateField, PickerField, Row, TextField } from '../../components';
import { useFormatter } from '../../hooks';
import { getSign } from '../../utils/money';
import { AmountField } from '../parties/AmountField';
import { buildMethodOptions } from './paymentMethods';
import { TillField } from './TillField';

/** The amount, method, till, date and note. `outstanding` is what the payment can settle. */
export function PaymentFields({ form, direction, outstanding, openSessions }) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoney } = useFormatter();
  const { amount, method } = form.watch();
  const isOwed = getSign(outstanding ?? 0) > 0;
  const outstandingText = isOwed
    ? t('treasury.outstanding', { amount: formatMoney(outstanding) })
    : t('treasury.nothingOutstanding');

  return (
    <>
      <AmountField
        form={form}
        name="amount"
        label={t('common.amount')}
        hint={outstanding !== undefined && outstandingText}
        validate={value => getSign(value) > 0 || t('common.notPositive')}
        selectTextOnFocus
        onSubmitEditing={undefined}
      />
      {isOwed && (
        <Row>
          <Chip
            title={t('treasury.fullAmount')}
            isSelected={amount === formatDecimalInput(outstanding)}
            onPress={() =>
              form.setValue('amount', formatDecimalInput(outstanding), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </Row>
      )}
      <PickerField
        form={form}
        name="method"
        label={t('treasury.method')}
        options={buildMethodOptions(t)}
      />
      {method === 'cash' && (
        <TillField
          form={form}
          direction={direction}
          openSessions={openSessions}
        />
      )}
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField
        form={form}
        name="note"
        label={t('treasury.note')}
        isOptional
        onSubmitEditing={undefined}
      />
    </>
  );
}
