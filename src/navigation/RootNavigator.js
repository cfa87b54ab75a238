import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';

import { ROUTES } from '../constants/routes';
import { useAppStore } from '../hooks';
import { authScreens } from '../screens/auth';
import { ServerAddressScreen } from '../screens/auth/ServerAddressScreen';
import { cashScreens } from '../screens/cash';
import { counterScreens } from '../screens/counter';
import { itemScreens } from '../screens/items';
import { saleScreens } from '../screens/sales';
import { settingsScreens } from '../screens/settings';
import { OwnerTabs } from './OwnerTabs';

const Stack = createNativeStackNavigator();

// Each area lists its screens by audience: `anonymous`, `member`, `seller` or `owner`.
const AREAS = [
  authScreens,
  cashScreens,
  counterScreens,
  itemScreens,
  saleScreens,
  settingsScreens,
];

function renderScreens(audience) {
  return AREAS.flatMap(area => Object.entries(area[audience] ?? {})).map(
    ([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ),
  );
}

/** Registers only the routes that the current member may open. */
export const RootNavigator = observer(function RootNavigator() {
  const { auth, preferences, profile } = useAppStore();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {auth.isSignedIn ? (
        <>
          <Stack.Screen name={ROUTES.TABS} component={OwnerTabs} />
          {renderScreens('member')}
          {profile.canSell && renderScreens('seller')}
          {profile.isOwner && renderScreens('owner')}
        </>
      ) : (
        <>
          {preferences.serverUrl !== null && renderScreens('anonymous')}
          <Stack.Screen
            navigationKey={preferences.serverUrl ?? 'none'}
            name={ROUTES.SERVER_ADDRESS}
            component={ServerAddressScreen}
          />
        </>
      )}
    </Stack.Navigator>
  );
});
