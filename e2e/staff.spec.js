import { expect, test } from './support/fixtures';
import {
  createEmployee,
  openEmployee,
  requestLeave,
  tapNextMonthDays,
} from './support/staff';
import { openFromMore } from './support/navigation';

const HOUR_MS = 3_600_000;

async function createFlaggedEntry(shop, employee) {
  const entry = await employee.api.post('/time-entries/clock-in', {
    storeId: shop.store.id,
  });
  await shop.api.patch(`/time-entries/${entry.id}`, {
    clockIn: new Date(Date.now() - 17 * HOUR_MS),
    reason: 'Started earlier',
  });
}

async function createApprovedLeave(shop, { name, day }) {
  const request = await requestLeave(
    await createEmployee(shop, { name }),
    day,
    day,
  );
  await shop.api.post(`/leave-requests/${request.id}/approve`);
}

test('check 7: an offline clock-in is queued and reaches the owner', async ({
  phone,
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn((await createEmployee(shop)).login);
  await openEmployee(phone);
  await secondPhone.setOffline(true);

  await secondPhone.tapButton('Clock in');

  await expect(secondPhone.getText('1 waiting')).toBeVisible();
  await expect(phone.getText('No time entries yet')).toBeVisible();

  await secondPhone.setOffline(false);

  await phone.tapButton(/In progress$/);
  await expect(phone.getText('Recorded offline and sent later')).toBeVisible();
  await expect(secondPhone.getText('1 waiting')).toBeHidden();
});

test('a queued clock-out leaves no shift in progress in My Time', async ({
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn((await createEmployee(shop)).login);
  await secondPhone.tapButton('Clock in');
  await expect(secondPhone.getButton(/In progress$/)).toBeVisible();
  await secondPhone.setOffline(true);

  await secondPhone.tapButton('Clock out');

  await expect(secondPhone.getText('1 waiting')).toBeVisible();
  await expect(secondPhone.getButton(/In progress$/)).toBeHidden();
});

test('check 8: only Clock out is offered while clocked in', async ({
  phone,
  secondPhone,
  shop,
}) => {
  const employee = await createEmployee(shop);
  await secondPhone.signIn(employee.login);

  await secondPhone.getButton('Clock in').dblclick();
  await expect(secondPhone.getButton(/In progress$/)).toBeVisible();
  await secondPhone.page.reload();

  await expect(secondPhone.getButton('Clock out')).toBeVisible();
  await expect(secondPhone.getButton('Clock in')).toBeHidden();
  await expect(
    employee.api.post('/time-entries/clock-in', { storeId: shop.store.id }),
  ).rejects.toThrow('already_clocked_in');
  await openFromMore(phone, /^Employees/);
  await expect(phone.getByRole('heading', 'Clocked in')).toBeVisible();

  await secondPhone.tapButton('Clock out');

  await expect(phone.getByRole('heading', 'Clocked in')).toBeHidden();
});

test('check 9: approved vacation blocks an overlapping request', async ({
  phone,
  secondPhone,
  shop,
}) => {
  await secondPhone.signIn((await createEmployee(shop)).login);
  await secondPhone.tapButton('Request leave');
  await tapNextMonthDays(secondPhone, [10, 12]);
  await secondPhone.tapButton('Send request · 3 days');
  await secondPhone.tapTab('Leave');

  await openFromMore(phone, /^Leave requests/);
  await phone.tapButton(/^Lucía Martín.*3 days Pending$/);
  await phone.tapButton('Approve');

  await expect(
    secondPhone.getButton(/^Vacation.*3 days Approved$/),
  ).toBeVisible();

  await secondPhone.tapButton('Request leave');
  await tapNextMonthDays(secondPhone, [12, 13]);
  await secondPhone.tapButton('Send request · 2 days');

  await expect(
    secondPhone.getText(/^Those days overlap approved leave from 10 /),
  ).toBeVisible();
  expect((await shop.api.get('/leave-requests')).results).toHaveLength(1);
});

test('an employee cancels a pending request', async ({ secondPhone, shop }) => {
  const employee = await createEmployee(shop);
  await requestLeave(employee, 10, 12);
  await secondPhone.signIn(employee.login);
  await secondPhone.tapTab('Leave');
  await secondPhone.tapButton(/^Vacation/);

  await secondPhone.tapButton('Cancel request');
  await expect(secondPhone.getText('Cancel this request?')).toBeVisible();
  await secondPhone.tapButton('Cancel request');

  await expect(secondPhone.getButton(/^Vacation.*Cancelled$/)).toBeVisible();
});

test('an owner records an absence, which needs no approval', async ({
  phone,
  shop,
}) => {
  await createEmployee(shop, { name: 'Marco Ruiz' });
  await openFromMore(phone, /^Leave requests/, 'Record an absence');
  await phone.tapButton('Employee: Choose');
  await phone.chooseOption('Marco Ruiz');
  await tapNextMonthDays(phone, [12]);

  await phone.tapButton('Save · 1 day');

  await phone.tapTab('Approved');
  await expect(phone.getButton(/^Marco Ruiz.*1 day Approved$/)).toBeVisible();
});

test('a pending request shows who else is away', async ({ phone, shop }) => {
  await requestLeave(await createEmployee(shop), 10, 12);
  await createApprovedLeave(shop, { name: 'Marco Ruiz', day: 12 });

  await openFromMore(phone, /^Leave requests/, /^Lucía Martín/);

  await expect(phone.getText('Also away on those days')).toBeVisible();
  await expect(phone.getText('Marco Ruiz')).toBeVisible();
});

test('an owner rejects a request with a comment', async ({ phone, shop }) => {
  const request = await requestLeave(await createEmployee(shop), 10, 12);
  await openFromMore(phone, /^Leave requests/, /^Lucía Martín/);
  await phone.fillFields({ Comment: 'Marco is away' });

  await phone.tapButton('Reject');

  await expect(phone.getText('Nothing to decide')).toBeVisible();
  expect(await shop.api.get(`/leave-requests/${request.id}`)).toMatchObject({
    status: 'rejected',
    reviewerComment: 'Marco is away',
  });
});

test('revoked leave disappears from the team calendar', async ({
  phone,
  shop,
}) => {
  await createApprovedLeave(shop, { name: 'Marco Ruiz', day: 12 });
  await openFromMore(phone, /^Leave requests/, 'Team calendar');
  await tapNextMonthDays(phone, [12]);
  await phone.tapButton(/^Marco Ruiz.*Approved$/);

  await phone.tapButton('Revoke leave');
  await phone.fillFields({ Reason: 'Wrong day' });
  await phone.tapButton('Revoke leave');

  await expect(phone.getText('Nobody is away')).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Mexico_City' });

  test("an added entry uses the business's clock across daylight saving", async ({
    phone,
    shop,
  }) => {
    await createEmployee(shop);
    await openEmployee(phone);
    await phone.tapButton('Add a missing entry');
    const valuesByLabel = {
      'Clock-in date': '2020-03-29',
      'Clock-in time': '01:49',
      'Clock-out time': '03:15',
    };
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await phone.tapButton(new RegExp(`^${label}`));
      await phone.fillFields({ [label]: value });
      await phone.tapButton('Done');
    }
    await phone.fillFields({ Reason: 'Night delivery' });

    await phone.tapButton('Save');

    await expect(
      phone.getButton(
        'Sunday 29 Mar 2020 01:49 – 03:15 · edited by Ana 0 h 26 min',
      ),
    ).toBeVisible();
  });
});

test('an owner closes a flagged entry and the employee sees the change', async ({
  phone,
  secondPhone,
  shop,
}) => {
  const employee = await createEmployee(shop);
  await createFlaggedEntry(shop, employee);
  await openEmployee(phone);
  await phone.tapButton(/Over 16 h$/);

  await phone.tapButton('Edit entry');
  await phone.fillFields({ Reason: 'Forgot to clock out' });
  await phone.tapButton('Save');

  await secondPhone.signIn(employee.login);
  await secondPhone.tapButton(/edited by Ana 8 h 00 min$/);
  await expect(secondPhone.getText('Forgot to clock out')).toBeVisible();
  await expect(secondPhone.getButton('Edit entry')).toBeHidden();
});

test('a leave request is approved in Review', async ({ phone, shop }) => {
  await requestLeave(await createEmployee(shop), 10, 12);
  await openFromMore(phone, /^Review/, /Pending$/);

  await phone.tapButton('Approve');

  await expect(phone.getText('Nothing to review')).toBeVisible();
});

test('a long shift counts once it is confirmed in Review', async ({
  phone,
  shop,
}) => {
  const employee = await createEmployee(shop);
  await createFlaggedEntry(shop, employee);
  await employee.api.post('/time-entries/clock-out');
  await openFromMore(phone, /^Review/, /Over 16 h$/);

  await phone.tapButton('Confirm hours');
  await phone.tapButton('Confirm');
  await phone.tapButton('Back');

  await expect(phone.getText('Nothing to review')).toBeVisible();
  expect(await employee.api.get('/time-entries/weekly-totals')).toMatchObject({
    totalMinutes: 1020,
  });
});
