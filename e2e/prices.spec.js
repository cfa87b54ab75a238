import { expect, test } from './support/fixtures';

async function typeChange(phone, label, amount, direction = 'Increase') {
  await phone.tapButton(/^Price change:/);
  await phone.tapTab(direction);
  await phone.fillFields({ [label]: amount });
  await phone.tapButton('Done');
}

async function previewBeef(phone) {
  await phone.tapButton(/^Choose items/);
  await phone.chooseOption('Beef');
  await typeChange(phone, 'Percent', '10');
  await expect(phone.getText('€12.00 → €13.20')).toBeVisible();
}

async function getPrices({ api }) {
  const { results } = await api.get('/items');
  return Object.fromEntries(results.map(item => [item.name, item.price]));
}

test.beforeEach(async ({ phone, shop: _shop }) => {
  await phone.tapTab('More');
  await phone.tapButton(/^Bulk prices/);
});

test('check 6: +10% on Beef previews Mince at 13.20, and confirming updates it', async ({
  phone,
  shop,
}) => {
  await previewBeef(phone);

  await phone.getButton('Update 2 prices').dblclick();

  await expect(phone.getText('2 prices changed')).toBeVisible();
  expect(await getPrices(shop)).toEqual({ Mince: '13.20', Burger: '2.43' });
  await phone.tapButton('Print labels for these items');
  await expect(phone.getText('€13.20 / kg')).toBeVisible();
  await expect(phone.getButton('Preview 2 labels')).toBeVisible();
});

test('a fixed cut of chosen items warns about the cost and can be undone', async ({
  phone,
  shop,
}) => {
  await phone.tapButton(/^Choose items/);
  await phone.tapButton('Pick from all items');
  await phone.getByRole('checkbox', /Mince/).click();
  await phone.tapButton('Done');
  await phone.tapTab('Fixed amount');

  await typeChange(phone, 'Fixed amount', '12', 'Decrease');
  await expect(phone.getByRole('alert')).toHaveText(
    'Mince would go from €12.00 to €0.00. A price must be at least €0.01.',
  );
  await expect(phone.getButton('Update prices')).toBeDisabled();

  await typeChange(phone, 'Fixed amount', '5,6', 'Decrease');
  await expect(phone.getByRole('alert')).toHaveText(
    '1 item would sell below cost',
  );
  await phone.tapButton('Update 1 price');
  await phone.tapButton('Undo this change');
  expect(await getPrices(shop)).toEqual({ Mince: '6.40', Burger: '2.21' });

  await phone.tapButton('Undo');
  await expect(phone.getText('Undone')).toBeVisible();
  expect(await getPrices(shop)).toEqual({ Mince: '12.00', Burger: '2.21' });
});

test('confirming again after a lost response opens the change that was applied', async ({
  phone,
  page,
  shop,
}) => {
  await previewBeef(phone);
  await page.route(
    '**/api/price-changes',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.tapButton('Update 2 prices');
  await expect(phone.getText('€13.20 → €14.52')).toBeVisible();

  await phone.tapButton('Update 2 prices');

  await expect(phone.getButton('Undo this change')).toBeVisible();
  await expect(phone.getText('€12.00 → €13.20')).toBeVisible();
  expect(await getPrices(shop)).toEqual({ Mince: '13.20', Burger: '2.43' });
});

test('a price edited after the preview refuses the change and reloads the preview', async ({
  phone,
  page,
  shop,
}) => {
  await previewBeef(phone);
  await page.route('**/api/price-changes', async route => {
    await shop.api.patch(`/items/${shop.mince.id}`, { price: '20.00' });
    await route.continue();
  });

  await phone.tapButton('Update 2 prices');

  await expect(phone.getText(/^Mince is now €20.00, not €12.00/)).toBeVisible();
  await expect(phone.getText('€20.00 → €22.00')).toBeVisible();
  expect(await getPrices(shop)).toEqual({ Mince: '20.00', Burger: '2.21' });
});
