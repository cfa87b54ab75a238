import logins from '../../dev/logins.json';
import { createSale, registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { goBack, openFromMore } from '../support/navigation';
import { createCollection, createCustomer } from '../support/purchasing';
import { defineCaptures, matchPrefix } from './defineCaptures';

defineCaptures('customers and treasury', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await openFromMore(phone, matchPrefix(t('settings.menu.customers')));
  await capture('customers');
  await phone.tapButton(/^Bar La Plaza/);
  await capture('customer');
  await phone.tapButton(matchPrefix(t('customers.statement')));
  await capture('customer-statement');
  await goBack(phone);
  await phone.tapTab(t('customers.tabs.collections'));
  await phone
    .getButton(matchPrefix(t('treasury.methods.cash')))
    .nth(1)
    .click();
  await capture('collection');
  await phone.tapButton(t('treasury.directions.collection.reverse'));
  await expect(phone.getText(t('treasury.refundQuestion'))).toBeVisible();
  await capture('collection-reversal');
  await phone.tapButton(t('common.close'));
  await goBack(phone, 3);

  await phone.tapButton(matchPrefix(t('settings.menu.treasury')));
  await phone.tapButton(matchPrefix(`${t('common.date')}:`));
  await phone.chooseOption(t('common.periods.all'));
  await capture('treasury');
  await phone.tapButton(t('treasury.directions.collection.record'));
  await phone.tapButton(matchPrefix(`${t('customers.customer')}:`));
  await phone.chooseOption('Bar La Plaza');
  await phone.fillFields({ [t('common.amount')]: '25' });
  await capture('collection-form');
  await phone
    .getText(/^Ticket #/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('collection-allocations');
  await phone
    .getByRole('switch', t('treasury.directions.collection.choose'))
    .click();
  await phone
    .getField(/^Ticket #/)
    .last()
    .fill('10');
  await capture('collection-manual-allocations');
});

defineCaptures('first customer', async ({ phone, t, capture }) => {
  await phone.signIn((await registerShop()).login);
  await openFromMore(phone, matchPrefix(t('settings.menu.treasury')));
  await capture('treasury-empty');
  await phone.tapButton(t('treasury.directions.collection.record'));
  await capture('collection-form-empty');
  await goBack(phone, 2);
  await phone.tapButton(matchPrefix(t('settings.menu.customers')));
  await capture('customers-empty');
  await phone.tapButton(t('customers.addCustomer'));
  await phone.tapButton(t('customers.saveCustomer'));
  await capture('customer-form-invalid');
  await phone.fillFields({
    [t('common.name')]: 'Casa Paco',
    [t('customers.creditLimit')]: '300',
  });
  await phone.tapButton(t('customers.saveCustomer'));
  await expect(phone.getButton(t('customers.editCustomer'))).toBeVisible();
  await capture('customer-empty');
  await phone.tapButton(matchPrefix(t('customers.statement')));
  await capture('customer-statement-empty');
  await goBack(phone);
  await phone.tapButton(t('treasury.directions.collection.record'));
  await phone.tapButton(t('treasury.directions.collection.save'));
  await capture('collection-form-invalid');
  await phone.tapButton(matchPrefix(`${t('treasury.till')}:`));
  await capture('collection-till');
});

defineCaptures('credit and reversals', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  const customer = await createCustomer(shop);
  await createCollection(shop, customer);
  const duplicate = await createCollection(shop, customer, {
    method: 'card',
    note: 'Paid by his son',
  });
  await shop.api.post(`/payments/${duplicate.id}/reverse`, {
    reason: 'Entered twice',
  });
  const debtor = await createCustomer(shop, {
    name: 'Restaurante El Mirador del Alcázar',
  });
  await createSale(shop, {
    method: 'account',
    customerId: debtor.id,
    quantity: '125',
  });
  await shop.api.patch(`/customers/${debtor.id}`, { creditLimit: '1000.00' });
  await phone.signIn(shop.login);

  await openFromMore(phone, matchPrefix(t('settings.menu.customers')));
  await capture('customers-credit');
  await phone.tapButton(/^Casa Paco/);
  await phone.tapTab(t('customers.tabs.collections'));
  await capture('customer-in-credit');
  await phone.tapButton(matchPrefix(t('treasury.methods.card')));
  await capture('collection-reversed');
  await goBack(phone);
  await phone.tapButton(matchPrefix(t('customers.statement')));
  await capture('customer-statement-credit');
});
