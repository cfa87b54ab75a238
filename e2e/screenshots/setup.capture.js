import logins from '../../dev/logins.json';
import { generateLogin, registerBusiness, registerShop } from '../support/api';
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
  await phone.tapButton(t('auth.createBusiness'));
  await capture('create-business-invalid');
  await phone.tapButton(matchPrefix(t('settings.currency')));
  await capture('create-business-currency');
});

defineCaptures('empty business', async ({ phone, t, capture }) => {
  await phone.signIn((await registerBusiness()).login);
  await capture('dashboard-empty');
  await phone.tapTab(t('sales.title'));
  await capture('sales-empty');
  await phone.tapTab(t('counter.title'));
  await capture('counter-empty');
  await phone.tapTab(t('items.title'));
  await capture('items-empty');
  await phone.tapButton(t('stock.tools'));
  await phone.tapButton(matchPrefix(t('items.categories')));
  await capture('categories-empty');
  await phone.tapButton(t('common.back'));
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
  await phone.tapButton(/^Beef/);
  await capture('category-form');
  await phone.tapButton(t('common.delete'));
  await phone.tapButton(t('common.delete'));
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('category-delete-refused');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(/^Brisket/);
  await capture('item-form');
  await phone.tapButton(t('common.archive'));
  await capture('item-archive');
  await phone.tapButton(t('common.cancel'));
  await capture('item-form-codes');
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

defineCaptures('settings forms', async ({ phone, t, capture }) => {
  await phone.signIn((await registerShop()).login);
  await phone.tapTab(t('counter.title'));
  await phone.tapButton(/Burger/);
  await phone.tapTab(t('settings.more'));
  await phone.tapButton(t('settings.title'));
  const sheetButtonsByName = {
    profile: /^Ana Ortega/,
    language: matchPrefix(t('settings.language')),
    'sign-out': t('auth.signOut'),
  };
  for (const [name, buttonName] of Object.entries(sheetButtonsByName)) {
    await phone.tapButton(buttonName);
    await capture(`settings-${name}`);
    await phone.tapButton(t('common.close'));
  }

  await phone.tapButton(t('settings.changePassword'));
  await phone.tapButton(t('common.save'));
  await capture('settings-password-invalid');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('settings.stores')));
  await phone.tapButton(/^Market Hall/);
  await capture('settings-store-form');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('settings.taxes')));
  await phone.tapButton(/^10/);
  await phone.fillFields({ [t('common.taxRate')]: '210' });
  await phone.tapButton(t('common.save'));
  await expect(phone.getText(/100/)).toBeVisible();
  await capture('settings-tax-rate-invalid');
});
