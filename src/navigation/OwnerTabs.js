import { useTranslation } from 'react-i18next';

import {
  BoxIcon,
  CategoryIcon,
  HomeIcon,
  Note1Icon,
  ShoppingCartIcon,
} from '../assets/icons';
import { ROUTES } from '../constants/routes';
import { CounterScreen } from '../screens/counter/CounterScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { ItemListScreen } from '../screens/items/ItemListScreen';
import { SaleListScreen } from '../screens/sales/SaleListScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { Tab, TabNavigator } from './TabNavigator';

export function OwnerTabs() {
  const { t } = useTranslation();
  return (
    <TabNavigator>
      <Tab.Screen
        name={ROUTES.DASHBOARD}
        component={DashboardScreen}
        options={{ title: t('dashboard.tab'), icon: HomeIcon }}
      />
      <Tab.Screen
        name={ROUTES.SALES}
        component={SaleListScreen}
        options={{ title: t('sales.title'), icon: Note1Icon }}
      />
      <Tab.Screen
        name={ROUTES.COUNTER}
        component={CounterScreen}
        options={{ title: t('counter.title'), icon: ShoppingCartIcon }}
      />
      <Tab.Screen
        name={ROUTES.ITEMS}
        component={ItemListScreen}
        options={{ title: t('items.title'), icon: BoxIcon }}
      />
      <Tab.Screen
        name={ROUTES.MORE}
        component={MoreScreen}
        options={{ title: t('settings.more'), icon: CategoryIcon }}
      />
    </TabNavigator>
  );
}
