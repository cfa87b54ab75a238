import { createSale, generateLogin, openTill } from './support/api';
import { expect, test } from './support/fixtures';

test('check 1: a new owner creates a business and an item with stock 0', async ({
  phone,
}) => {
  const { email, password } = generateLogin();
  await phone.page.goto('/');
  await phone.tapButton('Create your business');
  await phone.fillFields({
    'Business name': 'Ortega Butchers',
    'Tax rate': '10',
    'Store name': 'Market Hall',
    'Your name': 'Ana Ortega',
    'E-mail': email,
    Password: password,
  });
  await phone.tapButton('Create business');

  await phone.tapTab('Items');
  await expect(phone.getByRole('heading', 'Add your first item')).toBeVisible();
  await phone.tapButton('Add item');
  await phone.fillFields({ Name: 'Mince', 'Price per kg': '12.00' });
  await phone.tapButton('Category: Choose');
  await phone.fillFields({ 'Category name': 'Beef' });
  await phone.tapButton('Save');
  await phone.tapButton('Save item');

  await expect(phone.getByRole('heading', 'Beef')).toBeVisible();
  await expect(phone.getButton(/^Mince €12.00 \/ kg 0.000\skg/)).toBeVisible();
});

test('check 2: 0.750 kg sold in cash shows 9.00 and raises expected cash to 59.00', async ({
  phone,
  shop: _shop,
}) => {
  await phone.tapButton(/^Cash in till/);
  await phone.tapButton('Open the till');
  await phone.fillFields({ 'Opening float': '50' });
  await phone.tapButton('Open the till');
  await phone.tapButton('Back');

  await phone.tapTab('Counter');
  await phone.tapButton(/Mince/);
  await phone.tapKeys('750');
  await phone.tapButton('Add and charge €9.00');
  await phone.tapButton('Complete sale');
  await expect(phone.getByRole('group', 'Total: €9.00')).toBeVisible();

  await phone.tapButton('New sale');
  await phone.tapTab('Home');
  await phone.tapButton(/^Cash in till/);
  await expect(phone.getByRole('group', 'Expected in the till')).toContainText(
    '€59.00',
  );
});

test('check 3: closing with 58.00 shows −1.00 and makes the session read-only', async ({
  phone,
  shop,
}) => {
  await openTill(shop, '50.00');
  await createSale(shop, { method: 'cash' });

  await phone.tapButton(/^Cash in till/);
  await phone.tapButton('Count and close');
  await phone.fillFields({ 'Counted cash': '58.00' });
  await phone.tapButton('Close the till');

  await expect(phone.getByRole('group', 'Difference')).toContainText('−€1.00');
  await expect(
    phone.getButton(/^(Cash in|Cash out|Count and close)$/),
  ).toHaveCount(0);
});
