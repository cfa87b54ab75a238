import { addDaysToDay, getLocalDay } from '../../src/utils/dates';

export function getDay(dayOffset = 0) {
  return addDaysToDay(getLocalDay(Date.now(), 'Europe/Madrid'), dayOffset);
}

export function createSupplier({ api }, fields) {
  return api.post('/suppliers', {
    name: 'Sierra Meats',
    termsDays: 30,
    ...fields,
  });
}

/** Receives 10 kg of Mince at 7.00. */
export function receiveDelivery({ api, store, mince }, supplier, fields) {
  return api.post('/delivery-notes', {
    supplierId: supplier.id,
    storeId: store.id,
    number: 'A-1',
    date: getDay(),
    lines: [{ itemId: mince.id, quantity: '10', unitCost: '7.00' }],
    isReceived: true,
    ...fields,
  });
}

/** Creates an invoice of one charge. */
export function createInvoice(
  { api },
  supplier,
  { total = '70.00', ...fields } = {},
) {
  return api.post('/invoices', {
    supplierId: supplier.id,
    number: 'F-1',
    date: getDay(),
    lines: [{ name: 'Meat', unitCost: total }],
    ...fields,
  });
}

export function createCustomer({ api }, fields) {
  return api.post('/customers', {
    name: 'Casa Paco',
    creditLimit: '2000.00',
    ...fields,
  });
}

/** Collects 20.00 in cash. */
export function createCollection({ api }, customer, fields) {
  return api.post('/payments', {
    direction: 'collection',
    partyId: customer.id,
    amount: '20.00',
    method: 'cash',
    date: getDay(),
    ...fields,
  });
}

/** Lets the server commit the next `method` request to `urlPattern`, and drops its response. */
export async function dropNextResponse({ page }, method, urlPattern) {
  let isDropped = false;
  await page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== method) {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
