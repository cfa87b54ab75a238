import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Surface, ToastHost } from './components';
import { layout } from './constants/layout';
import { AppStoreContext } from './hooks/useAppStore';
import { DeviceContext } from './hooks/useDevice';
import { useTheme } from './hooks/useTheme';
import { createI18n } from './i18n';
import { createAppStore } from './models/createAppStore';
import { AppShell } from './navigation/AppShell';

/**
 * @param {object} props
 * @param {object} props.device Services with native code, as in `services/device`.
 * @param {object} props.storage An AsyncStorage instance.
 * @param {string | null} props.serverUrl The API's address, or null to ask the user for it.
 */
export function App({ device, storage, serverUrl }) {
  const { isDark } = useTheme();
  const [i18n] = useState(createI18n);
  const [appStore, setAppStore] = useState(null);
  const [startCount, setStartCount] = useState(0);

  // Signing out replaces the whole store, so that no member's data stays in memory.
  useEffect(() => {
    const store = createAppStore({
      storage,
      serverUrl,
      i18n,
      restartApp: () => setStartCount(startCount + 1),
    });
    store.start();
    setAppStore(store);
    return store.stop;
  }, [storage, serverUrl, i18n, startCount]);

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={device}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <Surface color="background" style={layout.fill}>
              <AppStoreContext value={appStore}>
                {appStore && <AppShell />}
              </AppStoreContext>
            </Surface>
            <ToastHost />
          </DeviceContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
