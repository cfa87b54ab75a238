import { createSale } from './support/api';
import { expect, test } from './support/fixtures';
import {
  addStock,
  getStockQuantities,
  importItems,
  openMinceStock,
  tapSheetButtons,
} from './support/stock';

test('every tap on the low-stock tile shows the low items', async ({
  phone,
  shop,
}) => {
  await addStock(shop, '10');
  const rows = phone.getButton(/^(Burger|Mince)/);
  await phone.tapButton(/^Low stock/);
  await expect(rows).toHaveText([/^Burger/]);
  await phone.tapButton('All');
  await phone.getByRole('searchbox').fill('mince');
  await expect(rows).toHaveText([/^Mince/]);

  await phone.tapTab('Home');
  await phone.tapButton(/^Low stock/);

  await expect(rows).toHaveText([/^Burger/]);
});

test('an adjustment needs a reason and joins the history', async ({
  phone,
  shop,
}) => {
  await addStock(shop, '10');
  await openMinceStock(phone);
  await phone.tapButton('Adjust stock');
  await phone.tapTab('Remove');
  await phone.fillFields({ Weight: '1,5' });
  await phone.tapButton('Save');
  await expect(phone.getByRole('alert')).toHaveText('This is required.');

  await phone.fillFields({ Reason: 'Tasting' });
  await phone.tapButton('Save');

  await expect(phone.getByRole('group', 'In stock')).toContainText('8.500 kg');
  await expect(phone.getText(/Ana · Tasting$/)).toBeVisible();
});

test("another store's stock is not shown while the chosen store loads", async ({
  phone,
  page,
  shop,
}) => {
  await shop.api.post('/stores', { name: 'High Street' });
  await addStock(shop, '10');
  await phone.tapTab('Items');
  await phone.tapTab('Stock');
  await expect(phone.getButton(/^Mince/)).toContainText('10.000 kg');
  await page.route('**/api/stock?*', () => {});

  await phone.tapButton('Change store');
  await phone.chooseOption('High Street');

  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(phone.getButton(/^Mince/)).toHaveCount(0);
});

for (const tab of ['Catalogue', 'Stock']) {
  test(`a search of the scrolled ${tab} tab starts at its first result`, async ({
    phone,
    page,
    shop,
  }) => {
    await importItems(shop, [
      'Name,Category,Unit,Price',
      ...Array.from(
        { length: 40 },
        (_, index) => `Cut ${index + 10},Beef,kg,9.00`,
      ),
    ]);
    await phone.tapTab('Items');
    await phone.tapTab(tab);
    await phone.getButton(/^Cut 10/).hover();
    await page.mouse.wheel(0, 4000);
    await expect(phone.getButton(/^Cut 10/)).not.toBeInViewport();

    await phone.getByRole('searchbox').fill('cut');

    await expect(phone.getButton(/^Cut 10/)).toBeInViewport();
  });
}

test('an item not sold here leaves the counter and the low-stock count', async ({
  phone,
  shop: _shop,
}) => {
  await openMinceStock(phone);

  await phone.getByRole('switch', 'Sold here').click();

  await expect(phone.getByRole('group', 'In stock')).toContainText(
    'Not sold here',
  );
  await phone.tapButton('Back');
  await phone.tapTab('Counter');
  await expect(phone.getButton(/Burger|Mince/)).toHaveText([/Burger/]);
  await phone.tapTab('Home');
  await expect(phone.getButton(/^Low stock/)).toContainText('1 item');
});

test('waste is valued at cost and leaves the stock', async ({
  phone,
  shop,
}) => {
  await addStock(shop, '10');
  await phone.tapTab('More');
  await phone.tapButton(/^Waste/);

  await phone.tapButton('Record waste');
  await phone.tapButton(/^Mince/);
  await phone.tapKeys('750');
  await phone.tapButton('Next');
  await phone.chooseOption('Spoiled');
  await phone.tapButton('Save');

  await expect(
    phone.getButton(/^Mince 0.750\skg · Spoiled €4.88/),
  ).toBeVisible();
  expect(await getStockQuantities(shop, shop.mince)).toEqual(['9.250']);
});

test('waste is cancelled from its movement', async ({ phone, shop }) => {
  await shop.api.post('/waste', {
    storeId: shop.store.id,
    itemId: shop.mince.id,
    quantity: '0.750',
    reason: 'trim',
  });
  await openMinceStock(phone);
  await phone.tapButton(/^Waste /);

  await phone.tapButton('Cancel this waste');
  await phone.fillFields({ Reason: 'Wrong item' });
  await phone.tapButton('Cancel this waste');

  await expect(phone.getButton(/^Waste cancelled .*Wrong item/)).toBeVisible();
  expect(await getStockQuantities(shop, shop.mince)).toEqual(['0.000']);
});

test('a count resumes after a restart and keeps a sale made since counting', async ({
  phone,
  shop,
}) => {
  await addStock(shop, '10');
  await phone.tapTab('More');
  await phone.tapButton(/^Stock counts/);
  await phone.tapButton('Start a count');
  await phone.chooseOption('Beef');
  await phone.tapButton(/^Burger/);
  await phone.tapButton('None left');
  await tapSheetButtons(phone, 'Mince', [...'9500', 'Save']);
  await expect(phone.getText('2 of 2 counted')).toBeVisible();
  await createSale(shop, { quantity: '2' });

  await phone.page.reload();
  await phone.tapTab('More');
  await phone.tapButton(/^Stock counts/);
  await phone.tapButton(/^Beef .*In progress/);
  await phone.tapButton('Review differences');
  await expect(phone.getText('−0.500 kg')).toBeVisible();
  await expect(phone.getByRole('group', 'Difference at cost')).toContainText(
    '−€3.25',
  );
  await phone.tapButton('Confirm count');
  await phone.tapButton('Update stock');

  await expect(phone.getButton(/^Beef .*−€3.25 Confirmed/)).toBeVisible();
  expect(await getStockQuantities(shop, shop.mince)).toEqual(['7.500']);
});
