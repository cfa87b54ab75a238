import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';

export const CreditOverrideSheet = observer(function CreditOverrideSheet({
  customer,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { cart, checkout } = useAppStore();
  return (
    <ConfirmSheet
      title={t('counter.overrideTitle', customer)}
      message={t('counter.overrideMessage', {
        total: formatMoney(cart.total),
        credit: formatMoney(checkout.getAvailableCredit(customer)),
      })}
      confirmTitle={t('counter.override')}
      variant="primary"
      requiresConnection={false}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
});
