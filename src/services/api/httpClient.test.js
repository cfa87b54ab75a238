import { waitFor } from '@testing-library/react-native';
import { getEnv } from 'mobx-state-tree';

import { startAppOnFakeServer } from '../../../dev/testing/startFakeServer';

let appStore, http, restartApp, server;

beforeEach(async () => {
  ({ appStore, restartApp, server } = await startAppOnFakeServer('owner'));
  ({ http } = getEnv(appStore));
});

function injectFaults(...faults) {
  faults.forEach(fault => server.injectFault(/\/stores/, fault));
}

test('a request carries the token and the language', async () => {
  appStore.preferences.chooseLanguage('es');

  await http.get('/stores');

  expect(server.getRequests('GET /stores')[0].headers).toMatchObject({
    authorization: `Bearer ${appStore.auth.accessToken}`,
    'accept-language': 'es',
  });
});

test('requests time out after 15 s', () => {
  expect(http.defaults.timeout).toBe(15000);
});

test('a timeout turns the app offline', async () => {
  server.mode = 'slow';

  await expect(http.post('/stores', {}, { timeout: 20 })).rejects.toMatchObject(
    { isUnreachable: true },
  );
  expect(appStore.connection.isOffline).toBe(true);
});

test('a read succeeds on its second retry', async () => {
  injectFaults('dropRequest', 503);

  await expect(http.get('/stores')).resolves.toMatchObject({ status: 200 });
});

test('a read fails after two retries', async () => {
  server.mode = 'unreachable';

  await expect(http.get('/stores')).rejects.toMatchObject({
    isUnreachable: true,
  });
  expect(server.getRequests('GET /stores')).toHaveLength(3);
});

test('a read is not retried after the store has stopped', async () => {
  server.mode = 'unreachable';
  const request = http.get('/stores');

  appStore.stop();

  await expect(request).rejects.toMatchObject({ isUnreachable: true });
  expect(server.getRequests('GET /stores')).toHaveLength(1);
});

test('a write is not retried', async () => {
  injectFaults('loseResponse');

  await expect(http.post('/stores', {})).rejects.toMatchObject({
    isUnreachable: true,
  });
  expect(server.getRequests('POST /stores')).toHaveLength(1);
});

test.each([403, 422])(
  "a %i rejects with the server's message and stays online",
  async status => {
    injectFaults(status);

    await expect(http.get('/stores')).rejects.toMatchObject({
      status,
      userMessage: 'The fake server is refusing changes.',
    });
    expect(appStore.connection.isOffline).toBe(false);
  },
);

test('a 401 is retried after one refresh', async () => {
  injectFaults(401);

  await expect(http.post('/stores', {})).resolves.toMatchObject({
    status: 201,
  });
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a second 401 returns to Sign-in', async () => {
  injectFaults(401, 401);

  await expect(http.post('/stores', {})).rejects.toMatchObject({ status: 401 });

  await waitFor(() => expect(restartApp).toHaveBeenCalledTimes(1));
});

test('a lost refresh response keeps the member signed in', async () => {
  injectFaults(401);
  server.injectFault(/refresh/, 'loseResponse');
  await expect(http.post('/stores', {})).rejects.toMatchObject({
    isUnreachable: true,
  });

  await expect(http.post('/stores', {})).resolves.toMatchObject({
    status: 201,
  });
  expect(restartApp).not.toHaveBeenCalled();
});

test("a Wi-Fi login page is not taken for the server's answer", async () => {
  injectFaults('loginPage');

  await expect(http.post('/stores', {})).rejects.toMatchObject({
    isUnreachable: true,
  });
});
