import { generateLogin, registerBusiness } from '../support/api';
import { expect } from '../support/fixtures';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates } from './loadStates';

async function submitLogin({ phone, t }, { email, password }) {
  await phone.fillFields({
    [t('common.email')]: email,
    [t('common.password')]: password,
  });
  await phone.tapButton(t('auth.signIn'));
}

defineCaptures('server address', async ({ phone, t, capture }) => {
  await phone.page.goto('/?server=none');
  await expect(phone.getButton(t('auth.connect'))).toBeVisible();
  await capture('server-address');
  await phone.fillFields({
    [t('auth.serverAddress')]: 'http://shop.example.com',
  });
  await phone.tapButton(t('auth.connect'));
  await expect(phone.getText(t('auth.serverNotHttps'))).toBeVisible();
  await capture('server-address-invalid');
});

defineCaptures('sign-in', async context => {
  const { phone, t, capture } = context;
  await phone.page.goto('/');
  await expect(phone.getButton(t('auth.createYourBusiness'))).toBeInViewport();
  await capture('sign-in');
  await submitLogin(context, generateLogin());
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('sign-in-invalid');
  await phone.setOffline(true);
  await phone.tapButton(t('auth.signIn'));
  await expect(phone.getText(t('common.unreachable'))).toBeVisible();
  await capture('sign-in-offline');
});

defineCaptures('startup', async context => {
  const { login } = await registerBusiness();
  await context.phone.page.goto('/');
  await captureLoadStates(context, {
    name: 'startup',
    urlPattern: '**/api/profile',
    openScreen: async () => {
      await submitLogin(context, login);
      await expect(context.phone.getText('Kilotill')).toBeHidden();
    },
  });
});

defineCaptures('creating a business', async context => {
  const { phone, t, capture } = context;
  await phone.page.goto('/');
  await captureLoadStates(context, {
    name: 'create-business',
    urlPattern: '**/api/region-options',
    openScreen: () => phone.tapButton(t('auth.createYourBusiness')),
    hasOfflineState: false,
  });
  await capture('create-business');
  await phone.tapButton(t('auth.createBusiness'));
  await capture('create-business-invalid');
  await phone.tapButton(matchPrefix(t('settings.currency')));
  await capture('create-business-currency');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('auth.addAnotherStore'));
  await phone.getField(t('common.password')).scrollIntoViewIfNeeded();
  await capture('create-business-account');
});
