import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { signInAndOpenFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { failRequests } from './loadStates';

defineCaptures('settings', async ({ phone, t, capture }) => {
  await signInAndOpenFromMore(phone, logins.owner);
  await capture('more');
  await phone
    .getButton(matchPrefix(t('settings.menu.exports')))
    .scrollIntoViewIfNeeded();
  await capture('more-end');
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

defineCaptures('business details', async ({ phone, t, capture }) => {
  await signInAndOpenFromMore(
    phone,
    (await registerShop()).login,
    t('settings.title'),
  );
  await failRequests(phone, '**/api/region-options');
  await phone.tapButton(matchPrefix(t('settings.businessDetails')));
  await phone.getButton(t('common.refreshFailed')).scrollIntoViewIfNeeded();
  await capture('settings-business-error');
  await phone.fillFields({ [t('settings.businessName')]: '' });
  await phone.tapButton(t('common.save'));
  await capture('settings-business-invalid');
});
