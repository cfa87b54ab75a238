import { createHttpClient } from '../services/api/httpClient';
import { AppStore } from './AppStore';

/** Creates the root store with its environment: `{ http, storage, i18n, serverUrl, restartApp }`. */
export function createAppStore(dependencies) {
  const http = createHttpClient({
    getBaseUrl: () => appStore.preferences.serverUrl,
    getLanguage: () => appStore.preferences.language,
    getAccessToken: () => appStore.auth.getAccessToken(),
    onTokenRejected: token => appStore.auth.discardAccessToken(token),
    onUnauthorized: () => appStore.endSession(),
    onReachabilityChange: isReachable =>
      appStore.connection.setIsReachable(isReachable),
    onWrite: () => appStore.changes.markAllChanged(),
  });
  const appStore = AppStore.create({}, { ...dependencies, http });
  return appStore;
}
