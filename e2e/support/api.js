import { randomUUID } from 'node:crypto';

import logins from '../../dev/logins.json';
import { API_URL } from './addresses';

/** Returns `get`, `post` and `patch` functions that resolve to the response body. */
export function createApi(accessToken) {
  async function sendRequest(method, path, body) {
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${accessToken}`,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} failed: status=${response.status} body=${text}`,
      );
    }
    return text && JSON.parse(text);
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, body) =>
      sendRequest('POST', path, { clientId: randomUUID(), ...body }),
    patch: (path, body) => sendRequest('PATCH', path, body),
  };
}

export function generateLogin() {
  return {
    email: `${randomUUID().slice(0, 13)}@example.com`,
    password: logins.owner.password,
  };
}

/** Registers a business with no items. */
export async function registerBusiness({ storeNames = ['Market Hall'] } = {}) {
  const login = generateLogin();
  const { accessToken } = await createApi().post('/auth/register-business', {
    ...login,
    ownerName: 'Ana Ortega',
    businessName: 'Ortega Butchers',
    currency: 'EUR',
    defaultTaxRate: '10',
    timeZone: 'Europe/Madrid',
    storeNames,
  });
  const api = createApi(accessToken);
  const { results: stores } = await api.get('/stores');
  return { api, login, stores, store: stores[0] };
}

/** Registers a business that sells Mince at 12.00 per kg and Burger at 2.21 each. */
export async function registerShop(options) {
  const business = await registerBusiness(options);
  const category = await business.api.post('/categories', { name: 'Beef' });
  const createItem = fields =>
    business.api.post('/items', { categoryId: category.id, ...fields });
  return {
    ...business,
    category,
    createItem,
    mince: await createItem({
      name: 'Mince',
      unit: 'kg',
      price: '12.00',
      cost: '6.50',
      plu: 101,
    }),
    burger: await createItem({
      name: 'Burger',
      unit: 'unit',
      price: '2.21',
      plu: 105,
      barcode: '8437000010012',
    }),
  };
}

export function openTill({ api, store }, openingFloat = '50.00') {
  return api.post('/cash-sessions', { storeId: store.id, openingFloat });
}

/** Sells Mince: 9.00 for the default quantity. */
export function createSale(
  { api, store, mince },
  { quantity = '0.750', ...fields } = {},
) {
  return api.post('/sales', {
    storeId: store.id,
    method: 'card',
    lines: [{ itemId: mince.id, quantity, price: mince.price }],
    ...fields,
  });
}
