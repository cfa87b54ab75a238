import logins from '../../dev/logins.json';
import { openTill, registerShop } from '../support/api';
import { enterMinceLabel, prepareScaleStore } from '../support/counter';
import { expect } from '../support/fixtures';
import { defineCaptures, matchPrefix } from './defineCaptures';

async function openCounter({ phone, t }, { login }) {
  await phone.signIn(login);
  await phone.tapTab(t('counter.title'));
}

async function addWeight({ phone, t }, name, grams) {
  await phone.tapButton(name);
  await phone.tapKeys(grams);
  await phone.tapButton(t('common.add'));
}

async function fillCart(context) {
  await addWeight(context, /Mince/, '750');
  await addWeight(context, /Ribeye/, '420');
  await context.phone.getButton(/Burger/).dblclick();
}

defineCaptures('counter', async ({ phone, t, capture }) => {
  await openCounter({ phone, t }, { login: logins.owner });
  await expect(
    phone.getButton(t('counter.itemGroups.topSellers')),
  ).toBeVisible();
  await capture('counter-top-sellers');
  await phone.tapButton('Beef');
  await fillCart({ phone, t });
  await capture('counter');
  await phone.tapButton(/Sirloin/);
  await phone.tapKeys('640');
  await capture('counter-keypad');
  await phone.tapButton(t('common.close'));
  await phone.getByRole('searchbox').fill('salmon');
  await capture('counter-no-results');

  await phone.tapButton(matchPrefix(t('counter.charge')));
  await phone.tapButton(/^€?30/);
  await capture('payment');
});

// A sale in the demo business would change the figures of other captures.
defineCaptures('ticket', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await shop.api.patch('/business', {
    address: 'Plaza del Mercado 4, Segovia',
    taxId: 'B00000000',
  });
  await shop.createItem({ name: 'Ribeye', unit: 'kg', price: '29.90' });
  await openTill(shop);
  await openCounter({ phone, t }, shop);
  await fillCart({ phone, t });
  await phone.tapButton(matchPrefix(t('counter.charge')));
  await phone.tapButton(/^€?30/);
  await phone.tapButton(t('counter.completeSale'));
  await expect(phone.getButton(t('counter.newSale'))).toBeVisible();
  await capture('ticket');
});

defineCaptures('parked carts and refusals', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await openCounter({ phone, t }, shop);
  await phone.tapButton(/Burger/);
  await phone.tapButton(matchPrefix(t('counter.parkedCarts')));
  await capture('parked-carts-empty');
  await phone.tapButton(matchPrefix(t('counter.parkCart', { total: '' })));
  await addWeight({ phone, t }, /Mince/, '750');
  await phone.tapButton(matchPrefix(t('counter.parkedCarts')));
  await capture('parked-carts');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(matchPrefix(t('counter.charge')));
  await phone.tapButton(/^Mince/);
  await capture('payment-edit-line');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('counter.clearCart'));
  await capture('payment-clear-cart');
  await phone.tapButton(t('common.cancel'));
  await phone.chooseOption(t('sales.methods.account'));
  await capture('payment-customers-empty');
  await phone.tapButton(t('counter.newCustomer'));
  await capture('payment-new-customer');
  await phone.tapButton(t('common.close'));
  await phone.chooseOption(t('sales.methods.cash'));
  await phone.tapButton(t('counter.otherAmount'));
  await phone.fillFields({ [t('common.amount')]: '5' });
  await phone.tapButton(t('common.done'));
  await capture('payment-cash-invalid');
  await phone.fillFields({ [t('common.amount')]: '9,5' });
  await phone.tapButton(t('common.done'));
  await phone.tapButton(t('counter.completeSale'));
  await phone.tapButton(t('counter.openTillAndComplete'));
  await capture('payment-open-till-invalid');
  await phone.tapButton(t('common.close'));

  await shop.api.patch(`/items/${shop.mince.id}`, { price: '14.00' });
  await phone.tapButton(t('counter.completeSale'));
  await expect(phone.getText(t('counter.stillToPay'))).toBeVisible();
  await capture('payment-price-changed');
  await shop.api.patch(`/items/${shop.mince.id}`, { active: false });
  await phone.tapButton(t('counter.exact'));
  await phone.tapButton(t('counter.completeSale'));
  await expect(phone.getText(t('counter.nothingCharged'))).toBeVisible();
  await capture('payment-item-archived');
});

defineCaptures('account sales', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  for (const [name, creditLimit] of [
    ['Hotel Alcázar', '1500.00'],
    ['Mesón La Plaza', '5.00'],
  ]) {
    await shop.api.post('/customers', { name, creditLimit });
  }
  await openCounter({ phone, t }, shop);
  await addWeight({ phone, t }, /Mince/, '750');
  await phone.tapButton(matchPrefix(t('counter.charge')));
  await phone.chooseOption(t('sales.methods.account'));
  await capture('payment-customers');
  await phone.tapButton(/^Mesón/);
  await capture('payment-account');
  await phone.tapButton(t('counter.completeSale'));
  await capture('payment-credit-override');
  await phone.tapButton(t('counter.override'));
  await expect(phone.getButton(t('counter.newSale'))).toBeVisible();
  await capture('ticket-account');
});

defineCaptures('payment point', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await prepareScaleStore(shop);
  await openCounter({ phone, t }, shop);
  await enterMinceLabel(phone);
  await phone.tapButton(matchPrefix(t('counter.charge')));
  await phone.tapButton(t('counter.completeSale'));
  await expect(phone.getText(t('scales.paymentPointQuestion'))).toBeVisible();
  await phone.getByRole('radio').last().click();
  await capture('payment-point');
});

defineCaptures('a large sale offline', async ({ phone, t, capture }) => {
  const shop = await registerShop({
    storeNames: ['Mercado Central de Nuestra Señora de África', 'High Street'],
  });
  await shop.createItem({
    name: 'Jamón ibérico de bellota 100% raza ibérica, cortado a cuchillo',
    unit: 'kg',
    price: '189.90',
    taxRate: '21',
  });
  await openCounter({ phone, t }, shop);
  await addWeight({ phone, t }, /Jamón/, '12345');
  await addWeight({ phone, t }, /Mince/, '750');
  await addWeight({ phone, t }, /Mince/, '505');
  await addWeight({ phone, t }, /Mince/, '250');
  await phone.tapButton(/Burger/);
  await phone.tapButton(matchPrefix(t('counter.charge')));
  await capture('payment-large');
  await phone.getButton(/^Burger/).scrollIntoViewIfNeeded();
  await capture('payment-large-lines');
  await phone.setOffline(true);
  await phone.tapButton(t('counter.completeSale'));
  await expect(phone.getText(t('offline.ticketWaiting'))).toBeVisible();
  await capture('ticket-offline');
  await phone.tapButton(t('counter.newSale'));
  await capture('counter-offline');
  await phone.tapTab(t('sales.title'));
  await capture('sales-offline');
  await phone.tapTab(t('dashboard.tab'));
  await capture('dashboard-offline');
  await phone.tapTab(t('settings.more'));
  await capture('more-offline');
});
