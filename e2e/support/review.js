import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import { openTill } from './api';
import { createInvoice, createSupplier, getDay } from './purchasing';
import { sendTickets } from './scales';
import { createEmployee, requestLeave } from './staff';

/** Sends one entry as a phone's queue does. */
function syncEntry({ api }, { sentAt, deviceTime = new Date(), ...entry }) {
  return api.post('/sync', {
    sentAt,
    entries: [{ clientId: randomUUID(), deviceTime, ...entry }],
  });
}

function buildSaleEntry({ store, mince }, { price = mince.price, ...fields }) {
  const lines = [{ itemId: mince.id, quantity: '2.450', price }];
  return { type: 'sale', payload: { storeId: store.id, lines, ...fields } };
}

async function createLateSale(shop, employee) {
  const session = await openTill(shop);
  const deviceTime = new Date();
  await shop.api.post(`/cash-sessions/${session.id}/close`, {
    counted: '79.40',
  });
  await syncEntry(employee, {
    ...buildSaleEntry(shop, { method: 'cash' }),
    deviceTime,
  });
}

async function createSaleReviewItems(shop, employee) {
  const customer = await shop.api.post('/customers', {
    name: 'Casa Paco',
    creditLimit: '20.00',
  });
  await syncEntry(
    employee,
    buildSaleEntry(shop, { method: 'account', customerId: customer.id }),
  );
  await syncEntry(
    employee,
    buildSaleEntry(shop, { method: 'card', price: '11.50' }),
  );
  await createLateSale(shop, employee);
  const sentAt = subMinutes(new Date(), 12);
  await syncEntry(employee, {
    ...buildSaleEntry(shop, { method: 'card' }),
    deviceTime: sentAt,
    sentAt,
  });
  await syncEntry(employee, { type: 'sale', payload: {} });
}

/** Leaves a time entry open for 30 h, so that a second clock-in is rejected. */
async function createTimeReviewItems({ store }, employee) {
  for (const hourCount of [30, 6]) {
    await syncEntry(employee, {
      type: 'clockIn',
      payload: { storeId: store.id },
      deviceTime: subHours(new Date(), hourCount),
    });
  }
}

/** Fills every section of a `registerShop` business's Review, with each kind of review item. */
export async function populateReview(shop) {
  const seller = await createEmployee(shop);
  await requestLeave(seller, 10, 12);
  await createSaleReviewItems(shop, seller);
  await createTimeReviewItems(
    shop,
    await createEmployee(shop, { name: 'Pablo Gil' }),
  );
  await sendTickets(shop, { plu: 999 }, { plu: 101, price: 12, total: 6.4 });
  await createInvoice(shop, await createSupplier(shop), { date: getDay(-36) });
}
