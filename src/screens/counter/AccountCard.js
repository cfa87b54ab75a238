import { useTranslation } from 'react-i18next';

import { Profile2UserIcon } from '../../assets/icons';
import { ListCard, ListRow } from '../../components';
import { CustomerCreditRow } from './CustomerCreditRow';

export function AccountCard({ customer, onPress }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {customer ? (
        <CustomerCreditRow customer={customer} hasChevron onPress={onPress} />
      ) : (
        <ListRow
          icon={Profile2UserIcon}
          title={t('counter.chooseCustomer')}
          hasChevron
          onPress={onPress}
        />
      )}
    </ListCard>
  );
}
