import fs from 'node:fs/promises';

import { openTill } from './support/api';
import { enterMinceLabel, prepareScaleStore } from './support/counter';
import { expect, test } from './support/fixtures';

async function chargeMince(phone, grams = '750') {
  await phone.tapButton(/Mince/);
  await phone.tapKeys(grams);
  await phone.tapButton(/^Add and charge/);
}

test.beforeEach(async ({ phone, shop: _shop }) => {
  await phone.tapTab('Counter');
});

test('selling 0.750 kg for cash takes six taps', async ({
  phone,
  page,
  shop,
}) => {
  await openTill(shop);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => window.countTap()),
  );

  await chargeMince(phone);
  await phone.tapButton('Complete sale');

  await expect(phone.getText('Paid in cash')).toBeVisible();
  expect(tapCount).toBe(6);
});

test('a cash sale with no session opens the till and carries on', async ({
  phone,
  shop,
}) => {
  await chargeMince(phone);
  await phone.tapButton('Complete sale');

  await phone.fillFields({ 'Opening float': '28,6' });
  await phone.tapButton('Open till and complete sale');

  await expect(phone.getText('Paid in cash')).toBeVisible();
  const { results } = await shop.api.get('/cash-sessions');
  expect(results).toMatchObject([{ openingFloat: '28.60', expected: '37.60' }]);
});

test('change does not affect expected cash', async ({ phone, shop }) => {
  const session = await openTill(shop, '0');
  await chargeMince(phone, '5000');

  await phone.tapButton('€100');
  await phone.tapButton('Complete sale');

  await expect(phone.getByRole('heading', 'Change €40.00')).toBeVisible();
  expect(await shop.api.get(`/cash-sessions/${session.id}`)).toMatchObject({
    expected: '60.00',
  });
});

test('cash below the total is refused at its field', async ({ phone }) => {
  await chargeMince(phone);

  await phone.tapButton('Other');
  await phone.fillFields({ Amount: '8' });
  await phone.tapButton('Done');

  await expect(phone.getByRole('alert')).toHaveText('Enter at least €9.00.');
});

test('a line can be reweighed in Payment', async ({ phone }) => {
  await chargeMince(phone);

  await phone.tapButton(/^Mince/);
  await phone.tapKeys('500');
  await phone.tapButton('Update');

  await expect(phone.getByRole('group', 'Total to pay: €6.00')).toBeVisible();
});

test('a line can be removed in Payment', async ({ phone }) => {
  await phone.tapButton(/Burger/);
  await chargeMince(phone);

  await phone.tapButton(/^Mince/);
  await phone.tapButton('Remove');

  await expect(phone.getByRole('group', 'Total to pay: €2.21')).toBeVisible();
});

test('a double tap records one sale', async ({ phone, shop }) => {
  await openTill(shop);
  await chargeMince(phone);

  await phone.getButton('Complete sale').dblclick();

  await expect(phone.getText('Paid in cash')).toBeVisible();
  expect(await shop.api.get('/sales/summary')).toEqual({
    salesTotal: '9.00',
    ticketCount: 1,
  });
});

test('an outdated price updates the cart and says why', async ({
  phone,
  shop,
}) => {
  await chargeMince(phone);
  await shop.api.patch(`/items/${shop.mince.id}`, { price: '14.00' });

  await phone.tapButton('Complete sale');

  await expect(phone.getByRole('alert')).toContainText(
    'The price of Mince is now €14.00',
  );
  await expect(phone.getByRole('group', 'Total to pay: €10.50')).toBeVisible();
});

test('archiving the only item of a cart leads back to the counter', async ({
  phone,
  shop,
}) => {
  await chargeMince(phone);
  await shop.api.patch(`/items/${shop.mince.id}`, { active: false });

  await phone.tapButton('Complete sale');

  await expect(phone.getText('Mince is no longer sold.')).toBeVisible();
  await phone.tapButton('Back to the counter');
  await expect(phone.getButton(/Burger/)).toBeVisible();
});

test('a label in a store with scale tickets asks for the payment point and carries on', async ({
  phone,
  shop,
}) => {
  await prepareScaleStore(shop);
  await phone.page.reload();
  await phone.tapTab('Counter');
  await enterMinceLabel(phone);
  await phone.tapButton('Charge €9.03');
  await phone.chooseOption('Card');
  await phone.tapButton('Complete sale');

  await phone.chooseOption(/^At the counter/);
  await phone.tapButton('Save');

  await expect(phone.getByRole('group', 'Total: €9.03')).toBeVisible();
  expect((await shop.api.get('/sales?source=app')).results).toMatchObject([
    { total: '9.03', method: 'card' },
  ]);
});

test('a long cart keeps the payment method in view', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 360, height: 640 });
  for (const grams of ['1', '2', '3', '4', '5']) {
    await phone.tapButton(/Mince/);
    await phone.tapKeys(grams);
    await phone.tapButton('Add');
  }

  await phone.tapButton(/^Charge/);

  await expect(phone.getByRole('radio', 'Card')).toBeInViewport({ ratio: 1 });
});

test('cash that no longer covers the total shows what is still to pay', async ({
  phone,
}) => {
  await chargeMince(phone);
  await phone.tapButton('€10');

  await phone.tapButton(/^Mince/);
  await phone.tapButton(/^1\skg$/);
  await phone.tapButton('Update');

  await expect(phone.getButton('Still to pay €2.00')).toBeDisabled();
});

test('a customer created in Payment is chosen for the sale', async ({
  phone,
}) => {
  await chargeMince(phone);
  await phone.chooseOption('Account');

  await phone.tapButton('New customer');
  await phone.fillFields({ Name: 'La Plaza', 'Credit limit': '100' });
  await phone.tapButton('Save');
  await phone.tapButton('Complete sale');

  await expect(phone.getByRole('group', 'Customer: La Plaza')).toBeVisible();
});

test('each barcode from a keyboard scanner adds its item', async ({
  phone,
}) => {
  await phone
    .getByRole('searchbox')
    .pressSequentially('8437000010012\n8437000010012\n');

  await expect(phone.getButton('Charge €4.42')).toBeVisible();
});

test('the ticket shows tax by rate', async ({ phone, shop }) => {
  await shop.createItem({
    name: 'Wine',
    unit: 'unit',
    price: '28.90',
    taxRate: '22',
  });
  await phone.tapButton(/Wine/);
  await chargeMince(phone);

  await phone.chooseOption('Card');
  await phone.tapButton('Complete sale');

  await expect(
    phone.getByRole('group', 'Includes tax at 10% on €8.18: €0.82'),
  ).toBeVisible();
  await expect(
    phone.getByRole('group', 'Includes tax at 22% on €23.69: €5.21'),
  ).toBeVisible();
});

test('the ticket is shared as an image', async ({ phone, page, shop }) => {
  await openTill(shop);
  await chargeMince(phone);
  await phone.tapButton('Complete sale');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tapButton('Share'),
  ]);

  const image = await fs.readFile(await download.path());
  expect([download.suggestedFilename(), image.toString('ascii', 1, 4)]).toEqual(
    ['ticket-1.png', 'PNG'],
  );
});
