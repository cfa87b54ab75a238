import { NavigationContainer } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { AppState, KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SheetHost } from '../components';
import { layout } from '../constants/layout';
import { useAppStore } from '../hooks';
import { FormatterContext } from '../hooks/useFormatter';
import { OfflineContext } from '../hooks/useIsOffline';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { QueueBanner } from '../screens/queue/QueueBanner';
import { RootNavigator } from './RootNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const SAFE_EDGES = ['top', 'left', 'right'];

/** What surrounds every screen: safe areas, keyboard avoidance, the offline banner and sheets. */
export const AppShell = observer(function AppShell() {
  const { isReady, auth, connection, profile } = useAppStore();
  const navigationTheme = useNavigationTheme();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      connection.setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, [connection]);

  if (!isReady || (auth.isSignedIn && !profile.isLoaded)) {
    return <StartupScreen />;
  }
  return (
    <OfflineContext value={connection.isOffline}>
      <FormatterContext value={profile.isLoaded ? profile.formatter : null}>
        <NavigationContainer theme={navigationTheme}>
          <KeyboardAvoidingView behavior="padding" style={layout.fill}>
            <SheetHost>
              <SafeAreaView edges={SAFE_EDGES} style={layout.fill}>
                <QueueBanner />
                <RootNavigator />
              </SafeAreaView>
            </SheetHost>
          </KeyboardAvoidingView>
        </NavigationContainer>
      </FormatterContext>
    </OfflineContext>
  );
});
