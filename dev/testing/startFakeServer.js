import { when } from 'mobx';

import { FakeServer } from '../fake-server/FakeServer';
import logins from '../logins.json';
import { startAppStore } from './startAppStore';

const startedServers = [];

afterEach(() => {
  startedServers.splice(0).forEach(server => server.stop());
});

export async function startFakeServer() {
  const server = new FakeServer();
  startedServers.push(server);
  return { server, serverUrl: await server.start() };
}

/** Signs in as the `owner` or the `employee` and waits until the app can work offline. */
export async function signInAs({ auth, catalog, clock }, role) {
  await auth.signIn(logins[role]);
  await when(() => Boolean(catalog.data && clock.summary));
}

/** Returns `{ server, serverUrl, appStore, storage, restartApp }`, signed in. */
export async function startAppOnFakeServer(role = 'employee') {
  const { server, serverUrl } = await startFakeServer();
  const started = await startAppStore({ serverUrl });
  await signInAs(started.appStore, role);
  return { server, serverUrl, ...started };
}

/** Sells the catalogue's first item for cash. */
export function sellMince({ cart, catalog, checkout }, quantity = '0.750') {
  cart.addLine(catalog.data.items[0], quantity);
  return checkout.completeSale({ method: 'cash' });
}
