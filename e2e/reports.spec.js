import { readFile } from 'node:fs/promises';

import { createSale, registerShop } from './support/api';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/navigation';
import {
  addSeller,
  addShift,
  getPastDay,
  syncPastSales,
} from './support/reports';

test("the Dashboard opens a report with today's figures, which follow new sales", async ({
  phone,
  shop,
}) => {
  await syncPastSales(shop, [{ day: getPastDay(1), quantity: '2.000' }]);
  await createSale(shop);

  await phone.tapButton('Reports');
  await phone.tapTab('Today');
  await expect(phone.getByRole('group', 'Ana Ortega, 1, €9.00')).toBeVisible();
  await expect(phone.getByRole('group', 'Ana Ortega, —')).toBeVisible();
  await createSale(shop);

  await phone.tapButton(/: €18.00$/);
  await expect(phone.getText(/^\w{3} \d+ \w+: €18.00$/)).toBeVisible();
  await expect(phone.getText('€7.50 without tax · 45.8% margin')).toBeVisible();
  await phone.tapButton(/^Tax by rate/);
  await expect(phone.getByRole('group', '10%, €16.36, €1.64')).toBeVisible();
});

test('an earlier day shows its comparison and hours, for one store or all', async ({
  phone,
  shop,
}) => {
  const day = getPastDay(1);
  const { api, member } = await addSeller(shop, 'Lucía');
  await shop.api.post('/stores', { name: 'High Street' });
  await addShift(shop, { member, day, minutes: 150 });
  await syncPastSales({ ...shop, api }, [
    { day: getPastDay(2), quantity: '8.000' },
    { day, quantity: '10.000' },
  ]);

  await phone.tapTab('More');
  await phone.tapButton('Reports');
  await phone.tapTab('Today');
  await phone.tapButton('Previous period');

  await expect(phone.getText('↑ 25% vs. previous')).toHaveCount(2);
  await expect(phone.getByRole('group', /^Lucía, 1, 2\sh\s30/)).toBeVisible();
  await expect(phone.getByRole('group', 'Lucía, €48.00')).toBeVisible();
  await expect(phone.getText('€30.00 on sales of €120.00')).toBeVisible();

  await phone.tapButton('Store: All stores');
  await phone.chooseOption('High Street');
  await expect(phone.getText('No sales in this period')).toBeVisible();
});

test("the month's sales by tax rate are shared as a CSV file", async ({
  page,
  phone,
  shop,
}) => {
  await createSale(shop);
  await phone.tapTab('More');
  await phone.tapButton(/^Exports/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tapButton(/^Sales by tax rate/),
  ]);

  expect(download.suggestedFilename()).toMatch(
    /^sales-by-tax-rate_\d{4}-\d\d-01_[\d-]{10}\.csv$/,
  );
  expect(await readFile(await download.path(), 'utf8')).toBe(
    '\ufeffDate,Store,First ticket,Last ticket,Tax rate (%),Base,Tax,Total\r\n' +
      `${getPastDay(0)},Market Hall,1,1,10,8.18,0.82,9.00\r\n`,
  );
});

test('an export over the size limit is refused with advice', async ({
  page,
  phone,
  shop,
}) => {
  await createSale(shop);
  // Lowers the limit that the app sends, so that one ticket exceeds it.
  await page.route('**/api/exports/tickets?*', route =>
    route.continue({
      url: route.request().url().replace('maxBytes=10000000', 'maxBytes=100'),
    }),
  );

  await openFromMore(phone, /^Exports/, /^Tickets/);

  await expect(phone.getText(/^This file is too large to share/)).toBeVisible();
});

test('check 11: an employee reaches no report or export', async ({ phone }) => {
  const { api, login } = await addSeller(await registerShop(), 'Lucía');
  await phone.signIn(login);

  await phone.tapTab('More');

  await expect(phone.getByRole('heading', 'More')).toBeVisible();
  await expect(phone.getButton(/Reports|Exports/)).toHaveCount(0);
  await expect(phone.getByRole('tab', 'Home')).toHaveCount(0);
  for (const path of ['/reports/daily-sales', '/exports/sales']) {
    await expect(
      api.get(`${path}?from=2026-03-01&to=2026-03-31`),
    ).rejects.toThrow('status=403');
  }
});
