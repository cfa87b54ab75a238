import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useFormatter } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { getSign, subtractMoney } from '../../utils/money';

/** Renders a warning if `amountText`, a typed payout, is greater than `session.expected`. */
export function ExceedsTillNotice({ session, amountText }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const amount = parseDecimal(amountText);
  const exceedsTill =
    amount !== null && getSign(subtractMoney(session.expected, amount)) < 0;

  return (
    exceedsTill && (
      <Notice
        message={t('cash.exceedsTill', {
          amount: formatMoney(session.expected),
        })}
      />
    )
  );
}
