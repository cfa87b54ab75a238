import logins from '../../dev/logins.json';
import { registerBusiness } from '../support/api';
import { expect } from '../support/fixtures';
import { defineCaptures, matchPrefix } from './defineCaptures';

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
