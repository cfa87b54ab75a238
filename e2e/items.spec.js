import { expect, test } from './support/fixtures';
import { dropNextResponse } from './support/purchasing';

test.beforeEach(async ({ phone, shop: _shop }) => {
  await phone.tapTab('Items');
});

test('the form saves every field', async ({ phone, shop }) => {
  await phone.tapButton('New item');
  await phone.tapButton('Category: Choose');
  await phone.chooseOption('Beef');
  await phone.getByRole('combobox').selectOption('unit');
  await phone.fillFields({
    Name: 'Skewer',
    'Price per unit': '1,8',
    'Cost per unit': '0.85',
    'Tax rate': '21',
    PLU: '506',
    Barcode: 'SK-1',
    'Minimum stock': '15',
  });

  await phone.tapButton('Save item');

  await expect(phone.getButton(/^Skewer/)).toBeVisible();
  expect((await shop.api.get('/items?search=skewer')).results).toMatchObject([
    {
      unit: 'unit',
      price: '1.80',
      cost: '0.85',
      taxRate: '21',
      plu: 506,
      barcode: 'SK-1',
      minStock: '15.000',
    },
  ]);
});

test('an edit keeps a cost that changed while the form was open', async ({
  phone,
  shop,
}) => {
  await phone.tapButton(/^Mince/);
  await phone.fillFields({ 'Price per kg': '13' });
  await shop.api.patch(`/items/${shop.mince.id}`, { cost: '8.00' });

  await phone.tapButton('Save item');

  await expect(phone.getButton(/^Mince €13.00/)).toBeVisible();
  expect(await shop.api.get(`/items/${shop.mince.id}`)).toMatchObject({
    cost: '8.00',
  });
});

test('editing a new item after a lost response saves one item and keeps a later cost', async ({
  phone,
  shop,
}) => {
  await phone.tapButton('Beef');
  await phone.tapButton('New item');
  await phone.fillFields({ Name: 'Oxtail', 'Price per kg': '15' });
  await dropNextResponse(phone, 'POST', '**/api/items');
  await phone.tapButton('Save item');
  await expect(phone.getText(/^Can't reach/)).toBeVisible();
  const [oxtail] = (await shop.api.get('/items?search=oxtail')).results;
  await shop.api.patch(`/items/${oxtail.id}`, { cost: '8.00' });

  await phone.fillFields({ 'Price per kg': '15.40' });
  await phone.tapButton('Save item');

  await expect(phone.getButton(/^Oxtail €15.40/)).toBeVisible();
  expect((await shop.api.get('/items?search=oxtail')).results).toMatchObject([
    { price: '15.40', cost: '8.00' },
  ]);
});

test('a duplicate PLU is refused at its field', async ({ phone }) => {
  await phone.tapButton(/^Burger/);
  await phone.fillFields({ PLU: '101' });

  await phone.tapButton('Save item');

  await expect(phone.getByRole('alert')).toHaveText(
    'Another item already uses PLU 101.',
  );
});

test('leaving a changed form asks first', async ({ phone }) => {
  await phone.tapButton(/^Mince/);
  await phone.fillFields({ Name: 'Beef mince' });

  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');

  await expect(phone.getField('Name')).toHaveValue('Beef mince');
});

test('discarding a changed form saves nothing', async ({ phone }) => {
  await phone.tapButton(/^Mince/);
  await phone.fillFields({ Name: 'Beef mince' });

  await phone.tapButton('Back');
  await phone.tapButton('Discard');

  await expect(phone.getButton(/^Mince/)).toBeVisible();
});

test('an archived item leaves the counter', async ({ phone }) => {
  await phone.tapButton(/^Burger/);
  await phone.tapButton('Archive');
  await phone
    .getByRole('dialog', 'Archive Burger?')
    .getByRole('button', { name: 'Archive' })
    .click();

  await phone.tapTab('Counter');

  await expect(phone.getButton(/Mince/)).toBeVisible();
  await expect(phone.getButton(/Burger/)).toHaveCount(0);
});

test('an archived item is restored from the top of its form', async ({
  phone,
  shop,
}) => {
  await shop.api.patch(`/items/${shop.burger.id}`, { active: false });
  await phone.tapButton('Archived');
  await phone.tapButton(/^Burger/);
  await expect(phone.getButton('Restore')).toBeInViewport();

  await phone.tapButton('Restore');

  await expect(phone.getText('No archived items')).toBeVisible();
});

test('search narrows the list', async ({ phone }) => {
  await phone.getByRole('searchbox').fill('BURG');

  await expect(phone.getButton(/PLU/)).toHaveText([/^Burger/]);
});

test('the counter follows the order of the categories', async ({
  phone,
  shop,
}) => {
  const category = await shop.api.post('/categories', { name: 'Pork' });
  await shop.createItem({
    categoryId: category.id,
    name: 'Loin',
    unit: 'kg',
    price: '9.50',
  });
  await phone.tapButton('Categories');

  await phone.tapButton('Move Pork up');

  await phone.tapButton('Back');
  await phone.tapTab('Counter');
  await expect(phone.getButton(/^(Beef|Pork)$/)).toHaveText(['Pork', 'Beef']);
});

test('each tool of the catalogue opens its screen', async ({ phone }) => {
  for (const name of [/^Categories/, /^Bulk prices/, /^Labels/, /^Import/]) {
    await phone.tapButton('Tools');

    await phone
      .getByRole('dialog', 'Tools')
      .getByRole('button', { name })
      .click();

    await expect(phone.getByRole('heading', name).first()).toBeVisible();
    await phone.tapButton('Back');
  }
});

test('an empty category starts an item of that category', async ({
  phone,
  shop,
}) => {
  await shop.api.post('/categories', { name: 'Pork' });
  await phone.tapButton('Pork');

  await phone.tapButton('Add item');

  await expect(phone.getButton('Category: Pork')).toBeVisible();
});
