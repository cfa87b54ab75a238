import { expect } from '@playwright/test';

import { fetchAsOwner } from './fetchAsOwner';

export async function openMinceStock(phone) {
  await phone.tapTab('Items');
  await phone.tapTab('Stock');
  await phone.tapButton(/^Mince/);
}

/** Uploads `lines` as the item file items.csv and confirms it. The worker then applies it. */
export async function importItems(shop, lines) {
  const body = new FormData();
  body.set('kind', 'items');
  body.set('storeId', shop.store.id);
  body.set('file', new Blob([lines.join('\n')]), 'items.csv');
  const { id } = await fetchAsOwner(shop, 'POST', '/imports', body);
  await expect
    .poll(() => shop.api.get(`/imports/${id}`))
    .toMatchObject({ status: 'ready' });
  await shop.api.post(`/imports/${id}/confirm`);
}

export function addStock({ api, store, mince }, delta, item = mince) {
  return api.post('/stock/adjustments', {
    storeId: store.id,
    itemId: item.id,
    delta,
    reason: 'Opening stock',
  });
}

/** Resolves to the item's quantity in each store, in the order in which the stores were created. */
export async function getStockQuantities({ api }, item) {
  const { levels } = await api.get(`/stock/items/${item.id}`);
  return levels.map(level => level.quantity);
}

/** Adds the store High Street and sends it 2 kg of Mince, out of 10 kg. */
export async function sendMince(shop) {
  const destination = await shop.api.post('/stores', { name: 'High Street' });
  await addStock(shop, '10');
  const transfer = await shop.api.post('/transfers', {
    fromStoreId: shop.store.id,
    toStoreId: destination.id,
    lines: [{ itemId: shop.mince.id, quantity: '2' }],
  });
  await shop.api.post(`/transfers/${transfer.id}/send`);
}

/** Adds 100 kg of Side of beef at a cost of 6.00, and Ribeye that sells at 30.00. */
export async function addSideOfBeef(shop) {
  const side = await shop.createItem({
    name: 'Side of beef',
    unit: 'kg',
    price: '8.00',
    cost: '6.00',
  });
  const ribeye = await shop.createItem({
    name: 'Ribeye',
    unit: 'kg',
    price: '30.00',
    cost: '19.00',
  });
  await addStock(shop, '100', side);
  return { side, ribeye };
}

/** Taps a button of the sheet `title`, which may be replacing another with the same buttons. */
export async function tapSheetButtons(phone, title, names) {
  for (const name of names) {
    await phone
      .getByRole('dialog', title)
      .getByRole('button', { name, exact: true })
      .click();
  }
}
