import { expect } from '@playwright/test';

import { API_URL } from './addresses';

/** Sends 0.500 kg at 16.00 per override, as a scale does. Resolves to the response. */
export function postTickets(key, ...overrides) {
  const ticket = {
    weightKg: 0.5,
    price: 16,
    total: 8,
    at: new Date(),
    terminalRef: 'Deli scale',
  };
  return fetch(`${API_URL}/scale/tickets`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Scale-Key': key },
    body: JSON.stringify(overrides.map(fields => ({ ...ticket, ...fields }))),
  });
}

export async function sendTickets({ api, store }, ...overrides) {
  const { key } = await api.post('/scale/keys', {
    storeId: store.id,
    name: 'Counter scales',
  });
  const response = await postTickets(key, ...overrides);
  expect(await response.json()).toMatchObject({ errors: [] });
}
