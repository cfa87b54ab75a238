import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShoppingCartIcon } from '../../assets/icons';
import { Button, EmptyState } from '../../components';
import { ROUTES } from '../../constants/routes';

export function NoSalesPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={ShoppingCartIcon}
      title={t('dashboard.noSales')}
      message={t('dashboard.noSalesHelp')}
    >
      <Button
        title={t('sales.makeSale')}
        onPress={() => navigation.navigate(ROUTES.COUNTER)}
      />
    </EmptyState>
  );
}
