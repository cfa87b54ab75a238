import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import {
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';

async function enterAddress(address, { hasLocalAccess = true } = {}) {
  const { storage } = await renderApp({
    isSignedIn: false,
    serverUrl: null,
    device: { requestLocalNetworkAccess: async () => hasLocalAccess },
  });
  await typeText('Server address', address);
  await pressControl('Connect');
  return storage;
}

test('an HTTP address is refused without a request', async () => {
  const api = mockApi();

  await enterAddress('http://shop.example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /starts with https/,
  );
  expect(api.getRequests('GET /health')).toEqual([]);
});

test('an address where another service answers is refused', async () => {
  mockApi({ 'GET /health': () => ({ status: 'ok' }) });

  await enterAddress('shop.example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /No Kilotill server/,
  );
});

test('a failure names the local network permission if it was refused', async () => {
  mockApi({ 'GET /health': () => ({ status: 'ok' }) });

  await enterAddress('shop.example.com', { hasLocalAccess: false });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Nearby devices/);
});

test('a server on the internet needs no local network permission', async () => {
  mockApi();

  await enterAddress('shop.example.com', { hasLocalAccess: false });

  expect(await screen.findByText('Server: shop.example.com')).toBeOnTheScreen();
});

test('the address is asked for only once', async () => {
  mockApi();
  const storage = await enterAddress('shop.example.com');
  await screen.findByRole('button', { name: 'Sign in' });
  await screen.unmount();

  await renderApp({ isSignedIn: false, serverUrl: null, storage });

  expect(await screen.findByText('Server: shop.example.com')).toBeOnTheScreen();
});
