import { createHttpClient } from '../services/api/httpClient';
import { AppStore } from './AppStore';

/**
 * Creates the root store. Its environment adds `http` and `stopController` to `dependencies`:
 * `{ storage, i18n, serverUrl, restartApp }`.
 */
export function createAppStore(dependencies) {
  const stopController = new AbortController();
  const http = createHttpClient({
    getBaseUrl: () => appStore.preferences.serverUrl,
    getLanguage: () => appStore.preferences.language,
    getAccessToken: () => appStore.auth.getAccessToken(),
    onTokenRejected: token => appStore.auth.discardAccessToken(token),
    onUnauthorized: () => appStore.endSession(),
    onReachabilityChange: isReachable =>
      appStore.connection.setIsReachable(isReachable),
    stopSignal: stopController.signal,
    onWrite: () => appStore.changes.markAllChanged(),
  });
  const appStore = AppStore.create(
    {},
    { ...dependencies, http, stopController },
  );
  return appStore;
}
