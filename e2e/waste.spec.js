import { expect, test } from './support/fixtures';
import { openFromMore } from './support/navigation';
import { dropNextResponse } from './support/purchasing';
import { addStock, getStockQuantities, openMinceStock } from './support/stock';

test('waste is valued at cost and leaves the stock', async ({
  phone,
  shop,
}) => {
  await addStock(shop, '10');
  await phone.tapTab('More');
  await phone.tapButton(/^Waste/);

  await phone.tapButton('Record waste');
  await phone.tapButton(/^Mince/);
  await phone.tapKeys('750');
  await phone.tapButton('Next');
  await phone.chooseOption('Spoiled');
  await phone.tapButton('Save');

  await expect(
    phone.getButton(/^Mince 0.750\skg · Spoiled €4.88/),
  ).toBeVisible();
  expect(await getStockQuantities(shop, shop.mince)).toEqual(['9.250']);
});

test('waste is cancelled from its movement', async ({ phone, shop }) => {
  await shop.api.post('/waste', {
    storeId: shop.store.id,
    itemId: shop.mince.id,
    quantity: '0.750',
    reason: 'trim',
  });
  await openMinceStock(phone);
  await phone.tapButton(/^Waste /);

  await phone.tapButton('Cancel this waste');
  await phone.fillFields({ Reason: 'Wrong item' });
  await phone.tapButton('Cancel this waste');

  await expect(phone.getButton(/^Waste cancelled .*Wrong item/)).toBeVisible();
  expect(await getStockQuantities(shop, shop.mince)).toEqual(['0.000']);
});

test('going back to the quantity after a lost response records the waste once', async ({
  phone,
  shop,
}) => {
  async function saveAsSpoiled() {
    await phone.tapButton('Next');
    await phone.chooseOption('Spoiled');
    await phone.tapButton('Save');
  }
  await openFromMore(phone, /^Waste/, 'Record waste', /^Mince/);
  await phone.tapKeys('750');
  await dropNextResponse(phone, 'POST', '**/api/waste');
  await saveAsSpoiled();
  await expect(phone.getText(/^Can't reach/)).toBeVisible();
  await phone.tapButton('Close');
  await phone.tapButton('Discard');

  await saveAsSpoiled();

  await expect(phone.getButton(/^Mince 0.750\skg · Spoiled/)).toBeVisible();
  expect(await getStockQuantities(shop, shop.mince)).toEqual(['-0.750']);
});
