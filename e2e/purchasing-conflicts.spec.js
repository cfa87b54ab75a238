// Forms whose records change on the server while they are open.
import { openTill } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createCustomer,
  createInvoice,
  createSupplier,
  dropNextResponse,
  receiveDelivery,
} from './support/purchasing';
import { openFromMore } from './support/navigation';

/** Changes and restores the supplier's terms, which the invoice form shows after each reload. */
async function waitUntilReloaded(phone, shop, supplier) {
  for (const termsDays of [31, 30]) {
    await shop.api.patch(`/suppliers/${supplier.id}`, { termsDays });
    await expect(
      phone.getText(`Payment terms: ${termsDays} days`),
    ).toBeVisible();
  }
}

async function startInvoice(phone, shop) {
  const supplier = await createSupplier(shop);
  await receiveDelivery(shop, supplier);
  await openFromMore(phone, /^Suppliers/, /^Sierra Meats/, /^Create invoice/);
  await phone.fillFields({ Number: 'F-1' });
  await expect(phone.getButton('Save invoice · €70.00')).toBeVisible();
  return supplier;
}

test('saving an invoice edit again after a lost response adds its charge once', async ({
  phone,
  shop,
}) => {
  const supplier = await createSupplier(shop);
  await createInvoice(shop, supplier);
  await openFromMore(phone, /^Suppliers/, /^Sierra Meats/, /^F-1/);
  await phone.tapButton('Edit invoice');
  await phone.tapButton('Add charge');
  await phone.fillFields({ Description: 'Freight', Amount: '12' });
  await phone.tapButton('Add');
  await dropNextResponse(phone, 'PATCH', '**/api/invoices/*');
  await phone.tapButton(/^Save invoice/);
  await expect(phone.getText(/^Can't reach/)).toBeVisible();
  await waitUntilReloaded(phone, shop, supplier);

  await phone.tapButton(/^Save invoice/);

  await expect(phone.getByRole('group', 'Left to pay: €82.00')).toBeVisible();
  expect((await shop.api.get(`/suppliers/${supplier.id}`)).balance).toBe(
    '82.00',
  );
});

test('saving a new invoice again after a lost response opens that invoice', async ({
  phone,
  shop,
}) => {
  const supplier = await startInvoice(phone, shop);
  await dropNextResponse(phone, 'POST', '**/api/invoices');
  await phone.tapButton(/^Save invoice/);
  await expect(phone.getText(/^Can't reach/)).toBeVisible();
  await waitUntilReloaded(phone, shop, supplier);

  await phone.tapButton(/^Save invoice/);

  await expect(phone.getByRole('group', 'Left to pay: €70.00')).toBeVisible();
  expect((await shop.api.get('/invoices')).results).toHaveLength(1);
});

test('saving a payment of chosen invoices again after a lost response pays once', async ({
  phone,
  shop,
}) => {
  const supplier = await createSupplier(shop);
  await createInvoice(shop, supplier);
  await createInvoice(shop, supplier, { number: 'F-2' });
  await openFromMore(phone, /^Suppliers/, /^Sierra Meats/, 'Record payment');
  await phone.getByRole('switch', 'Choose the invoices').click();
  await phone.fillFields({ Amount: '70', 'Invoice F-2': '70' });
  await dropNextResponse(phone, 'POST', '**/api/payments');
  await phone.tapButton('Save payment');
  await expect(phone.getText(/^Can't reach/)).toBeVisible();
  await expect(phone.getText('Outstanding: €70.00')).toBeVisible();

  await phone.tapButton('Save payment');

  await expect(phone.getByRole('group', 'Balance due: €70.00')).toBeVisible();
  expect((await shop.api.get('/payments')).results).toHaveLength(1);
});

test('a note received on another phone does not join an open invoice form', async ({
  phone,
  shop,
}) => {
  const supplier = await startInvoice(phone, shop);
  await receiveDelivery(shop, supplier, { number: 'A-2' });
  await waitUntilReloaded(phone, shop, supplier);

  await phone.tapButton(/^Save invoice/);

  await expect(phone.getByRole('group', 'Left to pay: €70.00')).toBeVisible();
});

test('a collection asks for its till again when that till closes', async ({
  phone,
  shop,
}) => {
  const session = await openTill(shop);
  await createCustomer(shop);
  await openFromMore(phone, /^Customers/, /^Casa Paco/, 'Record collection');
  await phone.fillFields({ Amount: '20' });
  await expect(phone.getButton('Till: Market Hall')).toBeVisible();
  await shop.api.post(`/cash-sessions/${session.id}/close`, {
    counted: '50.00',
  });
  await expect(phone.getText(/^No till is open/)).toBeVisible();

  await phone.tapButton('Save collection');

  await expect(phone.getText('This is required.')).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('20');
  expect((await shop.api.get('/payments')).results).toEqual([]);
});
