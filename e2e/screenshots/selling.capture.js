import logins from '../../dev/logins.json';
import { createSale, openTill, registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { createEmployee } from '../support/staff';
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
  await phone.tapButton(matchPrefix(`${t('sales.employee')}:`));
  await capture('sales-employee-filter');
  await phone.tapButton(t('common.close'));
  await phone.getByRole('searchbox').fill('999999');
  await expect(phone.getText(t('common.noResults'))).toBeVisible();
  await capture('sales-no-results');
  await phone.tapButton(t('common.clearSearch'));
  await phone
    .getButton(new RegExp(`· ${t('sales.methods.cash')} `))
    .first()
    .click();
  await capture('sale-detail');
  await phone.tapButton(t('sales.voidSale'));
  await expect(phone.getText(t('sales.refundQuestion'))).toBeVisible();
  await phone.tapButton(t('sales.voidSale'));
  await capture('sale-void-invalid');
});

defineCaptures('first sales and a void', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await phone.signIn(shop.login);
  await expect(phone.getText(t('dashboard.live'))).toBeVisible();
  await capture('dashboard-setup');
  const customer = await shop.api.post('/customers', {
    name: 'Mesón La Plaza',
    creditLimit: '100.00',
  });
  await createSale(shop, { method: 'account', customerId: customer.id });
  await expect(phone.getButton(/^Mince/)).toBeVisible();
  await capture('dashboard-first-sale');

  await phone.tapButton(/^Mince/);
  await phone.tapButton(t('sales.voidSale'));
  await phone.fillFields({ [t('common.reason')]: 'Wrong customer' });
  await capture('sale-void-account');
  await phone.tapButton(t('sales.voidSale'));
  await expect(phone.getText(t('sales.voided'))).toBeVisible();
  await capture('sale-voided');
  await phone.tapButton(t('common.back'));
  await phone.page.reload();
  await expect(phone.getButton(t('sales.makeSale'))).toBeInViewport({
    ratio: 1,
  });
  await capture('dashboard-no-sales');
});

defineCaptures(
  "an employee's sales and till",
  async ({ phone, t, capture }) => {
    const shop = await registerShop({
      storeNames: ['Market Hall', 'High Street'],
    });
    const { api, login } = await createEmployee(shop);
    await openTill(shop);
    await createSale({ ...shop, api });
    await phone.signIn(login);
    await phone.tapTab(t('settings.more'));
    await expect(phone.getText(t('cash.tillIsOpen'))).toBeVisible();
    await capture('more-employee-till');
    await phone.tapButton(matchPrefix(t('cash.countAndClose')));
    await phone.tapButton(t('cash.closeTill'));
    await capture('cash-close-blind-invalid');
    await phone.tapButton(t('common.close'));
    await phone.tapButton(t('sales.mySales'));
    await capture('my-sales');
  },
);
