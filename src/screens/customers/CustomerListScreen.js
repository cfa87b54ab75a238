import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Badge, FigureRow, IconTile, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter } from '../../hooks';
import { getSign } from '../../utils/money';
import { PartyDirectory } from '../parties/PartyDirectory';
import { describeAccount } from './describeAccount';
import { FirstCustomerPrompt } from './FirstCustomerPrompt';

export const CustomerListScreen = observer(function CustomerListScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { customers } = useAppStore();
  const openForm = () => navigation.navigate(ROUTES.CUSTOMER_FORM);

  return (
    <PartyDirectory
      title={t('customers.title')}
      query={customers.list}
      createTitle={t('customers.newCustomer')}
      onCreate={openForm}
      summaryQuery={customers.summary}
      renderSummary={summary => (
        <FigureRow
          figures={[
            {
              label: t('customers.outstanding'),
              value: formatMoney(summary.outstandingTotal),
            },
            {
              label: t('customers.debtors'),
              value: formatNumber(summary.debtorCount),
            },
          ]}
        />
      )}
      renderRow={customer => <CustomerRow customer={customer} />}
      emptyState={<FirstCustomerPrompt onCreate={openForm} />}
    />
  );
});

function CustomerRow({ customer }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { limitText, amount, isInCredit, isOverLimit } = describeAccount(
    customer,
    { t, formatMoney },
  );

  return (
    <ListRow
      leading={<IconTile name={customer.name} tone="indigo" />}
      title={customer.name}
      subtitle={limitText}
      value={formatMoney(amount)}
      valueColor={getSign(amount) > 0 ? 'text' : 'muted'}
      badge={
        isInCredit ? (
          <Badge title={t('customers.inCredit')} tone="success" />
        ) : (
          isOverLimit && (
            <Badge title={t('customers.overLimit')} tone="danger" />
          )
        )
      }
      onPress={() =>
        navigation.navigate(ROUTES.CUSTOMER_DETAIL, { customerId: customer.id })
      }
    />
  );
}
