import { expect } from '@playwright/test';

/** Taps the button that opens the upload link, and resolves to the browser's new page. */
export async function openUploadPage(phone, buttonName) {
  const opening = phone.page.context().waitForEvent('page');
  await phone.tapButton(buttonName);
  const page = await opening;
  await expect(page.locator('form')).toBeVisible();
  return page;
}

export async function submitFile(page, name, lines) {
  await page.getByLabel(/CSV/).setInputFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await page.getByRole('button', { name: /^(Upload|Subir)$/ }).click();
  await expect(page.getByRole('status')).toContainText('Kilotill');
}

export async function uploadFile(page, name, lines) {
  await submitFile(page, name, lines);
  await page.close();
}
