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

/** Taps the button that opens the upload link, and resolves to the browser's new page. */
export async function openUploadPage(phone, buttonName) {
  const opening = phone.page.context().waitForEvent('page');
  await phone.tapButton(buttonName);
  const page = await opening;
  await expect(page.locator('form')).toBeVisible();
  return page;
}

export async function uploadFile(page, name, lines) {
  await page.getByLabel(/CSV/).setInputFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await page.getByRole('button', { name: /^(Upload|Subir)$/ }).click();
  await expect(page.getByRole('status')).toContainText('Kilotill');
  await page.close();
}
