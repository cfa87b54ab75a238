import { createSale } from './support/api';
import { expect, test } from './support/fixtures';

test('a sale appears on a Dashboard that another API process serves', async ({
  phone,
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn(shop.login, '/?server=/second-api');
  await expect(secondPhone.getText('Live')).toBeVisible();
  await expect(secondPhone.getText('No sales yet today')).toBeVisible();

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
