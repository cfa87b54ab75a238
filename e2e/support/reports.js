import { randomUUID } from 'node:crypto';

import { addDaysToDay, getLocalDay } from '../../src/utils/dates';
import { createEmployee } from './staff';

/** Returns the business's day that was `dayCount` days ago. */
export function getPastDay(dayCount) {
  return addDaysToDay(getLocalDay(Date.now(), 'Europe/Madrid'), -dayCount);
}

/** Adds an employee who can sell, and returns their `api`, `login` and `member`. */
export function addSeller(business, name) {
  return createEmployee(business, { name, canSell: true, hourlyCost: '12.00' });
}

/** Records a card sale of Mince at midday for each `{ day, quantity, price? }`. */
export function syncPastSales({ api, store, mince }, sales) {
  const entries = sales.map(({ day, quantity, price = mince.price }) => {
    const clientId = randomUUID();
    const lines = [{ itemId: mince.id, quantity, price }];
    return {
      clientId,
      type: 'sale',
      deviceTime: `${day}T11:00:00Z`,
      payload: { clientId, storeId: store.id, method: 'card', lines },
    };
  });
  return api.post('/sync', { entries });
}

export function addShift({ api, store }, { member, day, minutes }) {
  const clockIn = new Date(`${day}T07:00:00Z`);
  return api.post('/time-entries', {
    memberId: member.id,
    storeId: store.id,
    clockIn,
    clockOut: new Date(clockIn.getTime() + minutes * 60_000),
    reason: 'Paper timesheet',
  });
}
