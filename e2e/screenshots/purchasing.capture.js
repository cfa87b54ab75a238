import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import {
  createCollection,
  createCustomer,
  createInvoice,
  createSupplier,
  receiveDelivery,
} from '../support/purchasing';
import { goBack, openFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { failRequests, stallRequests } from './loadStates';

defineCaptures('suppliers and invoices', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await openFromMore(phone, matchPrefix(t('settings.menu.suppliers')));
  await capture('suppliers');
  await phone.tapButton(/^Sierra Meats/);
  await capture('supplier');
  await phone
    .getButton(/(overdue|retraso)$/)
    .first()
    .click();
  await capture('invoice');
  await phone.tapButton(t('treasury.directions.supplierPayment.record'));
  await phone.fillFields({ [t('common.amount')]: '4000' });
  await phone.tapButton(t('treasury.directions.supplierPayment.save'));
  await expect(phone.getText(/4000[.,]00/)).toBeVisible();
  await capture('invoice-payment-refused');
  await goBack(phone);
  await phone.tapButton(t('common.discard'));
  await goBack(phone, 3);

  await phone.tapButton(matchPrefix(t('settings.menu.purchases')));
  await capture('delivery-notes');
  await phone.tapTab(t('purchasing.tabs.invoices'));
  await capture('invoices');
  await goBack(phone);
  await phone.tapButton(t('settings.menu.delivery'));
  await phone.tapButton(matchPrefix(`${t('purchasing.supplier')}:`));
  await phone.chooseOption('Sierra Meats');
  await phone.tapButton(t('purchasing.repeatLastDelivery'));
  await capture('delivery-note-form');
  await phone.getButton(/kg ×/).first().click();
  await capture('delivery-line');
});

defineCaptures('first delivery and invoice', async ({ phone, t, capture }) => {
  await phone.signIn((await registerShop()).login);
  await openFromMore(phone, matchPrefix(t('settings.menu.purchases')));
  await capture('delivery-notes-empty');
  await goBack(phone);
  await phone.tapButton(matchPrefix(t('settings.menu.suppliers')));
  await capture('suppliers-empty');
  await phone.tapButton(t('purchasing.addSupplier'));
  await phone.tapButton(t('purchasing.saveSupplier'));
  await capture('supplier-form-invalid');
  await phone.fillFields({ [t('common.name')]: 'Sierra Meats' });
  await phone.tapButton(t('purchasing.saveSupplier'));
  await phone.tapTab(t('purchasing.tabs.notes'));
  await capture('supplier-empty');

  await phone.tapButton(t('purchasing.newNote'));
  await phone.tapButton(t('purchasing.receive'));
  await capture('delivery-note-form-invalid');
  await phone.fillFields({ [t('purchasing.number')]: 'A-1041' });
  await phone.tapButton(t('purchasing.addItems'));
  await phone.tapButton(/^Mince/);
  await phone.tapKeys('10000');
  await phone.chooseOption(matchPrefix(t('purchasing.unitCosts.kg')));
  await phone.tapKeys('700');
  await phone.tapButton(t('common.add'));
  await capture('delivery-items');
  await phone.tapButton(t('common.done'));
  await phone.tapButton(t('purchasing.receive'));
  await expect(phone.getButton(t('purchasing.invoiceNotes'))).toBeVisible();
  await capture('delivery-note');

  await phone.tapButton(t('purchasing.invoiceNotes'));
  await phone.fillFields({ [t('purchasing.number')]: 'F-0198' });
  await capture('invoice-form');
  await phone.tapButton(t('purchasing.addCharge'));
  await phone.tapButton(t('common.add'));
  await capture('invoice-charge-invalid');
  await phone.fillFields({
    [t('purchasing.description')]: 'Freight',
    [t('common.amount')]: '12',
  });
  await phone.tapButton(t('common.add'));
  await phone.tapButton(matchPrefix(t('purchasing.saveInvoice')));
  await expect(phone.getButton(t('purchasing.editInvoice'))).toBeVisible();
  await capture('invoice-short');
});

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
});

defineCaptures('first customer', async ({ phone, t, capture }) => {
  await phone.signIn((await registerShop()).login);
  await openFromMore(phone, matchPrefix(t('settings.menu.treasury')));
  await capture('treasury-empty');
  await goBack(phone);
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
});

const LIST_URL =
  /\/api\/(suppliers|customers|delivery-notes|invoices|payments)\b/;
const RECORD_URL = new RegExp(`${LIST_URL.source}/[0-9a-f-]{36}`);
const SCREENS = [
  { menuKey: 'suppliers', listName: 'suppliers', recordName: 'supplier' },
  {
    menuKey: 'purchases',
    listName: 'delivery-notes',
    recordName: 'delivery-note',
  },
  { menuKey: 'customers', listName: 'customers', recordName: 'customer' },
  { menuKey: 'treasury', listName: 'treasury', recordName: 'collection' },
];
const INTERCEPTORS = { loading: stallRequests, error: failRequests };

/** Signs in to a new shop that has one record in each of `SCREENS`. */
async function signInWithRecords(phone) {
  const shop = await registerShop();
  const supplier = await createSupplier(shop);
  await receiveDelivery(shop, supplier);
  await createInvoice(shop, supplier);
  await createCollection(shop, await createCustomer(shop));
  await phone.signIn(shop.login);
}

for (const [state, interceptRequests] of Object.entries(INTERCEPTORS)) {
  const options = { isLoading: state === 'loading' };

  defineCaptures(
    `purchasing lists: ${state}`,
    async ({ phone, t, capture }) => {
      await interceptRequests(phone, LIST_URL);
      await signInWithRecords(phone);
      for (const { menuKey, listName } of SCREENS) {
        await openFromMore(phone, matchPrefix(t(`settings.menu.${menuKey}`)));
        await capture(`${listName}-${state}`, options);
        await goBack(phone);
      }
    },
  );

  defineCaptures(
    `purchasing records: ${state}`,
    async ({ phone, t, capture }) => {
      await interceptRequests(phone, RECORD_URL);
      await signInWithRecords(phone);
      for (const { menuKey, recordName } of SCREENS) {
        await openFromMore(
          phone,
          matchPrefix(t(`settings.menu.${menuKey}`)),
          /^(Sierra Meats|Casa Paco)/,
        );
        await capture(`${recordName}-${state}`, options);
        await goBack(phone, 2);
      }
    },
  );
}

defineCaptures('purchasing offline', async ({ phone, t, capture }) => {
  await signInWithRecords(phone);
  await openFromMore(
    phone,
    matchPrefix(t('settings.menu.suppliers')),
    /^Sierra Meats/,
    /^F-1/,
    t('treasury.directions.supplierPayment.record'),
    t('treasury.fullAmount'),
  );
  await phone.setOffline(true);
  await phone.tapButton(t('treasury.directions.supplierPayment.save'));
  await expect(phone.getText(t('common.unreachable'))).toBeVisible();
  await capture('payment-form-offline');
  await goBack(phone);
  await phone.tapButton(t('common.discard'));
  await capture('invoice-offline');
  await goBack(phone);
  await capture('supplier-offline');
  await phone.tapTab(t('purchasing.tabs.payments'));
  await capture('supplier-payments-offline');
  await goBack(phone, 2);
  await phone.tapButton(matchPrefix(t('settings.menu.treasury')));
  await capture('treasury-offline');
});
