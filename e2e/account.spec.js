import { generateLogin } from './support/api';
import { expect, test } from './support/fixtures';

test('a wrong password is reported under its field', async ({ phone }) => {
  await phone.page.goto('/');
  await phone.fillFields({
    'E-mail': generateLogin().email,
    Password: 'wrong password',
  });

  await phone.tapButton('Sign in');

  await expect(phone.getByRole('alert')).toHaveText(
    "That e-mail and password don't match.",
  );
});

test('a business can be created with several stores', async ({ phone }) => {
  const { email, password } = generateLogin();
  await phone.page.goto('/');
  await phone.tapButton('Create your business');
  await phone.tapButton('Add another store');
  await phone.tapButton('Add another store');
  await phone.fillFields({
    'Business name': 'Fruta Fresca',
    'Tax rate': '4',
    'Store name': 'Centro',
    'Store 2': 'Mistake',
    'Store 3': 'Puerto',
    'Your name': 'Marta',
    'E-mail': email,
    Password: password,
  });
  await phone.tapButton('Remove store 2');

  await phone.tapButton('Create business');

  await phone.tapButton('Store: Centro');
  await expect(phone.getByRole('radio')).toHaveText(['Centro', 'Puerto']);
});

test('a restart keeps the owner signed in', async ({ phone, shop: _shop }) => {
  await phone.page.reload();

  await expect(phone.getText('Live')).toBeVisible();
});
