import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ShoppingCartIcon } from '../../assets/icons';
import { Button, EmptyState } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';
import { FirstItemPrompt } from '../items/FirstItemPrompt';

export const FirstSalePrompt = observer(function FirstSalePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog } = useAppStore();

  if (catalog.data?.items.length === 0) {
    return <FirstItemPrompt />;
  }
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
});
