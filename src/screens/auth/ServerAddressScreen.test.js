import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import {
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';

async function enterAddress(address) {
  const { storage } = await renderApp({ isSignedIn: false, serverUrl: null });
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

test('the address is asked for only once', async () => {
  mockApi();
  const storage = await enterAddress('shop.example.com');
  await screen.findByRole('button', { name: 'Sign in' });
  await screen.unmount();

  await renderApp({ isSignedIn: false, serverUrl: null, storage });

  expect(await screen.findByText('Server: shop.example.com')).toBeOnTheScreen();
});
