import { expect, test } from './support/fixtures';
import { addStock, importItems, openMinceStock } from './support/stock';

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
