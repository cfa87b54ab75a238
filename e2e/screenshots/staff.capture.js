import logins from '../../dev/logins.json';
import { generateLogin, registerBusiness } from '../support/api';
import { expect } from '../support/fixtures';
import {
  createEmployee,
  inviteMember,
  readCode,
  tapNextMonthDays,
} from '../support/staff';
import { goBack, openFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';

defineCaptures('staff as an owner', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner);
  await openFromMore(phone, matchPrefix(t('employees.title')));
  await capture('employees');
  await phone.tapButton(/^Pablo Gil/);
  await capture('employee');
  await phone.tapButton(new RegExp(t('timeEntries.flagged')));
  await capture('time-entry-flagged');
  await phone.tapButton(t('timeEntries.editEntry'));
  await phone.tapButton(t('common.save'));
  await capture('time-entry-form-invalid');
  await goBack(phone, 2);
  await phone.tapTab(t('employees.tabs.weeks'));
  await capture('employee-weeks');
  await phone.tapTab(t('employees.tabs.leave'));
  await capture('employee-leave');
  await phone.tapButton(t('employees.edit'));
  await capture('employee-form');
  await phone.tapButton(t('employees.disable'));
  await capture('employee-disable');
  await phone.tapButton(t('common.cancel'));
  await goBack(phone, 3);

  await phone.tapButton(matchPrefix(t('settings.menu.leaveRequests')));
  await phone.tapTab(t('leave.filters.all'));
  await capture('leave-requests');
  await phone.tapButton(t('leave.teamCalendar'));
  await capture('team-calendar');
  await goBack(phone);
  await phone.tapButton(new RegExp(`^Lucía.*${t('leave.statuses.pending')}`));
  await capture('leave-decision');
});

defineCaptures('staff as an employee', async ({ phone, t, capture }) => {
  await phone.signIn(logins.employee);
  await capture('my-time');
  await phone.tapButton(t('common.seeAll'));
  await capture('time-history');
  await phone.tapButton(new RegExp(t('timeEntries.editedBy', { name: 'Ana' })));
  await capture('time-entry-edited');
  await goBack(phone, 2);
  await phone.tapTab(t('leave.title'));
  await capture('my-leave');
  await phone.tapButton(new RegExp(t('leave.statuses.rejected')));
  await capture('leave-rejected');
});

defineCaptures('staff codes', async ({ phone, t, capture }) => {
  const business = await registerBusiness();
  await phone.signIn(business.login);
  await openFromMore(phone, t('settings.title'));
  await phone.tapButton(matchPrefix(t('settings.recoveryCode')));
  await phone.fillFields({
    [t('settings.currentPassword')]: business.login.password,
  });
  await capture('recovery-code');
  await phone.tapButton(t('auth.createRecoveryCode'));
  await readCode(phone);
  await capture('recovery-code-created');
  await goBack(phone, 2);

  await phone.tapButton(matchPrefix(t('settings.menu.leaveRequests')));
  await capture('leave-requests-empty');
  await goBack(phone);
  await phone.tapButton(matchPrefix(t('employees.title')));
  await capture('employees-empty');
  await phone.tapButton(t('employees.invite'));
  await phone.tapButton(t('employees.createInviteCode'));
  await capture('employee-form-invalid');
  await phone.fillFields({ [t('common.name')]: 'Sara Molina' });
  await phone.tapButton(t('employees.createInviteCode'));
  await readCode(phone);
  await capture('employee-invited');
  await goBack(phone);

  await createEmployee(business);
  await phone.tapButton(/^Lucía/);
  await capture('employee-empty');
  await phone.tapButton(t('employees.resetCode'));
  await phone.tapButton(t('employees.createCode'));
  await readCode(phone);
  await capture('employee-reset-code');
});

defineCaptures('new employee', async ({ phone, t, capture }) => {
  const { inviteCode } = await inviteMember(await registerBusiness());
  await phone.page.goto('/');
  await phone.tapButton(t('auth.forgotPassword'));
  await phone.tapButton(t('auth.saveAndSignIn'));
  await capture('forgot-password-invalid');
  await goBack(phone);
  await phone.tapTab(t('auth.methods.invite'));
  const { email, password } = generateLogin();
  await phone.fillFields({
    [t('auth.inviteCode')]: inviteCode,
    [t('common.email')]: email,
    [t('auth.choosePassword')]: password,
  });
  await capture('sign-in-invite');
  await phone.tapButton(t('auth.joinTeam'));

  await phone.tapTab(t('leave.title'));
  await capture('my-leave-empty');
  await phone.tapButton(t('leave.request'));
  await phone.tapButton(t('leave.send'));
  await capture('leave-form-invalid');
  await tapNextMonthDays(phone, [10, 16]);
  await capture('leave-form');
  await goBack(phone);
  await phone.tapButton(t('common.discard'));

  await phone.tapTab(t('counter.title'));
  await capture('counter-employee-empty');
  await openFromMore(phone, t('sales.mySales'));
  await capture('my-sales-empty');
  await goBack(phone);

  await phone.tapTab(t('timeEntries.myTime'));
  await capture('my-time-empty');
  await phone.tapButton(t('common.seeAll'));
  await capture('time-history-empty');
  await goBack(phone);
  await phone.setOffline(true);
  await phone.tapButton(t('timeEntries.clockIn'));
  await expect(phone.getButton(t('timeEntries.clockOut'))).toBeEnabled();
  await capture('my-time-offline');
});
