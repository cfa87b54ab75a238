import { createSale } from './support/api';
import { fetchAsOwner } from './support/fetchAsOwner';
import { expect, test } from './support/fixtures';
import { createSupplier, receiveDelivery } from './support/purchasing';
import {
  addSideOfBeef,
  importItems,
  openMinceStock,
  sendMince,
} from './support/stock';

test('a movement opens its sale', async ({ phone, shop }) => {
  await createSale(shop);
  await openMinceStock(phone);

  await phone.tapButton(/^Sale .*#1.*−0.750\skg/);

  await expect(phone.getButton('Void sale')).toBeVisible();
});

test('a movement opens its delivery note', async ({ phone, shop }) => {
  await receiveDelivery(shop, await createSupplier(shop));
  await openMinceStock(phone);

  await phone.tapButton(/^Delivery .*A-1.*\+10.000\skg/);

  await expect(phone.getText('Sierra Meats')).toBeVisible();
});

test('a movement opens its transfer', async ({ phone, shop }) => {
  await sendMince(shop);
  await openMinceStock(phone);

  await phone.tapButton(/^Transfer sent .*−2.000\skg/);

  await expect(phone.getText('Market Hall → High Street')).toBeVisible();
});

test('a movement opens its cutting', async ({ phone, shop }) => {
  const { side } = await addSideOfBeef(shop);
  await shop.api.post('/cuttings', {
    storeId: shop.store.id,
    itemId: side.id,
    quantity: '100',
    lines: [{ itemId: shop.mince.id, quantity: '50' }],
  });
  await openMinceStock(phone);

  await phone.tapButton(/^Cutting .*\+50.000\skg/);

  await expect(phone.getButton('Cancel cutting')).toBeVisible();
});

test('a movement opens its count', async ({ phone, shop }) => {
  const { id } = await shop.api.post('/stock-counts', {
    storeId: shop.store.id,
  });
  await fetchAsOwner(
    shop,
    'PUT',
    `/stock-counts/${id}/lines/${shop.mince.id}`,
    {
      quantity: '2',
    },
  );
  await shop.api.post(`/stock-counts/${id}/confirm`);
  await openMinceStock(phone);

  await phone.tapButton(/^Stock count .*\+2.000\skg/);

  await expect(phone.getByRole('group', 'Difference at cost')).toContainText(
    '€13.00',
  );
});

test('a movement opens its import', async ({ phone, shop }) => {
  await importItems(shop, [
    'Name,Category,Unit,Price,Stock',
    'Mince,Beef,kg,12.00,7',
  ]);
  await openMinceStock(phone);

  await phone.tapButton(/^Imported stock .*\+7.000\skg/);

  await expect(phone.getText(/items\.csv/)).toBeVisible();
});
