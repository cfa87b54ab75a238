// The loading, error and offline states of cuttings, waste and counts.
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { addSideOfBeef, tapSheetButtons } from '../support/stock';
import { signInAndOpenFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates, failRequests } from './loadStates';

defineCaptures('cutting states', async context => {
  const { phone, t, capture } = context;
  const shop = await registerShop();
  const { side, ribeye } = await addSideOfBeef(shop);
  await shop.api.post('/cuttings', {
    storeId: shop.store.id,
    itemId: side.id,
    quantity: '30',
    lines: [{ itemId: ribeye.id, quantity: '20' }],
  });
  await signInAndOpenFromMore(phone, shop.login);
  await captureLoadStates(context, {
    name: 'cuttings',
    urlPattern: '**/api/cuttings?*',
    openScreen: () => phone.tapButton(matchPrefix(t('settings.menu.cutting'))),
  });
  await captureLoadStates(context, {
    name: 'cutting',
    urlPattern: '**/api/cuttings/*',
    openScreen: () => phone.tapButton(/^Side of beef/),
  });
  await captureLoadStates(context, {
    name: 'cutting-form',
    urlPattern: '**/api/cuttings/template?*',
    openScreen: () => phone.tapButton(t('cutting.cutAgain')),
  });

  await failRequests(phone, '**/api/cuttings/preview');
  await phone.fillFields({
    [t('cutting.inputWeight', { name: 'Side of beef' })]: '30',
    Ribeye: '20',
  });
  await phone.getButton(t('cutting.previewFailed')).scrollIntoViewIfNeeded();
  await capture('cutting-preview-error');
  await phone.setOffline(true);
  await phone.tapButton(t('cutting.previewFailed'));
  await phone.getText(t('cutting.previewOffline')).scrollIntoViewIfNeeded();
  await capture('cutting-preview-offline');
});

defineCaptures('waste states', async context => {
  const { phone, t, capture } = context;
  const shop = await registerShop();
  await shop.api.post('/waste', {
    storeId: shop.store.id,
    itemId: shop.mince.id,
    quantity: '0.750',
    reason: 'trim',
  });
  await signInAndOpenFromMore(phone, shop.login);
  await captureLoadStates(context, {
    name: 'waste',
    urlPattern: /\/api\/waste/,
    openScreen: () => phone.tapButton(matchPrefix(t('settings.menu.waste'))),
  });
  await captureLoadStates(context, {
    name: 'waste-detail',
    urlPattern: /\/api\/waste\/[0-9a-f-]{36}/,
    openScreen: () => phone.tapButton(/^Mince/),
  });
  await tapSheetButtons(phone, 'Mince', [t('common.close')]);

  await phone.tapButton(t('stock.waste.record'));
  await phone.tapButton(/^Burger/);
  await tapSheetButtons(phone, 'Burger', ['2', t('stock.waste.next')]);
  await phone.chooseOption(t('stock.waste.reasons.expired'));
  await phone.setOffline(true);
  await phone.tapButton(t('common.save'));
  await capture('waste-reason-offline');
});

defineCaptures('count states', async context => {
  const { phone, t, capture } = context;
  const shop = await registerShop();
  await shop.api.post('/stock-counts', {
    storeId: shop.store.id,
    categoryId: shop.category.id,
  });
  await signInAndOpenFromMore(phone, shop.login);
  await captureLoadStates(context, {
    name: 'counts',
    urlPattern: '**/api/stock-counts?*',
    openScreen: () =>
      phone.tapButton(matchPrefix(t('settings.menu.stockCounts'))),
  });
  await captureLoadStates(context, {
    name: 'count',
    urlPattern: '**/api/stock-counts/**',
    openScreen: () => phone.tapButton(/^Beef/),
  });

  await phone.tapButton(/^Burger/);
  await tapSheetButtons(phone, 'Burger', ['3', t('common.save')]);
  await tapSheetButtons(phone, 'Mince', [...'750']);
  await phone.setOffline(true);
  await tapSheetButtons(phone, 'Mince', [t('common.save')]);
  await capture('count-line-offline');
  await phone.setOffline(false);
  await tapSheetButtons(phone, 'Mince', [t('common.save')]);
  await expect(phone.getButton(/^Mince.*0[.,]750/)).toBeVisible();

  await captureLoadStates(context, {
    name: 'count-review',
    urlPattern: /\/lines\?isCounted=true/,
    openScreen: () => phone.tapButton(t('counts.review')),
  });
});
