import { openTill } from './support/api';
import { expect, test } from './support/fixtures';
import { createEmployee } from './support/staff';

async function sellBurger(phone) {
  await phone.tapButton(/Burger/);
  await phone.tapButton('Charge €2.21');
  await phone.tapButton('Complete sale');
  await expect(phone.getText('Paid in cash')).toBeVisible();
}

/** Copies the queued sale in the preview's storage until the queue has `entryCount` entries. */
function multiplyQueuedSale(page, entryCount) {
  return page.evaluate(async count => {
    const storage = window.previewStorage;
    const key = (await storage.getAllKeys()).find(candidate =>
      candidate.startsWith('queue/'),
    );
    const entry = JSON.parse(await storage.getItem(key));
    const copies = Array.from({ length: count - 1 }, (_, index) => {
      const clientId = window.crypto.randomUUID();
      const text = JSON.stringify({
        ...entry,
        sequence: entry.sequence + index + 1,
      });
      return [`queue/${clientId}`, text.replaceAll(entry.clientId, clientId)];
    });
    await storage.setMany(Object.fromEntries(copies));
  }, entryCount);
}

test.beforeEach(async ({ phone, shop }) => {
  await openTill(shop, '50.00');
  await phone.tapTab('Counter');
  await expect(phone.getButton(/Burger/)).toBeVisible();
  await phone.setOffline(true);
});

test('the app restarts and sells with no network, then syncs by itself', async ({
  phone,
  page,
}) => {
  await page.reload();
  await phone.tapTab('Counter');
  await sellBurger(phone);
  await expect(phone.getButton(/^You're offline.* 1 waiting$/)).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText(/Market Hall · Ticket 1/)).toBeVisible();
  await expect(phone.getButton(/offline|waiting/)).toHaveCount(0);
});

test("a queued ticket's reference finds it before and after it syncs", async ({
  phone,
}) => {
  await sellBurger(phone);
  const [, reference] = (await phone.getText(/Ref\./).innerText()).match(
    /Ref\. (\w+)/,
  );
  await phone.tapButton('New sale');
  await phone.tapTab('Sales');

  await phone.getByRole('searchbox').fill(reference);

  await expect(phone.getButton(/^Burger .* Waiting$/)).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.getButton(/^Burger .* €2.21 #1$/)).toBeVisible();
});

test('the Sales list is not called empty while it shows a queued sale', async ({
  phone,
  page,
}) => {
  await sellBurger(phone);
  await phone.tapButton('New sale');
  const heldBatches = [];
  await page.context().route('**/api/sync', route => heldBatches.push(route));
  await phone.setOffline(false);
  await expect.poll(() => heldBatches.length).toBe(1);

  await phone.tapTab('Sales');

  await expect(phone.getButton(/^Burger .* Waiting$/)).toBeVisible();
  await expect(phone.getByRole('progressbar')).toHaveCount(0);
  await expect(phone.getButton('Show earlier sales')).toHaveCount(0);
});

test('edits that cannot queue are disabled', async ({ phone }) => {
  await phone.tapTab('Items');

  await expect(phone.getButton('New item')).toBeDisabled();
});

test('closing the till counts the cash sales that were queued', async ({
  phone,
}) => {
  for (let saleCount = 0; saleCount < 2; saleCount++) {
    await sellBurger(phone);
    await phone.tapButton('New sale');
  }
  await phone.setOffline(false);

  await phone.tapTab('Home');
  await phone.tapButton(/^Cash in till/);
  await phone.tapButton('Count and close');
  await phone.fillFields({ 'Counted cash': '54.42' });
  await phone.tapButton('Close the till');

  await expect(phone.getByRole('group', 'Difference')).toContainText(
    'Balanced',
  );
});

test('500 queued sales survive a restart and sync while the counter sells on', async ({
  phone,
  page,
  shop,
}) => {
  await sellBurger(phone);
  await multiplyQueuedSale(page, 500);
  await page.reload();
  await expect(phone.getButton(/500 waiting$/)).toBeVisible();
  const heldBatches = [];
  await page.context().route('**/api/sync', route => heldBatches.push(route));
  await phone.setOffline(false);
  await expect.poll(() => heldBatches.length).toBe(1);
  await heldBatches[0].continue();
  await expect(phone.getButton(/^Sending… 200 of 500/)).toBeVisible();

  await phone.tapTab('Counter');
  await sellBurger(phone);
  await page.context().unroute('**/api/sync');

  await expect(phone.getText(/Market Hall · Ticket 501/)).toBeVisible({
    timeout: 45_000,
  });
  expect(await shop.api.get('/sales/summary')).toEqual({
    salesTotal: '1107.21',
    ticketCount: 501,
  });
});

test("a disabled employee's queued sales are recorded under their name", async ({
  secondPhone: phone,
  shop,
}) => {
  const { login, member } = await createEmployee(shop);
  await phone.signIn(login);
  await phone.tapTab('Counter');
  await expect(phone.getButton(/Burger/)).toBeVisible();
  await phone.setOffline(true);
  for (let saleCount = 0; saleCount < 2; saleCount++) {
    await sellBurger(phone);
    await phone.tapButton('New sale');
  }
  await shop.api.patch(`/members/${member.id}`, { status: 'disabled' });
  await phone.setOffline(false);
  await expect(phone.getText(/^Lucía has 2 unsent entries/)).toBeVisible();

  await phone.signIn(shop.login);
  await phone.tapButton('Lucía Martín left 2 entries on this phone');
  await phone.tapButton('Send to Review');
  await phone.tapButton('Done');
  await phone.tapButton('2 things need your decision');
  await phone
    .getButton(/^Sale not recorded/)
    .first()
    .click();
  await phone.tapButton('Accept all 2 sales like this one');
  await expect(phone.getText(/^They add up to €4.42/)).toBeVisible();
  await phone.tapButton('Accept all');

  await expect(phone.getText('Nothing to review')).toBeVisible();
  expect((await shop.api.get('/sales')).results).toMatchObject([
    { memberId: member.id },
    { memberId: member.id },
  ]);
});
