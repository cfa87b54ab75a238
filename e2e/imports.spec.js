import { expect, test } from './support/fixtures';
import { openUploadPage, uploadFile } from './support/imports';

async function openImports(phone, kind) {
  await phone.tapTab('More');
  await phone.tapButton(/^Imports/);
  await expect(phone.getButton('Upload a file')).toBeVisible();
  await phone.tapTab(kind);
}

async function uploadThroughLink(phone, lines) {
  await phone.tapButton('Upload a file');
  await uploadFile(
    await openUploadPage(phone, 'On this phone'),
    'file.csv',
    lines,
  );
}

test('an item file is previewed with its errors and imported on confirmation', async ({
  phone,
  shop,
}) => {
  const listPrices = async () =>
    (await shop.api.get('/items')).results.map(item => item.price);
  await openImports(phone, 'Items');

  await uploadThroughLink(phone, [
    'Name;Category;Unit;Price',
    'Mince;Beef;kg;13,20',
    'Jamón;Pork;kg;39,90',
    'Hamper;Gifts;unit;variable',
  ]);

  await expect(
    phone.getText('Row 4, column Price, “variable”: Enter a number.'),
  ).toBeVisible();
  await phone.tapButton('Updated · 1');
  await expect(phone.getText('Price: 12.00 → 13.20')).toBeVisible();
  expect(await listPrices()).toEqual(['2.21', '12.00']);
  await phone.tapButton('Import 2 items');
  await expect(phone.getButton('Done')).toBeVisible();
  expect(await listPrices()).toEqual(['2.21', '13.20', '39.90']);
});

test('an ambiguous date is asked about once', async ({ phone, shop }) => {
  const lines = [
    'Date,PLU,Weight,Price,Total',
    '01/02/2026 10:30,101,750,12.00,9.00',
  ];
  await openImports(phone, 'Scale tickets');
  await uploadThroughLink(phone, lines);

  await phone.tapButton('Answer');
  await phone.chooseOption(/^Day first/);
  await phone.tapButton('Update preview');
  await phone.tapButton('Import 1 ticket');
  await phone.tapButton('Done');
  await uploadThroughLink(phone, lines);

  await expect(phone.getText('Already received.')).toBeVisible();
  expect((await shop.api.get('/sales')).results).toMatchObject([
    { at: '2026-02-01T09:30:00Z', total: '9.00' },
  ]);
});

test('the app says when imports are unavailable', async ({
  phone,
  page,
  shop,
}) => {
  await page.route('**/imports/availability', route =>
    route.fulfill({ json: { isAvailable: false } }),
  );

  await openImports(phone, 'Items');

  await expect(phone.getText(shop.store.name)).toBeVisible();
  await expect(phone.getByRole('alert')).toContainText(
    'Imports are unavailable',
  );
  await expect(phone.getButton('Upload a file')).toBeDisabled();
});
