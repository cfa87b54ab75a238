import { createSale } from './support/api';
import { expect, test } from './support/fixtures';
import { addStock, getStockQuantities, tapSheetButtons } from './support/stock';

test('a count resumes after a restart and keeps a sale made since counting', async ({
  phone,
  shop,
}) => {
  await addStock(shop, '10');
  await phone.tapTab('More');
  await phone.tapButton(/^Stock counts/);
  await phone.tapButton('Start a count');
  await phone.chooseOption('Beef');
  await phone.tapButton(/^Burger/);
  await phone.tapButton('None left');
  await tapSheetButtons(phone, 'Mince', [...'9500', 'Save']);
  await expect(phone.getText('2 of 2 counted')).toBeVisible();
  await createSale(shop, { quantity: '2' });

  await phone.page.reload();
  await phone.tapTab('More');
  await phone.tapButton(/^Stock counts/);
  await phone.tapButton(/^Beef .*In progress/);
  await phone.tapButton('Review differences');
  await expect(phone.getText('−0.500 kg')).toBeVisible();
  await expect(phone.getByRole('group', 'Difference at cost')).toContainText(
    '−€3.25',
  );
  await phone.tapButton('Confirm count');
  await phone.tapButton('Update stock');

  await expect(phone.getButton(/^Beef .*−€3.25 Confirmed/)).toBeVisible();
  expect(await getStockQuantities(shop, shop.mince)).toEqual(['7.500']);
});
