import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useDayText, useFormatter } from '../../hooks';
import { sumMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { summarizeLines } from '../sales/SaleRow';
import { PAYMENT_METHODS } from './paymentMethods';

/**
 * With `docId`, the row's value is the part of the payment that went to that document. With
 * `showsParty` the row has no date, which its list shows as a heading.
 */
export function PaymentRow({
  payment,
  docId,
  showsParty = false,
  ...rowProps
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatDay = useDayText();
  const navigation = useNavigation();
  const { icon, tone } = PAYMENT_METHODS[payment.method];
  const isReversed = payment.status === 'reversed';
  const methodName = t(`treasury.methods.${payment.method}`);
  const amount = docId
    ? sumMoney(
        payment.allocations
          .filter(entry => entry.docId === docId)
          .map(entry => entry.amount),
      )
    : payment.amount;
  const detail = docId
    ? amount !== payment.amount &&
      t('treasury.partOf', { amount: formatMoney(payment.amount) })
    : summarizeLines(
        payment.allocations.map(({ number }) => ({ name: number })),
      );

  return (
    <ListRow
      icon={icon}
      tone={isReversed ? 'muted' : tone}
      title={showsParty ? payment.partyName : methodName}
      subtitle={
        showsParty ? methodName : joinDetails(formatDay(payment.date), detail)
      }
      value={formatMoney(amount)}
      isValueStruck={isReversed}
      badge={
        isReversed && <Badge title={t('treasury.reversed')} tone="danger" />
      }
      onPress={() =>
        navigation.push(ROUTES.TREASURY_PAYMENT, { paymentId: payment.id })
      }
      {...rowProps}
    />
  );
}
