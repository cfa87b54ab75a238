import { PRICE_LAYOUT, saveLabelLayouts } from './labels';
import { sendTickets } from './scales';

/** Gives the shop a price label layout and one scale ticket, and leaves its payment point unset. */
export async function prepareScaleStore(shop) {
  await saveLabelLayouts(shop, [PRICE_LAYOUT]);
  await sendTickets(shop, { plu: shop.mince.plu });
}

/** Types a price label for 9.03 of Mince into the counter's search, as a keyboard scanner does. */
export async function enterMinceLabel(phone) {
  const searchField = phone.getByRole('searchbox');
  await searchField.fill('2200101009034');
  await searchField.press('Enter');
}
