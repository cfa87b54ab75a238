import { registerBusiness } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createInvoice,
  createSupplier,
  getDay,
  receiveDelivery,
} from './support/purchasing';
import { openFromMore, signInAndOpenFromMore } from './support/navigation';

async function getMince({ api, store }) {
  const { results } = await api.get(`/items?storeId=${store.id}&search=mince`);
  return results[0];
}

async function submitPayment(phone, amount) {
  await phone.fillFields({ Amount: amount });
  await phone.tapButton('Save payment');
}

test('check 4: a received delivery note adds stock and sets the cost', async ({
  phone,
  shop,
}) => {
  await openFromMore(phone, 'Delivery', /^Supplier:/);
  await phone.fillFields({ Name: 'Sierra Meats' });
  await phone.tapButton('Save supplier');
  await phone.fillFields({ Number: 'A-1' });
  await phone.tapButton('Add items');
  await phone.tapButton(/^Mince/);
  await phone.tapKeys('10000');
  await phone.chooseOption('Cost per kg: €6.50');
  await phone.tapKeys('700');
  await phone.tapButton('Add');
  await phone.tapButton('Done');
  await phone.tapButton('Save draft');
  await expect(phone.getText('Draft')).toBeVisible();
  expect(await getMince(shop)).toMatchObject({
    stockQuantity: '0.000',
    cost: '6.50',
  });

  await phone.tapButton('Mark as received');

  await expect(phone.getButton(/^Mince/)).toContainText(
    '€6.50 → €7.0042% margin left',
  );
  await phone.tapButton('Back');
  await phone.tapTab('Items');
  await expect(phone.getButton(/^Mince/)).toContainText('10.000 kg');
  expect((await getMince(shop)).cost).toBe('7.00');
});

test('check 5: an invoice is paid in parts and refuses an overpayment', async ({
  phone,
  shop,
}) => {
  await receiveDelivery(shop, await createSupplier(shop));
  await openFromMore(
    phone,
    /^Suppliers/,
    /^Sierra Meats/,
    'Create invoice from 1 note',
  );
  await phone.fillFields({ Number: 'F-1' });
  await phone.tapButton('Save invoice · €70.00');
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.tapButton('Record payment');
  await submitPayment(phone, '30');
  await expect(phone.getText('Partially paid')).toBeVisible();

  await phone.tapButton('Record payment');
  await submitPayment(phone, '50');
  await expect(
    phone.getText("You owe Sierra Meats €40.00, so you can't pay €50.00."),
  ).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('50');

  await submitPayment(phone, '40');
  await expect(phone.getText('Paid')).toBeVisible();
  await expect(phone.getByRole('group', 'Left to pay: €0.00')).toBeVisible();
});

test('a delivery note keeps its input while the first item is created', async ({
  phone,
}) => {
  const business = await registerBusiness();
  await business.api.post('/categories', { name: 'Beef' });
  await createSupplier(business);
  await signInAndOpenFromMore(phone, business.login, 'Delivery', /^Supplier:/);
  await phone.chooseOption('Sierra Meats');
  await phone.fillFields({ Number: 'A-1' });
  await phone.tapButton('Add items');
  await phone.tapButton('Add item');
  await phone.fillFields({ Name: 'Mince' });
  await phone.getField(/^Price/).fill('12');
  await phone.tapButton(/^Category:/);
  await phone.chooseOption('Beef');

  await phone.tapButton('Save item');

  await expect(phone.getField('Number')).toHaveValue('A-1');
  await phone.tapButton('Add items');
  await expect(phone.getButton(/^Mince/)).toBeVisible();
});

test('the last delivery is repeated line by line, and can be cancelled', async ({
  phone,
  shop,
}) => {
  await receiveDelivery(shop, await createSupplier(shop), {
    lines: [
      { itemId: shop.mince.id, quantity: '10', unitCost: '7.00' },
      { itemId: shop.burger.id, quantity: '20', unitCost: '1.10' },
    ],
  });
  await openFromMore(phone, 'Delivery', /^Supplier:/);
  await phone.chooseOption('Sierra Meats');
  await phone.tapButton('Repeat last delivery');
  await phone.tapButton(/^Mince/);
  await phone.tapKeys('4500');
  await phone.tapButton('Next line');
  await expect(phone.getByRole('dialog', 'Burger')).toBeVisible();
  await phone.tapKeys('6');
  await phone.tapButton('Done');

  await phone.fillFields({ Number: 'A-1' });
  await phone.tapButton('Receive');
  await expect(phone.getText(/already has a delivery note A-1/)).toBeVisible();
  await expect(phone.getByRole('group', 'Total: €38.10')).toBeVisible();

  await phone.fillFields({ Number: 'A-2' });
  await phone.tapButton('Receive');
  await expect(phone.getButton('Create invoice from notes')).toBeVisible();
  expect((await getMince(shop)).stockQuantity).toBe('14.500');

  await phone.tapButton('Cancel delivery note');
  await phone.fillFields({ Reason: 'Wrong shop' });
  await phone.tapButton('Cancel delivery note');
  await expect(phone.getText(/^Cancelled on .*Wrong shop/)).toBeVisible();
  expect((await getMince(shop)).stockQuantity).toBe('10.000');
});

test('an invoice takes chosen notes, edited lines and a charge', async ({
  phone,
  page,
  shop,
}) => {
  const supplier = await createSupplier(shop);
  const note = await receiveDelivery(shop, supplier);
  await receiveDelivery(shop, supplier, { number: 'A-2' });
  await openFromMore(phone, /^Delivery notes and invoices/);
  await phone.tapTab('Invoices');
  await phone.tapButton('Add invoice');
  await phone.tapButton('Supplier: Choose');
  await phone.chooseOption('Sierra Meats');
  await phone.fillFields({ Number: 'F/1' });
  await phone.getByRole('checkbox', /^A-2/).click();
  await phone.tapButton('Add charge');
  await phone.fillFields({
    Description: 'Freight',
    Amount: '12,10',
    'Tax rate': '21',
  });
  await phone.tapButton('Add');
  await expect(
    phone.getByRole('group', '21% tax on €10.00: €2.10'),
  ).toBeVisible();
  await phone.tapButton('Save invoice · €82.10');

  await phone.tapButton('Edit invoice');
  await phone.tapButton(/^Mince/);
  await phone.fillFields({ Quantity: '9.5' });
  await phone.tapButton('Done');
  await phone.tapButton('Save invoice · €78.60');

  await expect(phone.getByRole('group', 'Left to pay: €78.60')).toBeVisible();
  await expect(
    phone.getText('€8.60 more than the delivery notes'),
  ).toBeVisible();
  expect((await shop.api.get('/invoices')).results).toMatchObject([
    { noteIds: [note.id], dueDate: getDay(30) },
  ]);
  const download = page.waitForEvent('download');
  await phone.tapButton('Share');
  expect((await download).suggestedFilename()).toBe('invoice-F-1.png');
});

test('an overdue invoice is found by its status and cancelled', async ({
  phone,
  shop,
}) => {
  const supplier = await createSupplier(shop);
  await createInvoice(shop, supplier, { date: getDay(-37) });
  await createInvoice(shop, supplier, { number: 'F-2' });
  await openFromMore(phone, /^Delivery notes and invoices/);
  await phone.tapTab('Invoices');
  await phone.tapButton(/^Status:/);
  await phone.chooseOption('Overdue');
  await expect(phone.getButton(/^Sierra Meats/)).toHaveText([
    /F-1.*7 days overdue/,
  ]);

  await phone.tapButton(/^Sierra Meats/);
  await phone.tapButton('Cancel invoice');
  await phone.fillFields({ Reason: 'Entered twice' });
  await phone.tapButton('Cancel invoice');
  await phone.tapButton('Back');

  await expect(phone.getText('No results')).toBeVisible();
});

test('a draft is edited and received in one step', async ({ phone, shop }) => {
  await receiveDelivery(shop, await createSupplier(shop), {
    isReceived: false,
  });
  await openFromMore(
    phone,
    /^Delivery notes and invoices/,
    /^Sierra Meats/,
    'Edit delivery note',
    /^Mince/,
  );
  await phone.tapKeys('8250');
  await phone.tapButton('Done');

  await phone.tapButton('Receive');

  await expect(phone.getText('Received')).toBeVisible();
  expect((await getMince(shop)).stockQuantity).toBe('8.250');
});

test('a line of a long invoice is found by its item and note', async ({
  phone,
  shop,
}) => {
  const supplier = await createSupplier(shop);
  const lines = [
    ...Array(19).fill({
      itemId: shop.mince.id,
      quantity: '1',
      unitCost: '7.00',
    }),
    { itemId: shop.burger.id, quantity: '2', unitCost: '1.00' },
  ];
  await receiveDelivery(shop, supplier, { lines });
  await receiveDelivery(shop, supplier, { lines, number: 'A-2' });
  await openFromMore(phone, /^Suppliers/, /^Sierra Meats/, /^Create invoice/);
  await phone.fillFields({ Number: 'F-1' });

  await phone.getByRole('searchbox', 'Search the lines').fill('burger a-2');
  await phone.tapButton(/^Burger/);
  await phone.fillFields({ Quantity: '5' });
  await phone.tapButton('Done');
  await phone.tapButton('Save invoice · €273.00');

  await phone.tapButton('Show more (10)');
  await expect(phone.getText(/× €1.00/)).toHaveText([/^2 /, /^5 /]);
});

test('a delivery note with a future date shows a warning', async ({
  phone,
  shop,
}) => {
  await receiveDelivery(shop, await createSupplier(shop), {
    isReceived: false,
    date: getDay(365),
  });

  await openFromMore(
    phone,
    /^Delivery notes and invoices/,
    /^Sierra Meats/,
    'Edit delivery note',
  );

  await expect(phone.getText(/^This date is in the future/)).toBeVisible();
});

test('a delivery line without a cost shows a warning until it has one', async ({
  phone,
  shop,
}) => {
  await receiveDelivery(shop, await createSupplier(shop), {
    isReceived: false,
    lines: [{ itemId: shop.mince.id, quantity: '10', unitCost: '0' }],
  });
  await openFromMore(
    phone,
    /^Delivery notes and invoices/,
    /^Sierra Meats/,
    'Edit delivery note',
  );

  await phone.tapButton(/^No cost for Mince/);
  await phone.chooseOption('Cost per kg: €0.00');
  await phone.tapKeys('700');
  await phone.tapButton('Done');

  await expect(phone.getByRole('group', 'Total: €70.00')).toBeVisible();
  await expect(phone.getButton(/^No cost for/)).toBeHidden();
});
