import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Profile2UserIcon } from '../../assets/icons';
import {
  BottomSheet,
  CreateCard,
  EmptyState,
  SearchableOptions,
} from '../../components';
import { useAppStore } from '../../hooks';
import { CustomerCreditRow } from './CustomerCreditRow';

/** Chooses among the catalogue's customers, so it works offline. */
export const CustomerSheet = observer(function CustomerSheet({
  onSelect,
  onCreate,
  onClose,
}) {
  const { t } = useTranslation();
  const { catalog, profile } = useAppStore();
  const customers = catalog.data?.customers ?? [];

  function selectCustomer(customerId) {
    onClose();
    onSelect(customerId);
  }

  function openCustomerForm() {
    onClose();
    onCreate();
  }

  return (
    <BottomSheet
      title={t('counter.chooseCustomer')}
      isTall={customers.length > 0}
      footer={
        profile.isOwner && (
          <CreateCard
            title={t('counter.newCustomer')}
            onPress={openCustomerForm}
          />
        )
      }
      onClose={onClose}
    >
      {customers.length > 0 ? (
        <SearchableOptions
          options={customers.map(customer => ({
            value: customer.id,
            label: customer.name,
            customer,
          }))}
          renderOption={({ customer }) => (
            <CustomerCreditRow
              customer={customer}
              onPress={() => selectCustomer(customer.id)}
            />
          )}
        />
      ) : (
        <EmptyState
          icon={Profile2UserIcon}
          title={t('counter.noCustomers')}
          message={
            profile.isOwner
              ? t('customers.noCustomersHelp')
              : t('counter.noCustomersHelp')
          }
        />
      )}
    </BottomSheet>
  );
});
