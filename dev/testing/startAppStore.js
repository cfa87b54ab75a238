import './MockWebSocket';

import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { when } from 'mobx';

import { createI18n } from '../../src/i18n';
import { createAppStore } from '../../src/models/createAppStore';

export const SERVER_URL = 'https://kilotill.test';

let storageCount = 0;
const startedStores = [];

afterEach(() => {
  startedStores.splice(0).forEach(appStore => appStore.stop());
});

export function createStorage() {
  return createAsyncStorage(`test-${++storageCount}`);
}

/** Starts the root store as the app does. Passing an earlier `storage` simulates a restart. */
export async function startAppStore({
  storage = createStorage(),
  serverUrl = SERVER_URL,
} = {}) {
  const restartApp = jest.fn();
  const appStore = createAppStore({
    storage,
    serverUrl,
    i18n: createI18n(),
    restartApp,
  });
  startedStores.push(appStore);
  await appStore.start();
  return { appStore, storage, restartApp };
}

export async function startSignedInStore(options) {
  const started = await startAppStore(options);
  await started.appStore.auth.signIn({});
  await when(() => started.appStore.catalog.data !== undefined);
  return started;
}
