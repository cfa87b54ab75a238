import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { goBack, openFromMore } from '../support/navigation';
import {
  createCollection,
  createCustomer,
  createInvoice,
  createSupplier,
  receiveDelivery,
} from '../support/purchasing';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates } from './loadStates';

const LIST_URL =
  /\/api\/(suppliers|customers|delivery-notes|invoices|payments)\b/;
const RECORD_URL = new RegExp(`${LIST_URL.source}/[0-9a-f-]{36}`);
const SUPPLIER_LIST_URL = /\/api\/suppliers(\?|$)/;

/** Signs in to a new shop that has one record of each kind. */
async function signInWithRecords(phone) {
  const shop = await registerShop();
  const supplier = await createSupplier(shop);
  await receiveDelivery(shop, supplier);
  await createInvoice(shop, supplier);
  await createCollection(shop, await createCustomer(shop));
  await phone.signIn(shop.login);
}

/** Captures the load states of the screen that the button `buttonName` opens. */
function captureButtonStates(context, name, urlPattern, buttonName) {
  return captureLoadStates(context, {
    name,
    urlPattern,
    openScreen: () => context.phone.tapButton(buttonName),
  });
}

defineCaptures('supplier and invoice load states', async context => {
  const { phone, t } = context;
  await signInWithRecords(phone);
  await openFromMore(phone);

  await captureButtonStates(
    context,
    'suppliers',
    LIST_URL,
    matchPrefix(t('settings.menu.suppliers')),
  );
  await captureButtonStates(context, 'supplier', RECORD_URL, /^Sierra Meats/);
  await captureButtonStates(context, 'invoice', RECORD_URL, /^F-1/);
  await captureButtonStates(
    context,
    'payment-form',
    LIST_URL,
    t('treasury.directions.supplierPayment.record'),
  );
});

defineCaptures('purchases load states', async context => {
  const { phone, t } = context;
  await signInWithRecords(phone);
  await openFromMore(phone);

  await captureButtonStates(
    context,
    'delivery-notes',
    LIST_URL,
    matchPrefix(t('settings.menu.purchases')),
  );
  await captureButtonStates(
    context,
    'delivery-note',
    RECORD_URL,
    /^Sierra Meats/,
  );
  await goBack(phone);
  await captureLoadStates(context, {
    name: 'invoices',
    urlPattern: LIST_URL,
    openScreen: () => phone.tapTab(t('purchasing.tabs.invoices')),
  });
});

defineCaptures('delivery note form load states', async context => {
  const { phone, t } = context;
  await signInWithRecords(phone);
  await openFromMore(phone);

  await captureButtonStates(
    context,
    'delivery-note-form',
    SUPPLIER_LIST_URL,
    t('settings.menu.delivery'),
  );
});

defineCaptures('invoice form load states', async context => {
  const { phone, t } = context;
  await signInWithRecords(phone);

  await captureLoadStates(context, {
    name: 'invoice-form',
    urlPattern: SUPPLIER_LIST_URL,
    async openScreen() {
      await openFromMore(phone, matchPrefix(t('settings.menu.purchases')));
      await phone.tapTab(t('purchasing.tabs.invoices'));
      await phone.tapButton(/^Sierra Meats/);
      await phone.tapButton(t('purchasing.editInvoice'));
    },
  });
});

defineCaptures('customer load states', async context => {
  const { phone, t } = context;
  await signInWithRecords(phone);
  await openFromMore(phone);

  await captureButtonStates(
    context,
    'customers',
    LIST_URL,
    matchPrefix(t('settings.menu.customers')),
  );
  await captureButtonStates(context, 'customer', RECORD_URL, /^Casa Paco/);
  await captureButtonStates(
    context,
    'customer-statement',
    RECORD_URL,
    matchPrefix(t('customers.statement')),
  );
});

defineCaptures('treasury load states', async context => {
  const { phone, t } = context;
  await signInWithRecords(phone);
  await openFromMore(phone);

  await captureButtonStates(
    context,
    'treasury',
    LIST_URL,
    matchPrefix(t('settings.menu.treasury')),
  );
  await captureButtonStates(context, 'collection', RECORD_URL, /^Casa Paco/);
});

defineCaptures(
  'loaded purchasing screens offline',
  async ({ phone, t, capture }) => {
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
    await capture('payment-form-loaded-offline');
    await goBack(phone);
    await phone.tapButton(t('common.discard'));
    await capture('invoice-loaded-offline');
    await goBack(phone);
    await capture('supplier-loaded-offline');
  },
);
