// The empty, loading, error and offline states of the catalogue's tools and of transfers.
import { registerBusiness, registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { goBack, signInAndOpenFromMore } from '../support/navigation';
import { sendMince } from '../support/stock';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates } from './loadStates';

defineCaptures('tools without items', async ({ phone, t, capture }) => {
  const { login } = await registerBusiness();
  await signInAndOpenFromMore(phone, login, matchPrefix(t('prices.title')));
  await expect(phone.getButton(t('items.addItem'))).toBeVisible();
  await capture('bulk-prices-no-items');
  await goBack(phone);
  await phone.tapButton(matchPrefix(t('settings.menu.stockCounts')));
  await capture('counts-no-items');
  await goBack(phone);
  await phone.tapButton(matchPrefix(t('settings.menu.waste')));
  await phone.tapButton(t('stock.waste.record'));
  await capture('item-picker-empty');
});

defineCaptures('catalogue filters and picker', async context => {
  const { phone, t, capture } = context;
  const shop = await registerShop();
  await shop.api.post('/categories', { name: 'Pork' });
  await signInAndOpenFromMore(
    phone,
    shop.login,
    matchPrefix(t('settings.menu.waste')),
  );
  await captureLoadStates(context, {
    name: 'item-picker',
    urlPattern: '**/api/items?*',
    openScreen: () => phone.tapButton(t('stock.waste.record')),
  });
  await expect(phone.getButton(/^Mince/)).toBeVisible();
  await capture('item-picker');
  await phone.getByRole('searchbox').fill('Oxtail');
  await expect(phone.getButton(t('items.newItem'))).toBeVisible();
  await capture('item-picker-no-results');
  await phone.tapButton(t('common.close'));
  await goBack(phone);

  await phone.tapTab(t('items.title'));
  await phone.tapButton('Pork');
  await capture('items-category-empty');
  await phone.tapButton(t('items.archivedItems'));
  await capture('items-archived-empty');
  await shop.api.patch(`/items/${shop.burger.id}`, { active: false });
  await expect(phone.getButton(/^Burger/)).toBeVisible();
  await capture('items-archived');
  await phone.tapButton(/^Burger/);
  await capture('item-form-archived');
});

defineCaptures('price change and label states', async context => {
  const { phone, t } = context;
  const shop = await registerShop();
  await shop.api.post('/price-changes', {
    lines: [{ itemId: shop.mince.id, oldPrice: '12.00', newPrice: '13.20' }],
  });
  await signInAndOpenFromMore(
    phone,
    shop.login,
    matchPrefix(t('prices.title')),
  );
  await captureLoadStates(context, {
    name: 'price-change',
    urlPattern: '**/api/price-changes/*',
    openScreen: () =>
      phone.tapButton(matchPrefix(t('prices.changedCount', { count: 1 }))),
  });
  await captureLoadStates(context, {
    name: 'labels',
    urlPattern: '**/api/items?*',
    openScreen: () => phone.tapButton(t('prices.printLabels')),
    hasOfflineState: false,
  });
});

defineCaptures('item stock and transfer states', async context => {
  const { phone, t } = context;
  const shop = await registerShop();
  await sendMince(shop);
  await phone.signIn(shop.login);
  await phone.tapTab(t('items.title'));
  await phone.tapTab(t('stock.tabs.stock'));
  await captureLoadStates(context, {
    name: 'stock-item',
    urlPattern: '**/api/stock/items/*',
    openScreen: () => phone.tapButton(/^Mince/),
    hasOfflineState: false,
  });
  await captureLoadStates(context, {
    name: 'transfer',
    urlPattern: '**/api/transfers/*',
    openScreen: () =>
      phone.tapButton(matchPrefix(t('stock.movementKinds.transferOut'))),
  });
});
