// Forms that are saved again after the server committed them but its response was lost.
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/navigation';
import { createCustomer, dropNextResponse } from './support/purchasing';

const FORMS = [
  {
    path: '/customers',
    buttonNames: [/^Customers/, 'Add customer'],
    values: { Name: 'Paco', 'Credit limit': '100' },
    submitTitle: 'Save customer',
  },
  {
    path: '/suppliers',
    buttonNames: [/^Suppliers/, 'Add supplier'],
    values: { Name: 'Paco' },
    submitTitle: 'Save supplier',
  },
  {
    path: '/members',
    buttonNames: [/^Employees/, 'Invite employee'],
    values: { Name: 'Paco' },
    submitTitle: 'Create invite code',
  },
];

async function submitWithLostResponse(phone, { path, values, submitTitle }) {
  await phone.fillFields(values);
  await dropNextResponse(phone, 'POST', `**/api${path}`);
  await phone.tapButton(submitTitle);
  await expect(phone.getText(/^Can't reach/)).toBeVisible();
}

async function submitAgain(phone, { submitTitle }) {
  await phone.tapButton(submitTitle);
  await expect(phone.getField('Name')).toBeHidden();
}

async function listCreatedNames(shop, path) {
  const { results } = await shop.api.get(path);
  return results.map(({ name }) => name).filter(name => /^Paco/.test(name));
}

async function openNewCustomerSheet(phone) {
  await phone.tapTab('Counter');
  await phone.tapButton(/Mince/);
  await phone.tapKeys('750');
  await phone.tapButton(/^Add and charge/);
  await phone.chooseOption('Account');
  await phone.tapButton('New customer');
}

for (const form of FORMS) {
  test(`${form.path}: saving again creates one record`, async ({
    phone,
    shop,
  }) => {
    await openFromMore(phone, ...form.buttonNames);
    await submitWithLostResponse(phone, form);

    await submitAgain(phone, form);

    expect(await listCreatedNames(shop, form.path)).toEqual(['Paco']);
  });

  test(`${form.path}: saving an edited form updates that record`, async ({
    phone,
    shop,
  }) => {
    await openFromMore(phone, ...form.buttonNames);
    await submitWithLostResponse(phone, form);
    await phone.fillFields({ Name: 'Paco Ruiz' });

    await submitAgain(phone, form);

    expect(await listCreatedNames(shop, form.path)).toEqual(['Paco Ruiz']);
  });
}

test("saving the counter's new customer again creates one record", async ({
  phone,
  shop,
}) => {
  const form = { ...FORMS[0], submitTitle: 'Save' };
  await openNewCustomerSheet(phone);
  await submitWithLostResponse(phone, form);

  await submitAgain(phone, form);

  expect(await listCreatedNames(shop, '/customers')).toEqual(['Paco']);
});

test("the counter's new customer cannot take a listed name", async ({
  phone,
  shop,
}) => {
  await createCustomer(shop);
  const listResponse = phone.page.waitForResponse('**/api/customers?*');
  await openNewCustomerSheet(phone);
  await (await listResponse).finished();
  await phone.fillFields({ Name: 'casa paco', 'Credit limit': '100' });

  await phone.tapButton('Save');

  await expect(
    phone.getText('Casa Paco is already on your list.'),
  ).toBeVisible();
});
