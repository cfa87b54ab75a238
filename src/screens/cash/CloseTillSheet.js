import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Column,
  DividedList,
  FormSheet,
  MoneyField,
  Notice,
  showToast,
  ValueRow,
} from '../../components';
import { useAppForm, useAppStore, useFormatter, useQuery } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { subtractMoney } from '../../utils/money';
import { describeDifference } from './describeDifference';

const MAX_NAMED_PLU_COUNT = 8;

/** Without `expected`, the count is blind. */
export const CloseTillSheet = observer(function CloseTillSheet({
  store,
  cashSessionId,
  expected,
  onClosed,
  onClose,
}) {
  const { t } = useTranslation();
  const { cash, queue } = useAppStore();
  const check = useQuery(cash.closingCheck, cashSessionId).data;
  const waitingCount = queue.waitingEntries.length;
  const form = useAppForm({
    defaultValues: { counted: '', scaleCardAmount: '' },
    async onSubmit({ counted, scaleCardAmount }) {
      const body = {
        counted: parseDecimal(counted),
        scaleCardAmount: parseDecimal(scaleCardAmount),
      };
      const session = await cash.closeSession(cashSessionId, body);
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
      {waitingCount > 0 && (
        <Notice message={t('cash.queueSentFirst', { count: waitingCount })} />
      )}
      {check?.unmatchedTicketCount > 0 && (
        <Notice
          message={t('cash.unmatchedTickets', {
            count: check.unmatchedTicketCount,
            plus: formatPlus(check.unmatchedPlus),
          })}
        />
      )}
      <MoneyField
        form={form}
        name="counted"
        label={t('cash.countedCash')}
        autoFocus
        onSubmitEditing={Keyboard.dismiss}
      />
      {check?.hasTicketsWithoutMethod && (
        <MoneyField
          form={form}
          name="scaleCardAmount"
          label={t('cash.corrections.scaleCard')}
          hint={t('cash.scaleCardHint')}
          onSubmitEditing={Keyboard.dismiss}
        />
      )}
      {expected !== undefined && (
        <CountComparison form={form} expected={expected} />
      )}
    </FormSheet>
  );
});

function formatPlus(plus) {
  return (
    plus.slice(0, MAX_NAMED_PLU_COUNT).join(', ') +
    (plus.length > MAX_NAMED_PLU_COUNT ? '…' : '')
  );
}

function CountComparison({ form, expected }) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  const [counted, scaleCardAmount] = useWatch({
    control: form.control,
    name: ['counted', 'scaleCardAmount'],
  }).map(parseDecimal);
  const expectedCash = subtractMoney(expected, scaleCardAmount ?? 0);
  const difference = counted && subtractMoney(counted, expectedCash);

  return (
    <Column>
      <DividedList>
        <ValueRow
          label={t('cash.expected')}
          value={formatMoney(expectedCash)}
        />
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
