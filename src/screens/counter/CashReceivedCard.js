import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Chip,
  Column,
  FigureText,
  FormSheet,
  MoneyField,
  Row,
} from '../../components';
import { layout } from '../../constants/layout';
import { useAppForm, useDisclosure, useFormatter } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import {
  getSign,
  roundMoney,
  subtractMoney,
  suggestCashAmounts,
} from '../../utils/money';

/** `value` is the cash handed over, or null for the exact amount. */
export function CashReceivedCard({ total, value, onChange }) {
  const { t } = useTranslation();
  const { formatMoney, formatWholeMoney } = useFormatter();
  const amountSheet = useDisclosure();
  const suggestions = suggestCashAmounts(total);
  const isOtherAmount = value !== null && !suggestions.includes(value);
  const change = subtractMoney(value ?? total, total);
  const isShort = getSign(change) < 0;

  return (
    <Card gap="md">
      <AppText variant="bodyStrong">{t('counter.cashReceived')}</AppText>
      <Row gap="sm" style={layout.wrap}>
        <Chip
          title={t('counter.exact')}
          isStretched
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {suggestions.map(amount => (
          <Chip
            key={amount}
            title={formatWholeMoney(amount)}
            isStretched
            isSelected={value === amount}
            onPress={() => onChange(amount)}
          />
        ))}
        <Chip
          title={isOtherAmount ? formatMoney(value) : t('counter.otherAmount')}
          isStretched
          isSelected={isOtherAmount}
          onPress={amountSheet.open}
        />
      </Row>
      <Row accessible aria-live="polite">
        <AppText>
          {isShort ? t('counter.stillToPay') : t('counter.change')}
        </AppText>
        <Column flex={1}>
          <FigureText
            variant="figure"
            color={isShort ? 'danger' : 'success'}
            align="right"
          >
            {formatMoney(isShort ? subtractMoney(total, value) : change)}
          </FigureText>
        </Column>
      </Row>
      {amountSheet.isOpen && (
        <CashAmountSheet
          total={total}
          onChange={onChange}
          onClose={amountSheet.close}
        />
      )}
    </Card>
  );
}

function CashAmountSheet({ total, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const form = useAppForm({
    defaultValues: { amount: '' },
    onSubmit({ amount }) {
      onChange(roundMoney(parseDecimal(amount)));
      onClose();
    },
  });

  function validateAmount(amount) {
    return (
      getSign(subtractMoney(amount, total)) >= 0 ||
      t('counter.cashTooLow', { total: formatMoney(total) })
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('counter.cashReceived')}
      subtitle={`${t('counter.totalToPay')}: ${formatMoney(total)}`}
      submitTitle={t('common.done')}
      requiresConnection={false}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="amount"
        label={t('common.amount')}
        autoFocus
        validate={validateAmount}
      />
    </FormSheet>
  );
}
