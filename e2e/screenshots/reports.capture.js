import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import {
  addSeller,
  addShift,
  getPastDay,
  syncPastSales,
} from '../support/reports';
import { signInAndOpenFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';

const EMPLOYEE_NAMES = [
  ...'Lucía Marcos Irene Pablo Sara Hugo Noa Iker Alba Dani Eva Raúl Vera Joan Inés Omar Lola Teo Ada'.split(
    ' ',
  ),
  'María del Carmen Fernández de Córdoba',
];

async function openReports({ phone, t }, login) {
  await signInAndOpenFromMore(phone, login, t('settings.menu.reports'));
}

async function chooseRange({ phone, t }, range) {
  await phone.tapTab(t('reports.periods.custom'));
  for (const [name, day] of Object.entries(range)) {
    await phone.tapButton(matchPrefix(t(`common.${name}`)));
    await phone.page.locator('input[type=date]').fill(day);
    await phone.tapButton(t('common.done'));
  }
  await phone.tapButton(t('common.apply'));
}

function scrollToHeading(phone, title) {
  return phone.getByRole('heading', title).evaluate(element => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });
}

defineCaptures('reports', async ({ phone, t, capture }) => {
  await openReports({ phone, t }, logins.owner);
  await capture('reports');
  await phone.tapTab(t('reports.periods.today'));
  await capture('reports-one-day');
  await phone.tapTab(t('reports.periods.month'));
  await phone.tapButton(t('reports.previousPeriod'));
  await phone
    .getButton(/ 18 .*: /)
    .first()
    .click();
  await capture('reports-month');
  for (const [name, key] of [
    ['profit', 'reports.grossProfit'],
    ['hours', 'reports.hoursPerEmployee'],
    ['labour', 'reports.labourShare'],
  ]) {
    await scrollToHeading(phone, t(key));
    await capture(`reports-${name}`);
  }
  for (const kind of [
    'items',
    'categories',
    'paymentMethods',
    'taxes',
    'waste',
  ]) {
    await phone.tapButton(matchPrefix(t(`reports.tables.${kind}.title`)));
    await capture(`reports-${kind.replace('Methods', '-methods')}`);
    await phone.tapButton(t('common.back'));
  }
  await phone.tapButton(t('reports.exports'));
  await capture('exports');
});

defineCaptures('reports without data', async ({ phone, t, capture }) => {
  await openReports({ phone, t }, (await registerShop()).login);
  await capture('reports-empty');
  await phone.tapButton(matchPrefix(t('reports.tables.items.title')));
  await capture('reports-items-empty');
  await chooseRange({ phone, t }, { from: getPastDay(800) });
  await capture('reports-range-invalid');

  await phone.setOffline(true);
  await phone.tapTab(t('reports.periods.month'));
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture('reports-items-offline');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('reports.exports'));
  await capture('exports-offline');
});

defineCaptures(
  'a year with twenty employees',
  async ({ phone, t, capture }) => {
    const shop = await registerShop();
    for (const [index, name] of EMPLOYEE_NAMES.entries()) {
      const { api, member } = await addSeller(shop, name);
      // One month sells below cost, and one employee has no hours.
      const sales = Array.from({ length: 13 }, (_, monthIndex) => ({
        day: getPastDay(1 + monthIndex * 30),
        quantity: String(150 + index * 19 + ((monthIndex * 7) % 5) * 60),
        price: monthIndex === 5 ? '5.00' : '12.00',
      }));
      await syncPastSales({ ...shop, api }, sales);
      if (index > 0) {
        await addShift(shop, {
          member,
          day: getPastDay(2),
          minutes: 600 - index * 17,
        });
      }
    }

    await openReports({ phone, t }, shop.login);
    await chooseRange({ phone, t }, { from: getPastDay(150) });
    await capture('reports-weeks');
    await chooseRange(
      { phone, t },
      { from: getPastDay(364), to: getPastDay(0) },
    );
    await capture('reports-year');
    await phone.tapButton(/: −/);
    await scrollToHeading(phone, t('reports.grossProfit'));
    await capture('reports-year-loss');
    await phone
      .getButton(t('reports.showAll', { rowCount: 20 }))
      .first()
      .click();
    await scrollToHeading(phone, t('reports.salesPerEmployee'));
    await capture('reports-twenty-employees');
  },
);
