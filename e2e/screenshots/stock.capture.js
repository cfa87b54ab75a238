import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { addSideOfBeef, addStock, tapSheetButtons } from '../support/stock';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { failRequests, stallRequests } from './loadStates';

async function openItemsTab({ phone, t }, login, tab) {
  await phone.signIn(login);
  await phone.tapTab(t('items.title'));
  await phone.tapTab(t(`stock.tabs.${tab}`));
}

async function openTool({ phone, t }, name) {
  await phone.tapButton(t('stock.tools'));
  await phone.tapButton(matchPrefix(t(`stock.toolTitles.${name}`)));
}

defineCaptures('stock and transfers', async context => {
  const { phone, t, capture } = context;
  await openItemsTab(context, logins.owner, 'catalog');
  await phone.tapButton(t('stock.tools'));
  await capture('catalog-tools');
  await phone.tapButton(t('common.close'));
  await phone.tapTab(t('stock.tabs.stock'));
  await capture('stock');
  await phone.getByRole('searchbox').fill('101');
  await phone.tapButton(/^Mince/);
  await capture('stock-item');
  await phone.tapButton(/^High Street/);
  await capture('stock-item-incoming');
  await phone.tapButton(t('stock.adjust'));
  await phone.tapButton(t('common.save'));
  await capture('stock-adjustment-invalid');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.tapTab(t('stock.tabs.transfers'));
  await capture('transfers');
  await phone.tapButton(new RegExp(t('transfers.statuses.short')));
  await capture('transfer-short');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(
    new RegExp(`High Street.*${t('transfers.statuses.sent')}`),
  );
  await capture('transfer-in-transit');
  await phone.tapButton(t('transfers.receive'));
  await phone.fillFields({ Mince: '3' });
  await capture('transfer-receipt');
});

defineCaptures('cutting, waste and counts', async context => {
  const { phone, t, capture } = context;
  await openItemsTab(context, logins.owner, 'stock');
  await openTool(context, 'waste');
  await capture('waste');
  await phone.getButton(/kg · /).first().click();
  await capture('waste-detail');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await openTool(context, 'counts');
  await capture('counts');
  await phone.tapButton(/^Lamb/);
  await capture('count-confirmed');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));

  await openTool(context, 'cutting');
  await capture('cuttings');
  await phone
    .getButton(/^Side of beef/)
    .first()
    .click();
  await capture('cutting');
  await phone.tapButton(t('cutting.cancel'));
  await capture('cutting-cancel');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('cutting.cutAgain'));
  await capture('cutting-form');
  await phone.fillFields({
    [t('cutting.inputWeight', { name: 'Side of beef' })]: '100',
    Ribeye: '20',
    Mince: '50',
  });
  await phone.getText(t('cutting.grossProfit')).scrollIntoViewIfNeeded();
  await expect(phone.getByRole('group', t('cutting.yield'))).toContainText(
    '70',
  );
  await capture('cutting-form-preview');
});

defineCaptures('first transfer and cutting', async context => {
  const { phone, t, capture } = context;
  const shop = await registerShop();
  await addSideOfBeef(shop);
  await openItemsTab(context, shop.login, 'transfers');
  await capture('transfers-single-store');
  await shop.api.post('/stores', { name: 'High Street' });
  await expect(phone.getButton(t('transfers.createFirst'))).toBeVisible();
  await capture('transfers-empty');

  await phone.tapButton(t('transfers.createFirst'));
  await phone.tapButton(t('transfers.saveDraft'));
  await capture('transfer-form-empty');
  await phone.tapButton(t('items.addItem'));
  await phone.tapButton(/^Burger/);
  await phone.fillFields({ Burger: '1.5' });
  await phone.tapButton(t('transfers.saveDraft'));
  await expect(phone.getByRole('alert')).toContainText('Burger');
  await capture('transfer-form-invalid');
  await phone.fillFields({ Burger: '12' });
  await phone.tapButton(t('transfers.saveDraft'));
  await expect(phone.getButton(t('transfers.send'))).toBeVisible();
  await capture('transfer-draft');
  await phone.tapButton(t('common.back'));

  await openTool(context, 'cutting');
  await capture('cuttings-empty');
  await phone.tapButton(t('cutting.newCutting'));
  await phone.tapButton(/^Side of beef/);
  await phone.tapButton(t('cutting.confirm'));
  await capture('cutting-form-invalid');
});

defineCaptures('first waste and count', async context => {
  const { phone, t, capture } = context;
  const shop = await registerShop();
  await addStock(shop, '24', shop.burger);
  await shop.api.patch(`/items/${shop.burger.id}`, { cost: '1.15' });
  await openItemsTab(context, shop.login, 'stock');
  await phone.tapButton(/^Mince/);
  await capture('stock-item-empty');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('stock.filters.negative'));
  await capture('stock-filter-empty');

  await openTool(context, 'waste');
  await capture('waste-empty');
  await phone.tapButton(t('stock.waste.record'));
  await phone.tapButton(/^Mince/);
  await phone.tapKeys('750');
  await capture('waste-quantity');
  await phone.tapButton(t('stock.waste.next'));
  await phone.tapButton(t('common.save'));
  await capture('waste-reason-invalid');
  await phone.chooseOption(t('stock.waste.reasons.trim'));
  await phone.tapButton(t('common.save'));
  await phone.tapButton(t('common.back'));

  await openTool(context, 'counts');
  await capture('counts-empty');
  await phone.tapButton(t('counts.start'));
  await phone.chooseOption('Beef');
  await phone.tapButton(/^Burger/);
  await tapSheetButtons(phone, 'Burger', [...'21', t('common.save')]);
  await expect(phone.getByRole('dialog', 'Mince')).toBeVisible();
  await capture('count-line');
  await tapSheetButtons(phone, 'Mince', [t('counts.skip')]);
  await capture('count');
  await phone.tapButton(t('counts.review'));
  await capture('count-review');
  await phone.tapButton(t('counts.confirm'));
  await capture('count-confirmation');
});

defineCaptures('stock loading, failing and offline', async context => {
  const { phone, t, capture } = context;
  const stockUrl = /\/api\/(stock|transfers)/;
  await stallRequests(phone, stockUrl);
  await openItemsTab(context, logins.owner, 'stock');
  await capture('stock-loading', { isLoading: true });

  await failRequests(phone, stockUrl);
  await phone.page.reload();
  await phone.tapTab(t('items.title'));
  await phone.tapTab(t('stock.tabs.transfers'));
  await capture('transfers-error');
  await phone.tapTab(t('stock.tabs.stock'));
  await capture('stock-error');

  await phone.page.unroute(stockUrl);
  await phone.tapButton(t('common.retry'));
  await phone.tapButton(/^Brisket/);
  await expect(phone.getButton(/^High Street/)).toBeVisible();
  await phone.setOffline(true);
  await phone.tapButton(/^High Street/);
  await capture('stock-item-offline');
  await phone.tapButton(t('common.back'));
  await capture('stock-offline');
  await phone.tapTab(t('stock.tabs.transfers'));
  await expect(phone.getText(t('common.noConnection'))).toBeVisible();
  await capture('transfers-offline');
});
