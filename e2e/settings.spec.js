import { createSale } from './support/api';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, shop: _shop }) => {
  await phone.tapTab('More');
  await phone.tapButton('Settings');
});

test('business details appear on tickets', async ({ phone, shop }) => {
  await createSale(shop);
  await phone.tapButton(/^Business details/);
  await phone.fillFields({ 'Tax ID': 'B123', Address: 'Plaza Mayor 1' });

  await phone.tapButton('Save');

  await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapTab('Sales');
  await phone.tapButton(/^Mince/);
  await expect(phone.getText(/Plaza Mayor 1 · Tax ID B123/)).toBeVisible();
});

test('a new store appears in the list', async ({ phone }) => {
  await phone.tapButton(/^Stores/);
  await phone.tapButton('New store');
  await phone.fillFields({ 'Store name': 'High Street' });

  await phone.tapButton('Save');

  await expect(phone.getButton('High Street')).toBeVisible();
});

test('a tax rate can be changed for all of its items', async ({ phone }) => {
  await phone.tapButton(/^Taxes/);
  await phone.tapButton('10% 2 items');
  await phone.fillFields({ 'Tax rate': '7,5' });

  await phone.tapButton('Save');

  await expect(phone.getButton('7.5% 2 items')).toBeVisible();
});

test('the language applies to text and money, also after a restart', async ({
  phone,
}) => {
  await phone.tapButton(/^Language/);
  await phone.chooseOption('Español');
  await expect(phone.getByRole('heading', 'Ajustes')).toBeVisible();

  await phone.page.reload();

  await expect(phone.getButton(/^Ventas de hoy/)).toContainText('0,00 €');
});

test('a password change signs another phone out', async ({
  phone,
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn(shop.login);
  await phone.tapButton('Change password');
  await phone.fillFields({
    'Current password': shop.login.password,
    'New password': 'another password',
  });

  await phone.tapButton('Save');

  await expect(secondPhone.getButton('Sign in')).toBeVisible();
});

test('signing out returns to Sign-in, also after a restart', async ({
  phone,
}) => {
  await phone.tapButton('Sign out');
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(phone.getButton('Sign in')).toBeVisible();

  await phone.page.reload();

  await expect(phone.getButton('Sign in')).toBeVisible();
});
