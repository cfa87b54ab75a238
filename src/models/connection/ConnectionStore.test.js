import { waitFor } from '@testing-library/react-native';
import { when } from 'mobx';

import { dropRequest, mockApi } from '../../../dev/testing/mockApi';
import { MockWebSocket } from '../../../dev/testing/MockWebSocket';
import { startSignedInStore } from '../../../dev/testing/startAppStore';

async function startLiveStore(handlers) {
  const api = mockApi(handlers);
  const { appStore } = await startSignedInStore();
  await waitFor(() => expect(MockWebSocket.instances).toHaveLength(1));
  const [socket] = MockWebSocket.instances;
  socket.onopen();
  socket.receiveMessage({ type: 'ready' });
  return { api, appStore, socket };
}

test('the token goes in the first message, not in the URL', async () => {
  const { appStore, socket } = await startLiveStore();

  expect(socket.url).toBe('wss://kilotill.test/events');
  expect(socket.send).toHaveBeenCalledWith(
    JSON.stringify({ token: appStore.auth.accessToken }),
  );
});

test('a rejected socket reconnects with a refreshed token', async () => {
  const { api, socket } = await startLiveStore();

  socket.onclose({ code: 4401 });

  await waitFor(() => expect(MockWebSocket.instances).toHaveLength(2));
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the offline state ends by itself when the server answers again', async () => {
  const { appStore } = await startLiveStore({ 'POST /stores': dropRequest });
  const becameOffline = when(() => appStore.connection.isOffline);

  await expect(appStore.settings.createStore({})).rejects.toMatchObject({
    isUnreachable: true,
  });

  await becameOffline;
  await waitFor(() => expect(appStore.connection.isOffline).toBe(false));
});

test('the socket closes in the background', async () => {
  const { appStore, socket } = await startLiveStore();

  appStore.connection.setIsForeground(false);

  expect(socket.close).toHaveBeenCalled();
});

test('returning to the foreground makes every query stale', async () => {
  const { appStore } = await startLiveStore();
  appStore.connection.setIsForeground(false);
  const revision = appStore.changes.getRevision([]);

  appStore.connection.setIsForeground(true);

  expect(appStore.changes.getRevision([])).toBeGreaterThan(revision);
});
