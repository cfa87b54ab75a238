import { createSale, openTill } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createCollection,
  createCustomer,
  createInvoice,
  createSupplier,
  getDay,
} from './support/purchasing';
import { openFromMore } from './support/navigation';

test('a cash collection reduces the debt and goes into the till', async ({
  phone,
  page,
  shop,
}) => {
  const session = await openTill(shop, '50.00');
  const customer = await createCustomer(shop);
  await createSale(shop, {
    method: 'account',
    customerId: customer.id,
    quantity: '125',
  });
  await openFromMore(phone, /^Customers/, /^Casa Paco/, 'Record collection');

  await phone.fillFields({ Amount: '500' });
  await phone.tapButton('Save collection');

  await expect(
    phone.getByRole('group', 'Outstanding: €1,000.00'),
  ).toBeVisible();
  expect((await shop.api.get(`/cash-sessions/${session.id}`)).expected).toBe(
    '550.00',
  );
  await phone.tapButton(/^Statement/);
  await expect(phone.getByRole('group', 'Balance: €1,000.00')).toBeVisible();
  const download = page.waitForEvent('download');
  await phone.tapButton('Share');
  expect((await download).suggestedFilename()).toMatch(/^statement-.*\.png$/);
});

test('a supplier payment goes to the chosen invoice and keeps the form when refused', async ({
  phone,
  shop,
}) => {
  const supplier = await createSupplier(shop);
  await createInvoice(shop, supplier);
  await createInvoice(shop, supplier, { number: 'F-2' });
  await openFromMore(phone, /^Treasury/);
  await phone.tapTab('Supplier payments');
  await phone.tapButton('Record payment');
  await phone.tapButton(/^Supplier:/);
  await phone.chooseOption('Sierra Meats');
  await phone.getByRole('switch', 'Choose the invoices').click();

  await phone.fillFields({ Amount: '20', 'Invoice F-2': '25' });
  await phone.tapButton('Save payment');
  await expect(phone.getText(/^You have allocated €25.00/)).toBeVisible();
  await phone.fillFields({ Amount: '25' });
  await phone.tapButton('Save payment');

  await expect(
    phone.getByRole('group', 'Paid to suppliers: €25.00'),
  ).toBeVisible();
  await phone.tapButton(/^Sierra Meats/);
  await expect(phone.getButton(/^Invoice/)).toHaveText(['Invoice F-2€25.00']);
});

test("reversing a closed till's collection opens a till for the refund", async ({
  phone,
  shop,
}) => {
  const session = await openTill(shop, '50.00');
  await createCollection(shop, await createCustomer(shop), {
    cashSessionId: session.id,
  });
  await shop.api.post(`/cash-sessions/${session.id}/close`, {
    counted: '70.00',
  });
  await openFromMore(phone, /^Treasury/, /^Casa Paco/, 'Reverse collection');

  await phone.fillFields({ Reason: 'Paid twice' });
  await phone.chooseOption(/^Yes, give back €20.00/);
  await phone.tapButton('Reverse collection');
  await phone.fillFields({ 'Opening float': '70' });
  await phone.tapButton('Open till and reverse');

  await expect(phone.getText(/^Reversed on .*Paid twice/)).toBeVisible();
  expect(
    (await shop.api.get('/cash-sessions?status=open')).results,
  ).toMatchObject([{ expected: '50.00' }]);
});

test('a closed till is opened from the collection form', async ({
  phone,
  shop,
}) => {
  await createCustomer(shop);
  await openFromMore(phone, /^Customers/, /^Casa Paco/, 'Record collection');
  await phone.fillFields({ Amount: '20' });
  await phone.tapButton(/^Till:/);
  await phone.tapButton('Open the till');
  await phone.fillFields({ 'Opening float': '50' });
  await phone.tapButton('Open the till');
  await expect(phone.getButton('Till: Market Hall')).toBeVisible();

  await phone.tapButton('Save collection');

  await expect(phone.getByRole('group', 'In credit: €20.00')).toBeVisible();
  expect(
    (await shop.api.get('/cash-sessions?status=open')).results,
  ).toMatchObject([{ expected: '70.00' }]);
});

test("an invoice's overpayment is refused at the amount field", async ({
  phone,
  shop,
}) => {
  const supplier = await createSupplier(shop);
  await createInvoice(shop, supplier);
  await createInvoice(shop, supplier, { number: 'F-2' });
  await openFromMore(
    phone,
    /^Suppliers/,
    /^Sierra Meats/,
    /^F-1/,
    'Record payment',
  );
  await phone.fillFields({ Amount: '80' });

  await phone.tapButton('Save payment');

  await expect(
    phone.getText("F-1 has €70.00 left to pay, so it can't take €80.00."),
  ).toBeVisible();
  await expect(phone.getField('Amount')).toBeFocused();
});

test('the statement of a customer who paid in advance ends in credit', async ({
  phone,
  shop,
}) => {
  await createCollection(shop, await createCustomer(shop));

  await openFromMore(phone, /^Customers/, /^Casa Paco/, /^Statement/);

  await expect(phone.getText(/Statement for Casa Paco/)).toBeVisible();
  await expect(phone.getByRole('group', 'In credit: €20.00')).toBeVisible();
});

test('a cash payment above the expected cash shows a warning', async ({
  phone,
  shop,
}) => {
  await openTill(shop, '50.00');
  await createInvoice(shop, await createSupplier(shop));
  await openFromMore(phone, /^Suppliers/, /^Sierra Meats/, 'Record payment');

  await phone.getByRole('combobox', 'Method').selectOption('Cash');
  await phone.fillFields({ Amount: '50,01' });

  await expect(
    phone.getText(/^This till should hold only €50.00/),
  ).toBeVisible();
});

test('an amount with a thousands separator is refused', async ({
  phone,
  shop,
}) => {
  await createInvoice(shop, await createSupplier(shop), { total: '1500.00' });
  await openFromMore(phone, /^Suppliers/, /^Sierra Meats/, 'Record payment');

  await phone.fillFields({ Amount: '1,500' });
  await phone.tapButton('Save payment');

  await expect(phone.getText(/no thousands separator/)).toBeVisible();
  expect((await shop.api.get('/payments')).results).toEqual([]);
});

test("a new customer cannot take another customer's name", async ({
  phone,
  page,
  shop,
}) => {
  await createCustomer(shop);
  const listResponse = page.waitForResponse('**/api/customers?limit=*');
  await openFromMore(phone, /^Customers/, 'New customer');
  await listResponse;

  await phone.fillFields({ Name: 'casa paco ', 'Credit limit': '100' });
  await phone.tapButton('Save customer');

  await expect(
    phone.getText('Casa Paco is already on your list.'),
  ).toBeVisible();
  expect((await shop.api.get('/customers')).results).toHaveLength(1);
});

test('an overdue invoice is paid from Review and shows in the cash session', async ({
  phone,
  shop,
}) => {
  await openTill(shop, '100.00');
  await createInvoice(shop, await createSupplier(shop), { date: getDay(-37) });
  await openFromMore(
    phone,
    /^Review/,
    /7 days overdue$/,
    'Record payment',
    'Full amount',
  );

  await phone.getByRole('combobox', 'Method').selectOption('cash');
  await phone.tapButton('Save payment');

  await expect(phone.getText('Paid')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getByRole('heading', 'Review')).toBeVisible();
  await expect(phone.getText('Overdue invoices')).toBeHidden();
  await phone.tapButton('Back');
  await phone.tapButton('Cash');
  await expect(phone.getButton(/^Sierra Meats/)).toContainText(
    'Supplier payment−€70.00',
  );
});
