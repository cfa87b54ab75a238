import { expect, test } from './support/fixtures';

async function parkCart(phone) {
  await phone.tapButton(/^Parked carts/);
  await phone.tapButton(/^Park this cart/);
}

test('several parked carts survive a restart, and one is resumed', async ({
  phone,
  page,
  shop: _shop,
}) => {
  await phone.tapTab('Counter');
  await phone.tapButton(/Mince/);
  await phone.tapKeys('750');
  await phone.tapButton('Add');
  await parkCart(phone);
  await phone.tapButton(/Burger/);
  await parkCart(phone);
  await expect
    .poll(() =>
      page.evaluate(() => window.previewStorage.getItem('member/cart')),
    )
    .toContain('"total":"2.21"');
  await page.reload();
  await phone.tapTab('Counter');

  await phone.tapButton('Parked carts: 2');
  await phone.tapButton(/^Mince/);

  await expect(phone.getButton('Charge €9.00')).toBeVisible();
  await expect(phone.getButton('Parked carts: 1')).toBeVisible();
});
