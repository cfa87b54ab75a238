import { registerBusiness, registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { populateReview } from '../support/review';
import { createEmployee } from '../support/staff';
import { openFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';

async function sellBurger(phone, t) {
  await phone.tapTab(t('counter.title'));
  await phone.tapButton(/Burger/);
  await phone.tapButton(matchPrefix(t('counter.charge')));
  await phone.tapButton(t('counter.completeSale'));
  await phone.tapButton(t('counter.newSale'));
}

/** Sells offline while an owner withdraws the permission to sell. */
async function createRejectedSale(phone, t, { shop, employee }) {
  const setCanSell = canSell =>
    shop.api.patch(`/members/${employee.member.id}`, { canSell });
  const counterTab = phone.getByRole('tab', t('counter.title'));
  await sellBurger(phone, t);
  await setCanSell(false);
  await phone.setOffline(false);
  await expect(counterTab).toBeHidden();
  await phone.tapTab(t('settings.more'));
  await expect(
    phone.getText(t('offline.rejectedCount', { count: 1 })),
  ).toBeVisible();
  await setCanSell(true);
  await expect(counterTab).toBeVisible();
}

async function restartOffline(phone, t) {
  await phone.setOffline(true);
  await phone.page.reload();
  await expect(
    phone.getButton(matchPrefix(t('offline.offline'))),
  ).toBeVisible();
}

defineCaptures('offline queue', async ({ phone, t, capture }) => {
  const shop = await registerShop({ storeNames: ['Market Hall', 'Riverside'] });
  const employee = await createEmployee(shop);
  await phone.signIn(employee.login);
  await phone.tapTab(t('settings.more'));
  await expect(phone.getText(t('cash.tillClosed'))).toBeVisible();
  await capture('more-employee');
  await phone.tapButton(matchPrefix(t('offline.title')));
  await capture('queue-empty');

  await restartOffline(phone, t);
  await createRejectedSale(phone, t, { shop, employee });
  await restartOffline(phone, t);
  await phone.tapButton(t('timeEntries.clockIn'));
  await sellBurger(phone, t);
  await sellBurger(phone, t);
  await capture('offline-banner');
  await phone.tapButton(matchPrefix(t('offline.offline')));
  await capture('queue');
  await phone.tapButton(new RegExp(`${t('offline.rejected')}$`));
  await capture('queue-rejected-ticket');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));
  await phone.tapTab(t('settings.more'));
  await capture('more-employee-offline');

  await phone.tapButton(t('settings.title'));
  await phone.tapButton(t('auth.signOut'));
  await capture('sign-out-waiting');
  await phone.getButton(t('auth.signOut')).last().click();
  await expect(phone.getField(t('common.email'))).toBeVisible();
  await capture('sign-in-waiting');

  await phone.setOffline(false);
  await phone.signIn(shop.login);
  await phone.tapButton(/^Lucía Martín/);
  await capture('queue-handover');
});

defineCaptures('empty review', async ({ phone, t, capture }) => {
  await phone.signIn((await registerBusiness()).login);
  await openFromMore(phone, matchPrefix(t('settings.menu.review')));
  await expect(phone.getText(t('review.nothingToReviewHelp'))).toBeVisible();
  await capture('review-empty');
});

defineCaptures('review', async ({ phone, t, capture }) => {
  const getRow = key => phone.getButton(matchPrefix(t(key)));
  const shop = await registerShop();
  await populateReview(shop);
  await phone.signIn(shop.login);
  await phone.tapButton(t('review.notices.reviewItems', { count: 11 }));
  await expect(phone.getText(t('purchasing.overdueInvoices'))).toBeVisible();
  await capture('review');
  await phone
    .getText(t('review.salesAndEntries'))
    .evaluate(element => element.scrollIntoView());
  await capture('review-items');
  await getRow('review.titles.totalMismatch').scrollIntoViewIfNeeded();
  await capture('review-items-end');

  for (const [name, titleKey] of Object.entries({
    'review-rejected-clock-in': 'review.entryTitles.clockIn',
    'review-rejected-sale': 'review.entryTitles.sale',
    'review-price-difference': 'review.titles.priceDifference',
    'review-late-sale': 'review.titles.lateSale',
  })) {
    await getRow(titleKey).click();
    await capture(name);
    await phone.tapButton(t('common.close'));
  }
  await getRow('review.entryTitles.sale').click();
  await phone.tapButton(t('common.discard'));
  await capture('review-discard');
});
