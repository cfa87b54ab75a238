import { readFile } from 'node:fs/promises';

import { generateLogin } from './support/api';
import { expect, test } from './support/fixtures';
import { createEmployee, openEmployee, readCode } from './support/staff';
import { openFromMore } from './support/navigation';

async function resetPassword(phone, { email, code }) {
  await phone.page.goto('/');
  await phone.fillFields({ 'E-mail': email });
  await phone.tapButton('Forgot your password?');
  await phone.fillFields({
    'Reset or recovery code': code,
    'New password': 'a new password',
  });
  await phone.tapButton('Save and sign in');
}

test('an invited employee joins with the shared code and lands on My Time', async ({
  phone,
  secondPhone,
  shop,
}) => {
  await openFromMore(phone, /^Employees/);
  await phone.tapButton('Invite employee');
  await phone.fillFields({ Name: 'Lucía Martín', 'Hourly cost': '12,5' });
  await phone.getByRole('switch', 'Can sell').click();
  await phone.tapButton('Create invite code');
  const code = await readCode(phone);
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Share code');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(code);

  await secondPhone.page.goto('/');
  await secondPhone.tapTab('Invite code');
  const { email, password } = generateLogin();
  await secondPhone.fillFields({
    'Invite code': code.toLowerCase(),
    'E-mail': email,
    'Choose a password': password,
  });
  await secondPhone.tapButton('Join the team');

  await expect(secondPhone.getButton('Clock in')).toBeVisible();
  await expect(secondPhone.getByRole('tab')).toHaveText([
    'My Time',
    'Leave',
    'More',
  ]);
  await expect(phone.getText(email)).toBeVisible();
  expect((await shop.api.get('/members')).results[1].hourlyCost).toBe('12.50');
});

test("a promoted employee's phone changes to the owner's tabs", async ({
  phone,
  secondPhone,
  shop,
}) => {
  const { login } = await createEmployee(shop);
  await secondPhone.signIn(login);
  await secondPhone.tapButton('See all');
  await openEmployee(phone);
  await phone.tapButton('Edit employee');

  await phone.chooseOption(/^Owner/);
  await phone.tapButton('Save');
  await expect(secondPhone.getByRole('tab', 'Home')).toBeVisible();
});

test("a demoted owner's phone leaves an unsaved owner form", async ({
  secondPhone,
  shop,
}) => {
  const { login, member } = await createEmployee(shop, { role: 'owner' });
  await secondPhone.signIn(login);
  await openEmployee(secondPhone);
  await secondPhone.tapButton('Edit employee');
  await secondPhone.fillFields({ 'Hourly cost': '20' });

  await shop.api.patch(`/members/${member.id}`, { role: 'employee' });

  await expect(secondPhone.getByRole('tab')).toHaveText([
    'My Time',
    'Counter',
    'Leave',
    'More',
  ]);
});

test('disabling an employee signs their phone out', async ({
  phone,
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn((await createEmployee(shop)).login);
  await openEmployee(phone);
  await phone.tapButton('Edit employee');

  await phone.tapButton('Disable account');
  await phone.tapButton('Disable');

  await expect(secondPhone.getButton('Sign in')).toBeVisible();
});

test("an employee resets their password with an owner's code", async ({
  phone,
  secondPhone,
  shop,
}) => {
  const { login } = await createEmployee(shop);
  await openEmployee(phone);
  await phone.tapButton('Password reset code');
  await phone.tapButton('Create code');

  await resetPassword(secondPhone, {
    email: login.email,
    code: await readCode(phone),
  });

  await expect(secondPhone.getButton('Clock in')).toBeVisible();
});

test("an owner's recovery code signs them in and ends their other sign-in", async ({
  phone,
  secondPhone,
  shop,
}) => {
  await openFromMore(phone, 'Settings');
  await phone.tapButton(/^Recovery code/);
  await phone.fillFields({ 'Current password': shop.login.password });
  await phone.tapButton('Create recovery code');

  await resetPassword(secondPhone, {
    email: shop.login.email,
    code: await readCode(phone),
  });

  await expect(secondPhone.getByRole('tab', 'Home')).toBeVisible();
  await expect(phone.getButton('Sign in')).toBeVisible();
});
