import { waitFor } from '@testing-library/react-native';
import { when } from 'mobx';

import { dropRequest, mockApi, refuseWith } from '../../../dev/testing/mockApi';
import { PROFILE } from '../../../dev/testing/records';
import {
  startAppStore,
  startSignedInStore,
} from '../../../dev/testing/startAppStore';

const refuseToken = refuseWith(401, {
  code: 'not_authenticated',
  message: 'Sign in to continue.',
});

async function signInAndQuit() {
  mockApi();
  const { appStore, storage } = await startSignedInStore();
  appStore.stop();
  return storage;
}

test('the access token is never stored', async () => {
  mockApi();
  const { appStore, storage } = await startSignedInStore();

  const storedText = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );

  expect(storedText).not.toContain(appStore.auth.accessToken);
});

test('a start refreshes the token once for all requests', async () => {
  const storage = await signInAndQuit();
  const api = mockApi();

  await startAppStore({ storage });

  await waitFor(() => expect(api.getRequests('GET /catalog')).toHaveLength(1));
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a network failure at start keeps the member signed in', async () => {
  const storage = await signInAndQuit();
  mockApi({ 'POST /auth/refresh': dropRequest });

  const { appStore, restartApp } = await startAppStore({ storage });

  await when(() => appStore.profile.error !== null);
  expect(restartApp).not.toHaveBeenCalled();
  expect(appStore.profile.member).toEqual(PROFILE.member);
});

test('a refused refresh token signs the member out', async () => {
  const storage = await signInAndQuit();
  mockApi({ 'POST /auth/refresh': refuseToken });

  const { restartApp } = await startAppStore({ storage });

  await waitFor(() => expect(restartApp).toHaveBeenCalledTimes(1));
});

test("signing out leaves only the phone's preferences", async () => {
  mockApi();
  const { appStore, storage } = await startSignedInStore();
  appStore.preferences.chooseLanguage('es');

  await appStore.auth.signOut();

  expect(await storage.getAllKeys()).toEqual(['preferences']);
});
