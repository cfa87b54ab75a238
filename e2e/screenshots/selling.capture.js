import logins from '../../dev/logins.json';
import { openTill, registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { defineCaptures, matchPrefix } from './defineCaptures';

defineCaptures('dashboard and sales', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await expect(phone.getText(t('dashboard.live'))).toBeVisible();
  await capture('dashboard');
  await phone.tapButton(matchPrefix(`${t('common.store')}:`));
  await capture('dashboard-store-picker');
  await phone.tapButton(t('common.close'));

  await phone.tapTab(t('sales.title'));
  await phone.tapButton(matchPrefix(`${t('common.date')}:`));
  await phone.chooseOption(t('common.periods.custom'));
  await capture('sales-date-range');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(matchPrefix(`${t('common.date')}:`));
  await phone.chooseOption(t('common.periods.yesterday'));
  await capture('sales');
  await phone
    .getButton(new RegExp(`${t('sales.methods.cash')} · #`))
    .first()
    .click();
  await capture('sale-detail');
  await phone.tapButton(t('sales.voidSale'));
  await expect(phone.getText(t('sales.refundQuestion'))).toBeVisible();
  await phone.tapButton(t('sales.voidSale'));
  await capture('sale-void-invalid');
});

defineCaptures('counter', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await phone.tapTab(t('counter.title'));
  await phone.tapButton('Beef');
  for (const [name, grams] of [
    [/Mince/, '750'],
    [/Ribeye/, '420'],
  ]) {
    await phone.tapButton(name);
    await phone.tapKeys(grams);
    await phone.tapButton(t('common.add'));
  }
  await phone.getButton(/Burger/).dblclick();
  await capture('counter');
  await phone.tapButton(/Sirloin/);
  await phone.tapKeys('640');
  await capture('counter-keypad');
  await phone.tapButton(t('common.close'));
  await phone.getByRole('searchbox').fill('salmon');
  await capture('counter-no-results');

  await phone.tapButton(matchPrefix(t('counter.charge')));
  await phone.tapButton(/^€?30/);
  await capture('payment');
  await phone.tapButton(t('counter.completeSale'));
  await expect(phone.getButton(t('counter.newSale'))).toBeVisible();
  await capture('ticket');
});

defineCaptures('cash', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await phone.tapButton(matchPrefix(t('dashboard.cashInTill')));
  await capture('cash');
  await phone.tapButton(t('cash.directions.out'));
  await capture('cash-out');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('cash.pastSessions'));
  await capture('cash-history');
  await phone
    .getButton(/\d\d:\d\d – /)
    .first()
    .click();
  await capture('cash-session');
});

defineCaptures('closing the till', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await openTill(shop, '59.00');
  await phone.signIn(shop.login);
  await phone.tapButton(matchPrefix(t('dashboard.cashInTill')));
  await phone.tapButton(t('cash.countAndClose'));
  await phone.fillFields({ [t('cash.countedCash')]: '58' });
  await capture('cash-close');
  await phone.tapButton(t('cash.closeTill'));
  await expect(phone.getText(t('cash.outcomes.short'))).toBeVisible();
  await phone.tapButton(t('common.back'));
  await capture('cash-closed');
  await phone.tapButton(t('cash.openTill'));
  await capture('cash-open');
});
