import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Column,
  DividedList,
  FormSheet,
  MoneyField,
  showToast,
  ValueRow,
} from '../../components';
import { useAppForm, useAppStore, useFormatter } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { subtractMoney } from '../../utils/money';
import { describeDifference } from './describeDifference';

/** Without `expected`, the count is blind. */
export function CloseTillSheet({
  store,
  cashSessionId,
  expected,
  onClosed,
  onClose,
}) {
  const { t } = useTranslation();
  const { cash } = useAppStore();
  const form = useAppForm({
    defaultValues: { counted: '' },
    async onSubmit({ counted }) {
      const session = await cash.closeSession(cashSessionId, {
        counted: parseDecimal(counted),
      });
      showToast(t('cash.closingSaved'));
      onClose();
      onClosed?.(session);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('cash.countAndClose')}
      subtitle={t('cash.closingWarning', { store: store.name })}
      submitTitle={t('cash.closeTill')}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="counted"
        label={t('cash.countedCash')}
        autoFocus
        onSubmitEditing={Keyboard.dismiss}
      />
      {expected !== undefined && (
        <CountComparison form={form} expected={expected} />
      )}
    </FormSheet>
  );
}

function CountComparison({ form, expected }) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  const counted = parseDecimal(
    useWatch({ control: form.control, name: 'counted' }),
  );
  const difference = counted && subtractMoney(counted, expected);

  return (
    <Column>
      <DividedList>
        <ValueRow label={t('cash.expected')} value={formatMoney(expected)} />
        <ValueRow
          label={t('cash.difference')}
          value={difference ? formatSignedMoney(difference) : '—'}
          valueColor={
            difference ? describeDifference(difference).tone : 'muted'
          }
        />
      </DividedList>
    </Column>
  );
}
