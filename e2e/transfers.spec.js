import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/purchasing';
import { addStock, getStockQuantities, sendMince } from './support/stock';

test.beforeEach(async ({ phone, shop: _shop }) => {
  await phone.tapTab('Items');
  await phone.tapTab('Transfers');
});

test('check 10: transferring 2 kg, sent then received, moves A down 2 and B up 2', async ({
  phone,
  shop,
}) => {
  await shop.api.post('/stores', { name: 'High Street' });
  await addStock(shop, '10');
  const summary = phone.getByRole('group', 'Transfer');
  await phone.tapButton('New transfer');
  await phone.tapButton('Add item');
  await phone.tapButton(/^Mince/);
  await phone.fillFields({ Mince: '2' });
  await phone.tapButton('Save draft');

  await phone.tapButton('Send transfer');
  await expect(summary).toContainText('In transit');
  expect(await getStockQuantities(shop, shop.mince)).toEqual([
    '8.000',
    '0.000',
  ]);
  await phone.tapButton('Receive transfer');
  await phone.tapButton('Confirm receipt');

  await expect(summary).toContainText('Everything arrived at High Street.');
  await phone.tapButton('Back');
  await phone.tapTab('Stock');
  await expect(phone.getButton(/^Mince/)).toContainText('8.000 kg');
  await phone.tapButton('Change store');
  await phone.chooseOption('High Street');
  await expect(phone.getButton(/^Mince/)).toContainText('2.000 kg');
});

test('a draft can be edited twice', async ({ phone, shop }) => {
  const destination = await shop.api.post('/stores', { name: 'High Street' });
  await shop.api.post('/transfers', {
    fromStoreId: shop.store.id,
    toStoreId: destination.id,
    lines: [
      { itemId: shop.mince.id, quantity: '2' },
      { itemId: shop.burger.id, quantity: '10' },
    ],
  });
  await phone.tapButton(/^To High Street/);
  await phone.tapButton('Edit transfer');
  await phone.tapButton('Remove Mince');
  await phone.tapButton('Swap');
  await phone.tapButton('Save draft');
  await expect(phone.getText('High Street → Market Hall')).toBeVisible();

  await phone.tapButton('Edit transfer');

  await expect(phone.getField('Burger')).toHaveValue('10');
  await expect(phone.getField('Mince')).toHaveCount(0);
});

test('a short receipt records the shortfall as waste', async ({
  phone,
  shop,
}) => {
  await sendMince(shop);
  await phone.tapButton(/^To High Street/);
  await phone.tapButton('Receive transfer');

  await phone.fillFields({ Mince: '1,5' });
  await phone.tapButton('Confirm receipt');

  await expect(phone.getByRole('group', 'Transfer')).toContainText(
    'waste at Market Hall: €3.25',
  );
  expect(await getStockQuantities(shop, shop.mince)).toEqual([
    '8.000',
    '1.500',
  ]);
});

test('cancelling a transfer in transit returns its stock', async ({
  phone,
  shop,
}) => {
  await sendMince(shop);
  await phone.tapButton(/^To High Street/);

  await phone.tapButton('Cancel transfer');
  await phone.fillFields({ Reason: 'Van broke down' });
  await phone.tapButton('Cancel transfer');

  await expect(phone.getByRole('group', 'Transfer')).toContainText(
    'Van broke down',
  );
  expect(await getStockQuantities(shop, shop.mince)).toEqual([
    '10.000',
    '0.000',
  ]);
});

test('a quantity above the stock is pointed out while typing', async ({
  phone,
  shop,
}) => {
  await shop.api.post('/stores', { name: 'High Street' });
  await addStock(shop, '10');
  await phone.tapButton('New transfer');
  await phone.tapButton('Add item');
  await phone.tapButton(/^Mince/);

  await phone.fillFields({ Mince: '2500' });

  await expect(
    phone.getText(/^More than the 10.000\skg in stock$/),
  ).toBeVisible();
});

test('editing a new transfer after a lost response saves one draft', async ({
  phone,
  shop,
}) => {
  await shop.api.post('/stores', { name: 'High Street' });
  await phone.tapButton('New transfer');
  await phone.tapButton('Add item');
  await phone.tapButton(/^Mince/);
  await phone.fillFields({ Mince: '2' });
  await dropNextResponse(phone, 'POST', '**/api/transfers');
  await phone.tapButton('Save draft');
  await expect(phone.getText(/^Can't reach/)).toBeVisible();

  await phone.fillFields({ Mince: '3' });
  await phone.tapButton('Save draft');

  await expect(phone.getButton('Send transfer')).toBeVisible();
  expect((await shop.api.get('/transfers')).results).toMatchObject([
    { lines: [{ quantity: '3.000' }] },
  ]);
});

test('an item is created from the picker without losing the transfer', async ({
  phone,
  shop,
}) => {
  await shop.api.post('/stores', { name: 'High Street' });
  await phone.tapButton('New transfer');
  await phone.tapButton('Add item');
  await phone.tapButton(/^Mince/);
  await phone.fillFields({ Mince: '2' });
  await phone.tapButton('Add item');
  await phone.getByRole('searchbox').fill('Oxtail');

  await phone.tapButton('New item');
  await phone.tapButton('Category: Choose');
  await phone.chooseOption('Beef');
  await phone.fillFields({ 'Price per kg': '15.40' });
  await phone.tapButton('Save item');

  await expect(phone.getField('Mince')).toHaveValue('2');
  await phone.tapButton('Add item');
  await expect(phone.getButton(/^Oxtail €15.40/)).toBeVisible();
});
