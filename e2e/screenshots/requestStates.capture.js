import { createSale, openTill, registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates } from './loadStates';

/** Each screen's request, and the tab and buttons that lead to it from the Dashboard. */
function listScreens(t) {
  const cashTile = matchPrefix(t('dashboard.cashInTill'));
  const itemsTab = t('items.title');
  return {
    dashboard: { path: 'dashboard?*' },
    counter: { path: 'catalog?*', tab: t('counter.title') },
    sales: { path: 'sales?*', tab: t('sales.title') },
    'sale-detail': { path: 'sales/*', buttons: [/^Mince/] },
    cash: { path: 'cash-sessions?*', buttons: [cashTile] },
    items: { path: 'items?*', tab: itemsTab },
    'item-form': { path: 'items/*', tab: itemsTab, buttons: [/^Mince/] },
    'settings-taxes': {
      path: 'tax-rates*',
      tab: t('settings.more'),
      buttons: [t('settings.title'), matchPrefix(t('settings.taxes'))],
    },
  };
}

async function openScreen(phone, { login }, { tab, buttons = [] }) {
  await phone.signIn(login);
  if (tab) {
    await phone.tapTab(tab);
  }
  for (const name of buttons) {
    await phone.tapButton(name);
  }
}

async function registerTradingShop() {
  const shop = await registerShop();
  await openTill(shop);
  await createSale(shop);
  return shop;
}

for (const name of Object.keys(listScreens(String))) {
  defineCaptures(`${name} loading and failing`, async context => {
    const screen = listScreens(context.t)[name];
    const shop = await registerTradingShop();
    await captureLoadStates(context, {
      name,
      urlPattern: `**/api/${screen.path}`,
      openScreen: () => openScreen(context.phone, shop, screen),
      hasOfflineState: false,
    });
  });
}

defineCaptures(
  'cash, items and settings offline',
  async ({ phone, t, capture }) => {
    await openScreen(phone, await registerTradingShop(), listScreens(t).cash);
    await expect(phone.getText(t('cash.expectedInTill'))).toBeVisible();
    await phone.setOffline(true);
    await phone.tapButton(t('cash.pastSessions'));
    await capture('cash-history-offline');
    await phone.tapButton(t('common.back'));
    await capture('cash-offline');
    await phone.tapButton(t('common.back'));
    await phone.tapTab(t('items.title'));
    await capture('items-offline');
    await phone.tapTab(t('settings.more'));
    await phone.tapButton(t('settings.title'));
    await phone.tapButton(matchPrefix(t('settings.businessDetails')));
    await capture('settings-business-offline');
  },
);
