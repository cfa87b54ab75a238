import { expect, test } from './support/fixtures';
import { createEmployee } from './support/staff';

const OWNER_TERMS = /\b(reports?|treasury|costs?|profit|margin|purchases)\b/i;

async function chargeMince(phone) {
  await phone.tapTab('Counter');
  await phone.tapButton(/Mince/);
  await phone.tapKeys('750');
  await phone.tapButton(/^Add and charge/);
}

test('check 11: an employee reaches no report, treasury or cost', async ({
  secondPhone: phone,
  shop,
}) => {
  const ownerTerms = phone.page.getByText(OWNER_TERMS);
  await phone.signIn((await createEmployee(shop)).login);
  await expect(phone.getByRole('tab')).toHaveText([
    'My Time',
    'Counter',
    'Leave',
    'More',
  ]);

  await chargeMince(phone);
  await phone.chooseOption('Card');
  await phone.tapButton('Complete sale');
  await phone.tapButton('New sale');
  await phone.tapTab('More');
  await phone.tapButton(/^Settings/);
  await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
  await expect(ownerTerms).toHaveCount(0);
  await phone.tapButton('Back');
  await phone.tapButton(/^My sales/);
  await phone.tapButton(/€9\.00/);
  await expect(phone.getText('Mince')).toBeVisible();

  await expect(ownerTerms).toHaveCount(0);
  const storage = await phone.page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(storage)).toContain('Mince');
  expect(JSON.stringify(storage)).not.toMatch(/cost"|profit/i);
});

test("check 11: the server refuses an employee's calls to them", async ({
  shop,
}) => {
  const { api } = await createEmployee(shop);

  for (const path of ['/reports/daily-sales', '/payments', '/items']) {
    await expect(api.get(path)).rejects.toThrow('forbidden');
  }
});

test('an employee cannot sell over a credit limit', async ({
  secondPhone: phone,
  shop,
}) => {
  await shop.api.post('/customers', { name: 'Casa Paco', creditLimit: '5.00' });
  await phone.signIn((await createEmployee(shop)).login);
  await chargeMince(phone);

  await phone.chooseOption('Account');
  await phone.tapButton(/^Casa Paco/);

  await expect(phone.getByRole('alert')).toContainText('owner');
  await expect(phone.getButton('Complete sale')).toBeDisabled();
});
