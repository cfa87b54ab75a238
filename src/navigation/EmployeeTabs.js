import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  CalendarIcon,
  CategoryIcon,
  ClockIcon,
  ShoppingCartIcon,
} from '../assets/icons';
import { ROUTES } from '../constants/routes';
import { useAppStore } from '../hooks';
import { CounterScreen } from '../screens/counter/CounterScreen';
import { MyLeaveScreen } from '../screens/leave/MyLeaveScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { MyTimeScreen } from '../screens/time-entries/MyTimeScreen';
import { Tab, TabNavigator } from './TabNavigator';

export const EmployeeTabs = observer(function EmployeeTabs() {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  return (
    <TabNavigator>
      <Tab.Screen
        name={ROUTES.MY_TIME}
        component={MyTimeScreen}
        options={{ title: t('timeEntries.myTime'), icon: ClockIcon }}
      />
      {profile.canSell && (
        <Tab.Screen
          name={ROUTES.COUNTER}
          component={CounterScreen}
          options={{ title: t('counter.title'), icon: ShoppingCartIcon }}
        />
      )}
      <Tab.Screen
        name={ROUTES.MY_LEAVE}
        component={MyLeaveScreen}
        options={{ title: t('leave.title'), icon: CalendarIcon }}
      />
      <Tab.Screen
        name={ROUTES.MORE}
        component={MoreScreen}
        options={{ title: t('settings.more'), icon: CategoryIcon }}
      />
    </TabNavigator>
  );
});
