import logins from '../../dev/logins.json';
import { createSale, openTill, registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { signInAndOpenFromMore } from '../support/navigation';
import { sendTickets } from '../support/scales';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates } from './loadStates';

defineCaptures('cash', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await phone.tapButton(matchPrefix(t('dashboard.cashInTill')));
  await capture('cash');
  await phone.tapButton(t('cash.directions.out'));
  await capture('cash-out');
  await phone.tapButton(t('common.save'));
  await capture('cash-out-invalid');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('cash.pastSessions'));
  await capture('cash-history');
  await phone
    .getButton(/\d\d:\d\d – /)
    .first()
    .click();
  await capture('cash-session');
  await phone.tapButton(t('cash.sessionSales'));
  await capture('cash-session-sales');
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
  await phone.tapButton(t('cash.sessionSales'));
  await capture('cash-session-sales-empty');
  await phone.tapButton(t('cash.backToTill'));
  await phone.tapButton(t('common.back'));
  await capture('cash-closed');
  await phone.tapButton(t('cash.openTill'));
  await capture('cash-open');
});

defineCaptures(
  'scale tickets and corrections',
  async ({ phone, t, capture }) => {
    const shop = await registerShop();
    const uncoveredAt = new Date();
    await openTill(shop);
    await sendTickets(
      shop,
      { plu: 101, at: uncoveredAt },
      { plu: 101 },
      { plu: 907 },
    );
    const sale = await createSale(shop, { method: 'cash' });
    await phone.signIn(shop.login);
    await phone.tapButton(matchPrefix(t('dashboard.cashInTill')));
    await phone.tapButton(t('cash.pastSessions'));
    await capture('cash-history-empty');
    await phone.tapButton(t('common.back'));
    await phone.tapButton(/no till open|sin caja abierta/);
    await capture('cash-uncovered-sales');
    await phone.tapButton(t('common.back'));

    await phone.tapButton(t('cash.countAndClose'));
    await phone.fillFields({
      [t('cash.countedCash')]: '53',
      [t('cash.corrections.scaleCard')]: '5',
    });
    await capture('cash-close-scale');
    await phone.tapButton(t('cash.closeTill'));
    await expect(phone.getText(t('cash.outcomes.short'))).toBeVisible();
    await shop.api.post(`/sales/${sale.id}/void`, {
      reason: 'Entered twice',
      isCashRefunded: false,
    });
    await expect(phone.getText(t('cash.afterClosing'))).toBeVisible();
    await capture('cash-session-adjusted');
    await phone.getText(t('cash.sessionSales')).scrollIntoViewIfNeeded();
    await capture('cash-session-corrections');
    await phone.getButton(matchPrefix(t('cash.corrections.scaleCard'))).click();
    await capture('cash-scale-card');
  },
);

defineCaptures('past sessions loading, failing and offline', async context => {
  const { phone, t } = context;
  const shop = await registerShop();
  const session = await openTill(shop);
  await shop.api.post(`/cash-sessions/${session.id}/close`, {
    counted: '50.00',
  });
  await signInAndOpenFromMore(phone, shop.login, t('cash.title'));
  await captureLoadStates(context, {
    name: 'cash-history',
    urlPattern: /\/api\/cash-sessions\?.*status=closed/,
    openScreen: () => phone.tapButton(t('cash.pastSessions')),
    hasOfflineState: false,
  });
  await captureLoadStates(context, {
    name: 'cash-session',
    urlPattern: `**/api/cash-sessions/${session.id}`,
    openScreen: () => phone.tapButton(/\d\d:\d\d – /),
  });
});
