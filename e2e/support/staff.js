import { openFromMore } from './navigation';
import { addDaysToDay, getLocalDay } from '../../src/utils/dates';
import { getMonthRange } from '../../src/utils/dayRanges';
import { createApi, generateLogin } from './api';

export function inviteMember({ api }, fields) {
  return api.post('/members', {
    name: 'Lucía Martín',
    role: 'employee',
    canSell: true,
    ...fields,
  });
}

/** Invites a member to the business and redeems their code. */
export async function createEmployee(business, fields) {
  const { inviteCode } = await inviteMember(business, fields);
  const login = generateLogin();
  const { accessToken, member } = await createApi().post('/auth/invite', {
    ...login,
    inviteCode,
  });
  return { api: createApi(accessToken), login, member };
}

export function getNextMonthDay(dayOfMonth) {
  const { to } = getMonthRange(getLocalDay(Date.now(), 'Europe/Madrid'));
  return addDaysToDay(to, dayOfMonth);
}

/** Requests a vacation between two days of the next month. */
export function requestLeave({ api }, firstDay, lastDay) {
  return api.post('/leave-requests', {
    type: 'vacation',
    from: getNextMonthDay(firstDay),
    to: getNextMonthDay(lastDay),
  });
}

/** Taps days of the next month in the calendar on screen. */
export async function tapNextMonthDays(phone, days) {
  await phone.tapButton(/^(Next month|Mes siguiente)$/);
  for (const day of days) {
    await phone.tapButton(new RegExp(`^${day} \\w+ \\d{4}`));
  }
}

export async function openEmployee(phone, name = /^Lucía Martín/) {
  await openFromMore(phone, /^(Employees|Empleados)/);
  await phone.tapButton(name);
}

export function readCode(phone) {
  return phone.getText(/^[A-Z2-9]{4}(-[A-Z2-9]{4})+$/).innerText();
}
