import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';

export const CustomerCreditRow = observer(function CustomerCreditRow({
  customer,
  ...rowProps
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { checkout } = useAppStore();
  return (
    <ListRow
      leading={<IconTile name={customer.name} tone="success" />}
      title={customer.name}
      subtitle={t('counter.availableCredit', {
        amount: formatMoney(checkout.getAvailableCredit(customer)),
      })}
      badge={
        checkout.exceedsCredit(customer) && (
          <Badge title={t('counter.overLimitBadge')} tone="danger" />
        )
      }
      {...rowProps}
    />
  );
});
