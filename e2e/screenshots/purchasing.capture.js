import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { goBack, openFromMore } from '../support/navigation';
import {
  createInvoice,
  createSupplier,
  receiveDelivery,
} from '../support/purchasing';
import { defineCaptures, matchPrefix } from './defineCaptures';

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
  await expect(phone.getText(/4,?000[.,]00/)).toBeVisible();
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
  await phone.tapTab(t('purchasing.tabs.invoices'));
  await capture('invoices-empty');
  await phone.tapButton(t('purchasing.emptyLists.invoices.action'));
  await phone.tapButton(t('purchasing.saveInvoice'));
  await capture('invoice-form-invalid');
  await phone.tapButton(matchPrefix(`${t('purchasing.supplier')}:`));
  await capture('supplier-sheet');
  await phone.tapButton(t('common.close'));
  await goBack(phone);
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

defineCaptures(
  'drafts, cancellations and archiving',
  async ({ phone, t, capture }) => {
    const shop = await registerShop();
    const supplier = await createSupplier(shop, {
      name: 'Cooperativa Ganadera de la Sierra de Guadarrama',
      pricesExcludeTax: true,
    });
    await receiveDelivery(shop, supplier, { isReceived: false });
    const invoice = await createInvoice(shop, supplier);
    await shop.api.post('/payments', {
      direction: 'supplierPayment',
      partyId: supplier.id,
      amount: '30.00',
      method: 'transfer',
      date: invoice.date,
    });
    await phone.signIn(shop.login);
    await openFromMore(
      phone,
      matchPrefix(t('settings.menu.suppliers')),
      t('parties.archived'),
    );
    await expect(phone.getText(t('parties.noneArchived'))).toBeVisible();
    await capture('suppliers-archived-empty');
    await phone.tapButton(t('parties.archived'));
    await phone.tapButton(/^Cooperativa/);
    await phone.tapButton(/^F-1/);
    await phone.tapButton(t('purchasing.editInvoice'));
    await capture('invoice-form-locked');
    await goBack(phone, 2);

    await phone.tapTab(t('purchasing.tabs.notes'));
    await phone.tapButton(/^A-1/);
    await capture('delivery-note-draft');
    await phone.tapButton(t('purchasing.cancelNote'));
    await phone.fillFields({ [t('common.reason')]: 'Never arrived' });
    await capture('delivery-note-cancellation');
    await phone.tapButton(t('purchasing.cancelNote'));
    await expect(
      phone.getText(t('purchasing.noteStatuses.cancelled')),
    ).toBeVisible();
    await capture('delivery-note-cancelled');
    await goBack(phone);

    await phone.tapTab(t('purchasing.tabs.payments'));
    await shop.api.patch(`/suppliers/${supplier.id}`, { active: false });
    await expect(phone.getText(t('parties.archivedNotice'))).toBeVisible();
    await capture('supplier-archived');
    await phone.tapButton(t('purchasing.editSupplier'));
    await capture('supplier-form');
  },
);
