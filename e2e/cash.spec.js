import { createSale, openTill } from './support/api';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, shop }) => {
  await openTill(shop, '50.00');
  await phone.tapButton(/^Cash in till/);
});

test('cash out accepts a decimal comma', async ({ phone }) => {
  await phone.tapButton('Cash out');
  await phone.fillFields({ Amount: '1,5', Reason: 'Coffee' });

  await phone.tapButton('Save');

  await expect(
    phone.getByRole('group', 'Cash in and out: −€1.50'),
  ).toBeVisible();
});

test('a number field keeps a separator while it is typed', async ({
  phone,
}) => {
  await phone.tapButton('Cash in');
  const field = phone.getField('Amount');

  await field.pressSequentially('12.');
  await expect(field).toHaveValue('12.');
  await field.pressSequentially('5');
  await expect(field).toHaveValue('12.5');
});

test('a third decimal is refused under its field, which keeps the input', async ({
  phone,
}) => {
  await phone.tapButton('Cash in');
  await phone.fillFields({ Amount: '1,234', Reason: 'Coins' });

  await phone.tapButton('Save');

  await expect(phone.getByRole('alert')).toHaveText(
    'Use at most 2 decimals and no thousands separator.',
  );
  await expect(phone.getField('Amount')).toHaveValue('1,234');
});

test("expected cash follows another phone's sale", async ({ phone, shop }) => {
  const expectedCash = phone.getByRole('group', 'Expected in the till');
  await expect(expectedCash).toContainText('€50.00');

  await createSale(shop, { method: 'cash' });

  await expect(expectedCash).toContainText('€59.00');
});

test('a correction after closing shows beside the difference', async ({
  phone,
  shop,
}) => {
  const sale = await createSale(shop, { method: 'cash' });
  await phone.tapButton('Count and close');
  await phone.fillFields({ 'Counted cash': '50' });
  await phone.tapButton('Close the till');
  const difference = phone.getByRole('group', 'Difference');
  await expect(difference).toContainText('−€9.00');

  await shop.api.post(`/sales/${sale.id}/void`, {
    reason: 'Entered twice',
    isCashRefunded: false,
  });

  await expect(difference).toContainText('Adjusted difference: €0.00');
});

test('cash out above the expected cash shows a warning', async ({ phone }) => {
  await phone.tapButton('Cash out');

  await phone.fillFields({ Amount: '50,01' });

  await expect(
    phone.getText(/^This till should hold only €50.00/),
  ).toBeVisible();
});
