import logins from '../../dev/logins.json';
import { generateLogin, registerBusiness } from '../support/api';
import { expect } from '../support/fixtures';
import { defineCaptures, matchPrefix } from './defineCaptures';

defineCaptures('sign-in', async ({ phone, t, capture }) => {
  await phone.page.goto('/?server=none');
  await expect(phone.getButton(t('auth.connect'))).toBeVisible();
  await capture('server-address');

  await phone.page.goto('/');
  await phone.fillFields({
    [t('common.email')]: generateLogin().email,
    [t('common.password')]: 'wrong password',
  });
  await phone.tapButton(t('auth.signIn'));
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('sign-in-invalid');

  await phone.tapButton(t('auth.createYourBusiness'));
  await capture('create-business');
  await phone.tapButton(matchPrefix(t('settings.currency')));
  await capture('create-business-currency');
});

defineCaptures('empty business', async ({ phone, t, capture }) => {
  await phone.signIn((await registerBusiness()).login);
  await capture('dashboard-empty');
  await phone.tapTab(t('sales.title'));
  await capture('sales-empty');
  await phone.tapTab(t('items.title'));
  await capture('items-empty');
  await phone.tapButton(t('items.addItem'));
  await phone.tapButton(t('items.saveItem'));
  await capture('item-form-invalid');
});

defineCaptures('items', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await phone.tapTab(t('items.title'));
  await capture('items');
  await phone.tapButton(t('items.categories'));
  await capture('categories');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(/^Brisket/);
  await capture('item-form');
  await phone.fillFields({ [t('common.name')]: 'Smoked brisket' });
  await phone.tapButton(t('common.back'));
  await capture('item-form-discard');
});

defineCaptures('settings', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await phone.tapTab(t('settings.more'));
  await capture('more');
  await phone.tapButton(t('settings.title'));
  await capture('settings');
  const titlesByName = {
    business: t('settings.businessDetails'),
    stores: t('settings.stores'),
    taxes: t('settings.taxes'),
    password: t('settings.changePassword'),
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await phone.tapButton(matchPrefix(title));
    await capture(`settings-${name}`);
    await phone.tapButton(t('common.back'));
  }
});

defineCaptures('loading, error and offline', async ({ phone, t, capture }) => {
  await phone.page.route('**/api/dashboard*', () => {});
  await phone.signIn(logins.owner);
  await capture('dashboard-loading', { isLoading: true });

  await phone.page.route('**/api/sales?*', route =>
    route.fulfill({ status: 500 }),
  );
  await phone.tapTab(t('sales.title'));
  await capture('sales-error');

  await phone.setOffline(true);
  await phone.tapTab(t('items.title'));
  await capture('items-offline');
});
