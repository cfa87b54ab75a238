import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import {
  goBack,
  openFromMore,
  signInAndOpenFromMore,
} from '../support/navigation';
import { addShift, getPastDay } from '../support/reports';
import { createEmployee, requestLeave } from '../support/staff';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates, failRequests } from './loadStates';

async function registerShopWithEmployee() {
  const shop = await registerShop();
  const employee = await createEmployee(shop);
  await addShift(shop, {
    member: employee.member,
    day: getPastDay(2),
    minutes: 450,
  });
  await requestLeave(employee, 10, 12);
  return { shop, employee };
}

defineCaptures('employees and leave loading and failing', async context => {
  const { phone, t, capture } = context;
  const { shop } = await registerShopWithEmployee();
  await signInAndOpenFromMore(phone, shop.login);
  const captureScreen = (name, path, buttonName) =>
    captureLoadStates(context, {
      name,
      urlPattern: `**/api/${path}`,
      openScreen: () => phone.tapButton(buttonName),
    });

  await captureScreen(
    'employees',
    'members?*',
    matchPrefix(t('employees.title')),
  );
  await captureScreen('employee', 'members/*', /^Lucía/);
  await phone.tapButton(t('timeEntries.addEntry'));
  await capture('time-entry-form');
  await goBack(phone);
  await captureScreen('time-entry', 'time-entries/*-*-*', /7 h 30 min$/);
  await goBack(phone, 3);

  await captureScreen(
    'leave-requests',
    'leave-requests?*',
    matchPrefix(t('settings.menu.leaveRequests')),
  );
  await captureScreen(
    'team-calendar',
    'leave-requests?*',
    t('leave.teamCalendar'),
  );
  await capture('team-calendar-empty');
  await phone.tapButton(t('leave.recordAbsence'));
  await phone.tapButton(t('common.save'));
  await capture('absence-form-invalid');
});

defineCaptures('review and reports loading and failing', async context => {
  const { phone, t } = context;
  const { shop } = await registerShopWithEmployee();
  await phone.signIn(shop.login);

  await captureLoadStates(context, {
    name: 'review',
    urlPattern: /\/api\/(review-items|leave-requests|time-entries)/,
    openScreen: () =>
      openFromMore(phone, matchPrefix(t('settings.menu.review'))),
  });
  await goBack(phone);
  await captureLoadStates(context, {
    name: 'reports',
    urlPattern: '**/api/reports/**',
    openScreen: () => phone.tapButton(t('settings.menu.reports')),
  });
});

defineCaptures("an employee's screens loading and failing", async context => {
  const { phone, t, capture } = context;
  const { employee } = await registerShopWithEmployee();
  await captureLoadStates(context, {
    name: 'my-time',
    urlPattern: '**/api/time-entries?*',
    openScreen: () => phone.signIn(employee.login),
    hasOfflineState: false,
  });
  await captureLoadStates(context, {
    name: 'time-history',
    urlPattern: '**/api/time-entries?*',
    openScreen: () => phone.tapButton(t('common.seeAll')),
  });
  await goBack(phone);
  await captureLoadStates(context, {
    name: 'my-leave',
    urlPattern: '**/api/leave-requests?*',
    openScreen: () => phone.tapTab(t('leave.title')),
  });

  await failRequests(phone, '**/api/{sync,time-entries/clock-in}');
  await phone.tapTab(t('timeEntries.myTime'));
  await phone.tapButton(t('timeEntries.clockIn'));
  await phone.tapButton(matchPrefix(t('offline.retrying')));
  await expect(phone.getText(t('offline.sendFailed'))).toBeVisible();
  await capture('queue-error');
});
