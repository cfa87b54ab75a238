import { expect, test } from './support/fixtures';
import { openFromTab } from './support/navigation';
import { createEmployee } from './support/staff';

async function chargeMinceToAccount(phone, shop, creditLimit) {
  const customer = await shop.api.post('/customers', {
    name: 'Mesón La Plaza',
    creditLimit,
  });
  await shop.api.post('/customers', { name: 'Hotel Alcázar', creditLimit });
  await phone.tapTab('Counter');
  await phone.tapButton(/Mince/);
  await phone.tapKeys('750');
  await phone.tapButton(/^Add and charge/);
  await phone.chooseOption('Account');
  await phone.getByRole('searchbox').fill('meson');
  await phone.tapButton(/of credit available/);
  await expect(phone.getButton(/^Mesón La Plaza/)).toBeVisible();
  return customer;
}

test("an account sale adds to the customer's balance", async ({
  phone,
  shop,
}) => {
  const customer = await chargeMinceToAccount(phone, shop, '100.00');

  await phone.tapButton('Complete sale');

  await expect(
    phone.getByRole('group', 'Customer: Mesón La Plaza'),
  ).toBeVisible();
  expect(await shop.api.get(`/customers/${customer.id}`)).toMatchObject({
    balance: '9.00',
  });
});

test('an owner overrides the credit limit, and the sale records it', async ({
  phone,
  shop,
}) => {
  await chargeMinceToAccount(phone, shop, '5.00');
  await expect(phone.getByRole('alert')).toContainText('over the credit limit');

  await phone.tapButton('Complete sale');
  await phone.tapButton('Allow sale');

  await expect(phone.getText('Charged to account')).toBeVisible();
  const [sale] = (await shop.api.get('/sales')).results;
  expect(sale.approvedBy).toBe(sale.memberId);
});

test("a sale's detail names the owner who overrode the credit limit", async ({
  phone,
  shop,
}) => {
  await chargeMinceToAccount(phone, shop, '5.00');
  await phone.tapButton('Complete sale');
  await phone.tapButton('Allow sale');
  await phone.tapButton('New sale');

  await openFromTab(phone, 'Sales', /^Mince .*#1$/);

  await expect(
    phone.getByRole('group', 'Allowed by: Ana Ortega'),
  ).toBeVisible();
});

test('an employee is told that only an owner can exceed the limit', async ({
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn((await createEmployee(shop)).login);

  await chargeMinceToAccount(secondPhone, shop, '5.00');

  await expect(secondPhone.getText(/Only an owner can allow it/)).toBeVisible();
});

test('an offline account sale that went over the limit is accepted in Review', async ({
  phone,
  shop,
}) => {
  const customer = await chargeMinceToAccount(phone, shop, '100.00');
  await phone.setOffline(true);
  await phone.tapButton('Complete sale');
  await shop.api.patch(`/customers/${customer.id}`, { creditLimit: '5.00' });
  await phone.setOffline(false);
  await expect(phone.getByRole('alert')).toContainText(
    'An owner will decide in Review',
  );

  await phone.tapButton('New sale');
  await phone.tapTab('Home');
  await phone.tapButton('1 thing needs your decision');
  await phone.tapButton(/^Sale not recorded/);
  await phone.tapButton('Accept');

  await expect(phone.getText('Nothing to review')).toBeVisible();
  expect(await shop.api.get(`/customers/${customer.id}`)).toMatchObject({
    balance: '9.00',
  });
});
