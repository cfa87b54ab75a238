import { expect, test } from './support/fixtures';
import { addSideOfBeef } from './support/stock';

async function getQuantitiesAndCosts({ api, store }) {
  const { results } = await api.get(`/items?storeId=${store.id}`);
  return Object.fromEntries(
    results.map(item => [item.name, [item.stockQuantity, item.cost]]),
  );
}

async function openSavedCutting(phone, shop) {
  const { side, ribeye } = await addSideOfBeef(shop);
  await shop.api.post('/cuttings', {
    storeId: shop.store.id,
    itemId: side.id,
    quantity: '100',
    lines: [
      { itemId: ribeye.id, quantity: '20' },
      { itemId: shop.mince.id, quantity: '50' },
    ],
  });
  await phone.tapButton(/^Side of beef/);
}

test.beforeEach(async ({ phone, shop: _shop }) => {
  await phone.tapTab('More');
  await phone.tapButton(/^Cutting/);
});

test('a cutting shows its yield, moves the stock and sets the costs', async ({
  phone,
  shop,
}) => {
  await addSideOfBeef(shop);
  await phone.tapButton('New cutting');
  await phone.tapButton(/^Side of beef/);
  await phone.fillFields({ 'Weight of Side of beef': '100' });
  for (const [name, weight] of Object.entries({ Ribeye: '20', Mince: '50' })) {
    await expect(phone.getByRole('dialog')).toHaveCount(0);
    await phone.tapButton('Add a cut');
    await phone.tapButton(new RegExp(`^${name}`));
    await phone.fillFields({ [name]: weight });
  }
  await expect(phone.getByRole('group', 'Yield')).toContainText('70%');
  await expect(phone.getByRole('group', /^Loss: 30.000\skg/)).toBeVisible();
  await expect(phone.getText('Cost €15.00 / kg · was €19.00')).toBeVisible();

  await phone.tapButton('Confirm · yield 70%');

  await expect(phone.getButton('Cut another')).toBeVisible();
  expect(await getQuantitiesAndCosts(shop)).toMatchObject({
    'Side of beef': ['0.000', '6.00'],
    Ribeye: ['20.000', '15.00'],
    Mince: ['50.000', '6.00'],
  });
});

test('the next cutting starts from the last one and skips a blank cut', async ({
  phone,
  shop,
}) => {
  await openSavedCutting(phone, shop);
  await phone.tapButton('Cut another');
  await expect(phone.getText('Last time 20.000 kg')).toBeVisible();
  await phone.tapButton('Confirm cutting');
  await expect(
    phone.getText('Enter the weight of at least one cut.'),
  ).toBeVisible();

  await phone.fillFields({ 'Weight of Side of beef': '10', Mince: '7,5' });
  await phone.tapButton('Confirm · yield 75%');

  await expect(phone.getButton('Cut another')).toBeVisible();
  expect(await getQuantitiesAndCosts(shop)).toMatchObject({
    Ribeye: ['20.000', '15.00'],
    Mince: ['57.500', '8.00'],
  });
});

test('cancelling a cutting restores stock and costs', async ({
  phone,
  shop,
}) => {
  await openSavedCutting(phone, shop);

  await phone.tapButton('Cancel cutting');
  await phone.fillFields({ Reason: 'Wrong weight' });
  await phone.tapButton('Cancel cutting');

  await expect(phone.getText(/^Cancelled on .*Wrong weight/)).toBeVisible();
  expect(await getQuantitiesAndCosts(shop)).toMatchObject({
    'Side of beef': ['100.000', '6.00'],
    Ribeye: ['0.000', '19.00'],
  });
});

test('a preview that failed can be requested again', async ({
  phone,
  shop,
}) => {
  await openSavedCutting(phone, shop);
  await phone.tapButton('Cut another');
  await phone.page.route(
    '**/api/cuttings/preview',
    route => route.fulfill({ status: 500 }),
    { times: 1 },
  );
  await phone.fillFields({ 'Weight of Side of beef': '10', Mince: '8' });

  await phone.tapButton(/Tap to try again/);

  await expect(phone.getByRole('group', 'Yield')).toContainText('80%');
});
