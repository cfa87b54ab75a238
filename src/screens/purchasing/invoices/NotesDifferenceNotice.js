import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormatter } from '../../../hooks';
import { getSign } from '../../../utils/money';

/** `difference` is the invoice's total minus that of its delivery notes, or null without notes. */
export function NotesDifferenceNotice({ difference }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const sign = getSign(difference ?? 0);

  if (sign === 0) {
    return null;
  }
  const amount = formatMoney(new Big(difference).abs().toFixed(2));
  return (
    <Notice
      message={
        sign > 0
          ? t('purchasing.aboveNotes', { amount })
          : t('purchasing.belowNotes', { amount })
      }
    />
  );
}
