import { createSale } from './support/api';
import { expect, test } from './support/fixtures';
import { PRICE_LAYOUT, saveLabelLayouts } from './support/labels';
import { openFromMore } from './support/navigation';
import { postTickets, sendTickets } from './support/scales';

async function getSalesTotal({ api, store }) {
  return (await api.get(`/dashboard?storeId=${store.id}`)).salesTotal;
}

test('check 12: a ticket with an unknown PLU is listed and counts only once it is matched', async ({
  phone,
  shop,
}) => {
  await openFromMore(phone, /^Scales/, /^Unmatched tickets/);

  await sendTickets(shop, { plu: 900 });

  await phone.tapButton(/^PLU 900 1 ticket/);
  expect(await getSalesTotal(shop)).toBe('0.00');
  await phone.tapButton('Choose item');
  await phone.tapButton(/^Mince/);
  await phone.tapButton('Match');
  await expect(phone.getText('Every ticket is matched')).toBeVisible();
  expect(await getSalesTotal(shop)).toBe('8.00');
});

test('one ticket is dismissed and the others go to a new item', async ({
  phone,
  shop,
}) => {
  await sendTickets(
    shop,
    { plu: 900 },
    { plu: 900 },
    { plu: 900, weightKg: 1, total: 16 },
  );
  await openFromMore(phone, /^Scales/, /^Unmatched tickets/);

  await phone.tapButton(/^PLU 900 3 tickets/);
  await phone.getByRole('checkbox', /^1 ×/).click();
  await phone.tapButton('Dismiss');
  await phone.fillFields({ Reason: 'Test weight' });
  await phone.tapButton('Dismiss');
  await phone.tapButton(/^PLU 900 2 tickets/);
  await phone.tapButton('Create item');
  await phone.fillFields({ Name: 'Oxtail' });
  await phone.tapButton(/^Category/);
  await phone.chooseOption('Beef');
  await phone.tapButton('Save item');
  await phone.tapButton('Match to Oxtail');
  await phone.tapButton('Match');

  await expect(phone.getText('Every ticket is matched')).toBeVisible();
  expect(await getSalesTotal(shop)).toBe('16.00');
});

test('a weighed ticket of an item sold by the unit waits with its cause', async ({
  phone,
  shop,
}) => {
  await sendTickets(shop, { plu: shop.burger.plu });
  await openFromMore(phone, /^Scales/, /^Unmatched tickets/);

  await phone.tapButton(/Burger 1 ticket · Weighed, but sold by the unit/);
  await phone.tapButton('Choose item');
  await phone.tapButton(/^Mince/);
  await phone.tapButton('Match');

  await expect(phone.getText('Every ticket is matched')).toBeVisible();
  expect(await getSalesTotal(shop)).toBe('8.00');
});

test('a key from the Scales screen works until it is revoked', async ({
  phone,
  shop,
}) => {
  await openFromMore(phone, /^Scales/);
  await phone.tapButton('New key');
  await phone.fillFields({ Name: 'Deli' });
  await phone.tapButton('Create key');
  const key = await phone.getText(/^kts_/).textContent();
  await phone.tapButton('Done');

  await postTickets(key, { plu: shop.mince.plu });
  await expect(phone.getText('Deli scale')).toBeVisible();
  await expect(phone.getText('1 differs from the catalogue')).toBeVisible();
  await phone.tapButton('Revoke Deli');
  await phone.tapButton('Revoke');

  await expect(phone.getText('Deli revoked')).toBeVisible();
  expect((await postTickets(key, { plu: shop.mince.plu })).status).toBe(401);
});

test('Review releases a held ticket once the owner says that customers pay at the scale', async ({
  phone,
  shop,
}) => {
  const { id: itemId, plu, price } = shop.mince;
  await saveLabelLayouts(shop, [PRICE_LAYOUT]);
  await createSale(shop, {
    lines: [
      { itemId, price, quantity: '0.753', labelBarcode: '2200101009034' },
    ],
  });
  await sendTickets(shop, { plu });
  await phone.tapTab('More');

  await phone.tapButton('Review 1 to review');
  await phone.tapButton(/^Where do customers pay/);
  expect(await getSalesTotal(shop)).toBe('9.03');
  await phone.chooseOption(/^At the scale/);
  await phone.tapButton('Save');

  await expect(phone.getText('Nothing to review')).toBeVisible();
  expect(await getSalesTotal(shop)).toBe('17.03');
});
