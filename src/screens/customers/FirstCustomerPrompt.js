import { useTranslation } from 'react-i18next';

import { Profile2UserIcon } from '../../assets/icons';
import { Button, EmptyState } from '../../components';

export function FirstCustomerPrompt({ onCreate }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={Profile2UserIcon}
      title={t('customers.noCustomers')}
      message={t('customers.noCustomersHelp')}
    >
      <Button
        title={t('customers.addCustomer')}
        requiresConnection
        onPress={onCreate}
      />
    </EmptyState>
  );
}
