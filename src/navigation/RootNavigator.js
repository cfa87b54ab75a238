import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';

import { ROUTES } from '../constants/routes';
import { useAppStore } from '../hooks';
import { listScreens } from '../screens';
import { ServerAddressScreen } from '../screens/auth/ServerAddressScreen';
import { EmployeeTabs } from './EmployeeTabs';
import { OwnerTabs } from './OwnerTabs';

const Stack = createNativeStackNavigator();

function renderScreens(audience) {
  return listScreens(audience).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

/** Registers only the routes that the current member may open. */
export const RootNavigator = observer(function RootNavigator() {
  const { auth, preferences, profile } = useAppStore();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {auth.isSignedIn ? (
        // A change of role closes every open screen and starts at the new role's first tab.
        <Stack.Group navigationKey={profile.isOwner ? 'owner' : 'employee'}>
          <Stack.Screen
            name={ROUTES.TABS}
            component={profile.isOwner ? OwnerTabs : EmployeeTabs}
          />
          {renderScreens('member')}
          {profile.canSell && renderScreens('seller')}
          {profile.isOwner && renderScreens('owner')}
        </Stack.Group>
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
