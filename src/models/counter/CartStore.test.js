import { mockApi } from '../../../dev/testing/mockApi';
import { BURGER, MINCE } from '../../../dev/testing/records';
import {
  startAppStore,
  startSignedInStore,
} from '../../../dev/testing/startAppStore';
import { CartStore } from './CartStore';

test('each weighing is a line of its own', () => {
  const cart = CartStore.create();

  cart.addLine(MINCE, '0.750');
  cart.addLine(MINCE, '0.250');

  expect(cart.lines.map(line => line.lineTotal)).toEqual(['9.00', '3.00']);
});

test('units of one item share a line', () => {
  const cart = CartStore.create();

  cart.addUnit(BURGER);
  cart.addUnit(BURGER);

  expect(cart.lines).toMatchObject([{ quantity: '2.000', lineTotal: '4.42' }]);
});

test('a new catalogue reprices lines and drops those of missing items', () => {
  const cart = CartStore.create();
  cart.addLine(MINCE, '0.750');
  cart.addUnit(BURGER);

  cart.applyCatalogItems([{ ...MINCE, price: '14.00' }]);

  expect(cart.lines).toMatchObject([{ name: 'Mince', lineTotal: '10.50' }]);
});

test('the cart survives a restart', async () => {
  mockApi();
  const { appStore, storage } = await startSignedInStore();
  appStore.cart.addLine(MINCE, '0.750');
  appStore.stop();

  const restarted = await startAppStore({ storage });

  expect(restarted.appStore.cart.total).toBe('9.00');
});

test("a price label's printed total replaces the formula", () => {
  const cart = CartStore.create();

  cart.addLabelLine(
    { ...MINCE, price: '24.90' },
    { quantity: '1.204', labelBarcode: '0200101029978', printedTotal: '29.97' },
  );

  expect(cart.total).toBe('29.97');
});

test('reweighing a label line drops its printed total', () => {
  const cart = CartStore.create();
  cart.addLabelLine(MINCE, {
    quantity: '0.750',
    labelBarcode: '0200101009000',
    printedTotal: '9.00',
  });

  cart.setLineQuantity(cart.lines[0].id, '0.500');

  expect(cart.lines).toMatchObject([
    { lineTotal: '6.00', labelBarcode: undefined },
  ]);
});

test('resuming a parked cart parks the current one', () => {
  const cart = CartStore.create();
  cart.addLine(MINCE, '0.750');
  cart.park();
  cart.addUnit(BURGER);

  cart.resumeParkedCart(cart.parkedCarts[0]);

  expect([cart.total, cart.parkedCarts.map(({ total }) => total)]).toEqual([
    '9.00',
    ['2.21'],
  ]);
});
