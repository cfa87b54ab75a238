import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentTextIcon } from '../../assets/icons';
import {
  FigureRow,
  ListCard,
  ListRow,
  ListSkeleton,
  PagedList,
  SegmentedControl,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { combineResults } from '../../utils/combineResults';
import { MessageCard } from '../parties/MessageCard';
import { PartyCard } from '../parties/PartyCard';
import { PartyScreen } from '../parties/PartyScreen';
import { PaymentRow } from '../treasury/PaymentRow';
import { AccountSaleRow } from './AccountSaleRow';
import { describeAccount } from './describeAccount';

const ROW_RENDERERS = {
  sales: sale => <AccountSaleRow sale={sale} />,
  collections: payment => <PaymentRow payment={payment} />,
};

export const CustomerDetailScreen = observer(function CustomerDetailScreen({
  navigation,
  route,
}) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { customers, treasury } = useAppStore();
  const [tab, setTab] = useState('sales');
  const result = useQuery(customers.detail, customerId);
  const [query, params] = {
    sales: [customers.accountSales, { customerId }],
    collections: [treasury.payments, { partyId: customerId }],
  }[tab];
  const list = useQuery(query, params);

  const renderHeader = customer => (
    <>
      <CustomerCard customer={customer} />
      <ListCard>
        <ListRow
          icon={DocumentTextIcon}
          title={t('customers.statement')}
          subtitle={t('customers.statementHelp')}
          hasChevron
          onPress={() =>
            navigation.push(ROUTES.CUSTOMER_STATEMENT, { customerId })
          }
        />
      </ListCard>
      <SegmentedControl
        options={Object.keys(ROW_RENDERERS).map(value => ({
          value,
          label: t(`customers.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <PartyScreen
      title={t('customers.customer')}
      editTitle={t('customers.editCustomer')}
      direction="collection"
      result={result}
      onEdit={() => navigation.push(ROUTES.CUSTOMER_FORM, { customerId })}
    >
      {customer => (
        <PagedList
          result={combineResults(list, result)}
          header={renderHeader(customer)}
          skeleton={<ListSkeleton rowCount={3} />}
          renderRow={ROW_RENDERERS[tab]}
          emptyState={<MessageCard message={t(`customers.emptyTabs.${tab}`)} />}
        />
      )}
    </PartyScreen>
  );
});

function CustomerCard({ customer }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { limitText, amount, isInCredit, isOverLimit } = describeAccount(
    customer,
    { t, formatMoney },
  );
  const balanceFigure = isInCredit
    ? { label: t('customers.inCredit'), color: 'success' }
    : {
        label: t('customers.outstanding'),
        color: isOverLimit ? 'danger' : 'text',
      };

  return (
    <PartyCard party={customer} subtitle={limitText}>
      <FigureRow
        figures={[
          { ...balanceFigure, value: formatMoney(amount) },
          {
            label: t('customers.availableCredit'),
            value: formatMoney(customer.availableCredit),
            color: 'muted',
          },
        ]}
      />
    </PartyCard>
  );
}
