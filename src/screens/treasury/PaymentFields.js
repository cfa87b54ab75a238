import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  DateField,
  Notice,
  PickerField,
  Row,
  SelectField,
  TextField,
} from '../../components';
import { useAppStore, useFormatter } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { getSign, subtractMoney } from '../../utils/money';
import { AmountField } from '../parties/AmountField';
import { buildMethodOptions } from './paymentMethods';

export const NO_TILL = 'none';

/** The amount, method, till, date and note. `outstanding` is what the payment can settle. */
export const PaymentFields = observer(function PaymentFields({
  form,
  direction,
  outstanding,
  openSessions,
}) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoney } = useFormatter();
  const { profile } = useAppStore();
  const { amount, method, cashSessionId } = form.watch();
  const session = openSessions.find(({ id }) => id === cashSessionId);
  const exceedsTill =
    direction === 'supplierPayment' &&
    method === 'cash' &&
    session &&
    getSign(subtractMoney(session.expected, parseDecimal(amount) ?? 0)) < 0;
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
        <SelectField
          form={form}
          name="cashSessionId"
          label={t('treasury.till')}
          hint={openSessions.length === 0 && t('treasury.noOpenTill')}
          options={[
            ...openSessions.map(({ id, storeId, expected }) => ({
              value: id,
              label: profile.getStoreName(storeId),
              description: t('treasury.inTill', {
                amount: formatMoney(expected),
              }),
            })),
            {
              value: NO_TILL,
              label: t(`treasury.directions.${direction}.noTill`),
            },
          ]}
        />
      )}
      {exceedsTill && (
        <Notice
          message={t('treasury.exceedsTill', {
            amount: formatMoney(session.expected),
          })}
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
});
