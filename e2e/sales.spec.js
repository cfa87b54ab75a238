import { createSale, openTill } from './support/api';
import { expect, test } from './support/fixtures';
import { sendTickets } from './support/scales';

async function startVoid(phone) {
  await phone.tapTab('Sales');
  await phone.tapButton(/^Mince/);
  await phone.tapButton('Void sale');
  await phone.fillFields({ Reason: 'Wrong item' });
}

test('the method filter changes the list and its total', async ({
  phone,
  shop,
}) => {
  await openTill(shop);
  await createSale(shop, { method: 'cash', quantity: '1' });
  await createSale(shop, { method: 'card' });
  await phone.tapTab('Sales');

  await phone.tapButton(/^Payment method:/);
  await phone.chooseOption('Cash');

  await expect(
    phone.getByRole('group', 'Total: €12.00, 1 ticket'),
  ).toBeVisible();
  await expect(phone.getButton(/^Mince/)).toHaveCount(1);
});

test('the store filter can cover all stores', async ({ phone, shop }) => {
  await createSale(shop);
  await createSale({
    ...shop,
    store: await shop.api.post('/stores', { name: 'High Street' }),
  });
  await phone.tapTab('Sales');

  await phone.tapButton('Store: Market Hall');
  await phone.chooseOption('All stores');

  await expect(
    phone.getByRole('group', 'Total: €18.00, 2 tickets'),
  ).toBeVisible();
});

test('chosen dates are sent as the range of the list', async ({
  phone,
  page,
  shop: _shop,
}) => {
  await phone.tapTab('Sales');
  await phone.tapButton('Date: Today');
  await phone.chooseOption('Choose dates');
  await phone.tapButton(/^From:/);
  await phone.fillFields({ From: '2026-03-02' });
  await phone.tapButton('Done');

  const [request] = await Promise.all([
    page.waitForRequest(/\/sales\?/),
    phone.tapButton('Apply'),
  ]);

  expect(request.url()).toContain('from=2026-03-02');
});

test('a voided sale shows its reason and leaves the total', async ({
  phone,
  shop,
}) => {
  await createSale(shop);
  await startVoid(phone);

  await phone.tapButton('Void sale');

  await expect(phone.getByRole('alert')).toContainText('Wrong item');
  await phone.tapButton('Back');
  await expect(
    phone.getByRole('group', 'Total: €0.00, 0 tickets'),
  ).toBeVisible();
});

test('refunding a sale of a closed session opens the till and takes the cash from it', async ({
  phone,
  shop,
}) => {
  const session = await openTill(shop);
  await createSale(shop, { method: 'cash' });
  await shop.api.post(`/cash-sessions/${session.id}/close`, {
    counted: '59.00',
  });
  await startVoid(phone);

  await phone.chooseOption(/^Yes, refund €9.00/);
  await phone.tapButton('Void sale');
  await phone.fillFields({ 'Opening float': '100' });
  await phone.tapButton('Open till and refund');

  await expect(phone.getByRole('alert')).toContainText('Voided on');
  const { results } = await shop.api.get('/cash-sessions?status=open');
  expect(results).toMatchObject([{ expected: '91.00' }]);
});

test('voiding an account sale says that no cash is paid out', async ({
  phone,
  shop,
}) => {
  const customer = await shop.api.post('/customers', {
    name: 'La Plaza',
    creditLimit: '100.00',
  });
  await createSale(shop, { method: 'account', customerId: customer.id });

  await startVoid(phone);

  await expect(
    phone.getText('La Plaza will owe €9.00 less. No cash is paid out.'),
  ).toBeVisible();
});

test('voiding a cash sale without a session mentions no closed till', async ({
  phone,
  shop,
}) => {
  await sendTickets(shop, { plu: 101 });

  await startVoid(phone);

  await expect(phone.getText(/^No till was open for this sale/)).toBeVisible();
});
