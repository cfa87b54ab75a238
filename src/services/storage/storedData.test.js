// `storedDataV1.json` is what the first release left on an employee's phone. Never edit it: when
// a stored format changes, migrate the old one on reading and add a new copy beside it.
import { screen } from '@testing-library/react-native';
import { when } from 'mobx';

import { dropRequest, mockApi } from '../../../dev/testing/mockApi';
import { buildTokens } from '../../../dev/testing/records';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import {
  createStorage,
  startAppStore,
} from '../../../dev/testing/startAppStore';
import storedData from '../../../dev/testing/storedDataV1.json';

const STORE_ID = '550ae8a1-770a-40d4-b5f6-69a712405001';

let api, storage;

beforeEach(async () => {
  api = mockApi({
    'GET /health': dropRequest,
    'POST /auth/refresh': dropRequest,
  });
  storage = createStorage();
  for (const [key, value] of Object.entries(storedData)) {
    await storage.setItem(key, JSON.stringify(value));
  }
});

async function openStoredData() {
  const { appStore } = await startAppStore({ storage, serverUrl: null });
  await when(() => appStore.catalog.data !== undefined);
  return appStore;
}

test('the sign-in, server and profile are restored', async () => {
  const { auth, preferences, profile } = await openStoredData();

  expect([
    auth.refreshToken,
    preferences.serverUrl,
    profile.member.name,
    profile.currentStore.name,
    profile.currency,
  ]).toEqual([
    'refresh-token',
    'https://shop.example.com',
    'Lucía Martín',
    'Market Hall',
    'EUR',
  ]);
});

test('the catalogue is restored', async () => {
  const { catalog } = await openStoredData();

  expect(catalog.data).toMatchObject({
    openCashSessionId: '7df88bf7-bcf4-4cf7-b4fe-27b0ae2f95a0',
    categories: [{ name: 'Beef' }],
    customers: [{ name: 'Casa Paco', availableCredit: '1.00' }],
    items: [
      { name: 'Mince', price: '12.00' },
      { name: 'Burger', price: '2.21' },
    ],
  });
});

test('the cart is restored', async () => {
  const { cart } = await openStoredData();

  expect(cart.lines).toMatchObject([{ name: 'Burger', lineTotal: '2.21' }]);
});

test('a parked cart can be resumed', async () => {
  const { cart } = await openStoredData();

  cart.resumeParkedCart(cart.parkedCarts[0]);

  expect(cart.lines).toMatchObject([{ name: 'Mince', lineTotal: '6.00' }]);
});

test('the clock keeps running', async () => {
  const { clock } = await openStoredData();

  expect(clock.getTotals(new Date('2027-01-09T22:42:00Z'))).toMatchObject({
    todayMinutes: 270,
    weekMinutes: 1950,
  });
});

test('the waiting entries are sent in order', async () => {
  const { sync } = await openStoredData();
  Object.assign(api.handlers, {
    'POST /auth/refresh': () =>
      buildTokens(storedData['member/profile'].member),
    'GET /health': () => ({ service: 'kilotill' }),
    'GET /profile': () => storedData['member/profile'],
    'POST /sync': ({ body }) => ({
      results: body.entries.map(({ clientId }) => ({
        clientId,
        status: 'accepted',
      })),
    }),
  });
  await when(() => sync.progress === null);

  await sync.flush();

  expect(api.getRequests('POST /sync')[0].body.entries).toMatchObject([
    {
      clientId: '40a377b2-ea7f-4ad8-b443-ec6e477af5f9',
      type: 'clockIn',
      deviceTime: '2027-01-09T22:11:24.571Z',
      payload: { storeId: STORE_ID },
    },
    {
      clientId: 'ae8b894b-987f-4afa-a9ef-1038f1de0f6d',
      type: 'sale',
      deviceTime: '2027-01-09T22:11:26.239Z',
      payload: {
        storeId: STORE_ID,
        method: 'cash',
        lines: [{ quantity: '0.750', price: '12.00' }],
      },
    },
  ]);
});

test('the queue screen shows every entry and opens a rejected ticket', async () => {
  await renderApp({ storage });

  await pressControl(/2 waiting/);
  expect(await screen.findAllByText('Waiting')).toHaveLength(2);
  await pressControl(/^Burger.*Rejected/s);

  expect(
    await screen.findByText(/1\.00 of credit left.*An owner will decide/),
  ).toBeOnTheScreen();
});
