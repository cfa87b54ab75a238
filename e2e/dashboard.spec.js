import { createSale, registerBusiness } from './support/api';
import { expect, test } from './support/fixtures';

test('a sale appears on a Dashboard that another API process serves', async ({
  phone,
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn(shop.login, '/?server=/second-api');
  await expect(secondPhone.getText('Live')).toBeVisible();
  await expect(secondPhone.getButton(/^Make your first sale/)).toBeVisible();

  await phone.tapTab('Counter');
  await phone.tapButton(/Burger/);
  await phone.tapButton('Charge €2.21');
  await phone.chooseOption('Card');
  await phone.tapButton('Complete sale');

  await expect(secondPhone.getButton(/^Sales today/)).toContainText('€2.21');
  await expect(secondPhone.getButton(/^Burger .* Card €2.21$/)).toBeVisible();
});

test('the store picker switches the figures', async ({ phone, shop }) => {
  const store = await shop.api.post('/stores', { name: 'High Street' });
  await createSale({ ...shop, store });

  await phone.tapButton('Store: Market Hall');
  await phone.chooseOption('High Street');

  await expect(phone.getButton(/^Sales today/)).toContainText('€9.00');
});

test("the sales tile opens today's sales", async ({ phone, shop }) => {
  await createSale(shop);

  await phone.tapButton(/^Sales today/);

  await expect(
    phone.getByRole('group', 'Total: €9.00, 1 ticket'),
  ).toBeVisible();
});

test('the setup guide leads a new owner to the item form', async ({
  phone,
}) => {
  await phone.signIn((await registerBusiness()).login);
  await expect(phone.getText('0 of 3')).toBeVisible();

  await phone.tapButton(/^Add your first item/);
  await phone.tapButton('Add item');

  await expect(phone.getByRole('heading', 'New item')).toBeVisible();
});

test('the setup guide ends after the first sale and the recovery code', async ({
  phone,
  shop,
}) => {
  await expect(phone.getText('First item added')).toBeVisible();

  await phone.tapButton(/^Make your first sale/);
  await phone.tapButton(/Burger/);
  await phone.tapButton('Charge €2.21');
  await phone.chooseOption('Card');
  await phone.tapButton('Complete sale');
  await phone.tapButton('New sale');
  await phone.tapTab('Home');
  await phone.tapButton('Create your recovery code');
  await phone.fillFields({ 'Current password': shop.login.password });
  await phone.tapButton(/^Create/);
  await phone.tapButton(/saved/);

  await expect(phone.getButton(/^Sales today/)).toContainText('€2.21');
  await expect(phone.getText(/Get started|recovery code/)).toHaveCount(0);
});

test('a day without completed sales prompts to make one', async ({
  phone,
  shop,
}) => {
  const sale = await createSale(shop);

  await shop.api.post(`/sales/${sale.id}/void`, { reason: 'Wrong item' });

  await expect(phone.getText('No sales yet today')).toBeVisible();
  await expect(phone.getButton('Make a sale')).toBeVisible();
});
