import { openTill, registerShop } from './support/api';
import { expect, test } from './support/fixtures';
import { presentCode, PRICE_LAYOUT, saveLabelLayouts } from './support/labels';
import { openFromTab, signInAndOpenFromMore } from './support/navigation';
import { createSupplier } from './support/purchasing';

// Both are labels of Mince, PLU 101.
const LABEL_OF_750_GRAMS = '2100101007507';
const LABEL_OF_9_03_EUROS = '2200101009034';
const WEIGHT_LAYOUT = {
  prefix: '21',
  pluDigits: 5,
  hasVerifier: false,
  valueType: 'weight',
  decimals: 3,
};

async function openCounterWithLayout(phone) {
  const shop = await registerShop();
  await openTill(shop);
  await saveLabelLayouts(shop, [PRICE_LAYOUT]);
  await phone.signIn(shop.login);
  await phone.tapTab('Counter');
  await expect(phone.getButton(/Mince/)).toBeVisible();
  return shop;
}

async function openWeightLayout(phone) {
  const shop = await registerShop();
  await saveLabelLayouts(shop, [WEIGHT_LAYOUT]);
  await signInAndOpenFromMore(
    phone,
    shop.login,
    'Settings',
    /^Scale labels/,
    /^Weight in the barcode/,
  );
}

async function listSaleLines({ api }) {
  const { results } = await api.get('/sales');
  return results.flatMap(sale =>
    sale.lines.map(line => [line.quantity, line.lineTotal]),
  );
}

test('a scanned scale label is a completed cash sale in three taps', async ({
  phone,
}) => {
  const shop = await openCounterWithLayout(phone);

  await phone.tapButton('Scan a barcode');
  await presentCode(phone, LABEL_OF_9_03_EUROS);
  await phone.tapButton('Charge €9.03');
  await phone.tapButton('Complete sale');

  await expect(phone.getText('Paid in cash')).toBeVisible();
  await expect.poll(() => listSaleLines(shop)).toEqual([['0.753', '9.03']]);
});

test('a keyboard scanner sells a scale label after an offline start', async ({
  phone,
  page,
}) => {
  const shop = await openCounterWithLayout(phone);
  await phone.setOffline(true);
  await page.reload();
  await phone.tapTab('Counter');

  await phone
    .getByRole('searchbox')
    .pressSequentially(`${LABEL_OF_9_03_EUROS}\n`);
  await phone.tapButton('Charge €9.03');
  await phone.tapButton('Complete sale');
  await expect(phone.getButton('New sale')).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(() => listSaleLines(shop)).toEqual([['0.753', '9.03']]);
});

test('an owner picks the reading of the first scale label', async ({
  phone,
  shop,
}) => {
  await phone.tapTab('Counter');
  await phone.tapButton('Scan a barcode');
  await presentCode(phone, LABEL_OF_750_GRAMS);

  await phone.chooseOption(/Mince · 0\.750\skg · €9\.00/);
  await phone.tapButton('Save and add to the sale');

  await expect(phone.getButton('Charge €9.00')).toBeVisible();
  expect((await shop.api.get('/business')).labelLayouts).toEqual([
    WEIGHT_LAYOUT,
  ]);
});

test('a layout is tried on a label before its edit is saved', async ({
  phone,
}) => {
  await openWeightLayout(phone);
  await phone.tapButton(/^After the PLU/);
  await phone.chooseOption(/^Price · 2 decimals/);
  await phone.fillFields({ 'Try a label': LABEL_OF_750_GRAMS });
  await expect(phone.getText('Mince · PLU 101 · €7.50')).toBeVisible();

  await phone.tapButton('Save layout');

  await expect(phone.getButton(/^Price in the barcode/)).toBeVisible();
});

test('a layout can be deleted', async ({ phone }) => {
  await openWeightLayout(phone);

  await phone.tapButton('Delete layout');
  await phone.tapButton('Delete');

  await expect(phone.getText('Sell a scale label in one scan')).toBeVisible();
});

test('an unknown code opens the item form with that barcode', async ({
  phone,
  shop: _shop,
}) => {
  await phone.tapTab('Counter');
  await phone.tapButton('Scan a barcode');
  await presentCode(phone, '050000463916');

  await phone.tapButton('Create item');

  await expect(phone.getField('Barcode')).toHaveValue('0050000463916');
});

test("a scan replaces the item form's barcode", async ({
  phone,
  shop: _shop,
}) => {
  await openFromTab(phone, 'Items', /^Burger/, 'Scan a barcode');

  await presentCode(phone, 'AH8888-100-42');

  await expect(phone.getField('Barcode')).toHaveValue('AH8888-100-42');
});

test('a scanned code starts a line of a delivery note', async ({
  phone,
  shop,
}) => {
  await createSupplier(shop);
  await phone.tapTab('More');
  await phone.tapButton('Delivery');
  await phone.tapButton(/^Supplier:/);
  await phone.getText('Sierra Meats').click();
  await phone.tapButton('Add items');

  await phone.tapButton('Scan a barcode');
  await presentCode(phone, shop.burger.barcode);

  await expect(phone.getByRole('dialog', 'Burger')).toBeVisible();
});
