import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Receipt21Icon } from '../../assets/icons';
import { Badge, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDayText, useFormatter } from '../../hooks';
import { getLocalDay } from '../../utils/dates';
import { getSign, subtractMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

const STATUS_TONES = {
  unpaid: 'blue',
  partial: 'warning',
  paid: 'success',
  voided: 'muted',
};

function getPaymentStatus({ status, total, paid }) {
  if (status === 'voided') {
    return 'voided';
  }
  if (paid === total) {
    return 'paid';
  }
  return getSign(paid) > 0 ? 'partial' : 'unpaid';
}

export function AccountSaleRow({ sale }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatDay = useDayText();
  const { timeZone } = useAppStore().profile.business;
  const navigation = useNavigation();
  const status = getPaymentStatus(sale);

  return (
    <ListRow
      icon={Receipt21Icon}
      tone={STATUS_TONES[status]}
      title={t('sales.ticketNumber', { number: `#${sale.ticketNumber}` })}
      subtitle={joinDetails(
        formatDay(getLocalDay(sale.at, timeZone)),
        status === 'partial' &&
          t('treasury.amountLeft', {
            amount: formatMoney(subtractMoney(sale.total, sale.paid)),
          }),
      )}
      value={formatMoney(sale.total)}
      isValueStruck={status === 'voided'}
      badge={
        <Badge
          title={t(`customers.saleStatuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      }
      onPress={() => navigation.push(ROUTES.SALE_DETAIL, { saleId: sale.id })}
    />
  );
}
