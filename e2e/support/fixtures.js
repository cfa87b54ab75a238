import { test as base, expect } from '@playwright/test';

import { registerShop } from './api';
import { Phone } from './Phone';

function recordProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    // The browser itself logs each refused or aborted request.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(
      message.text(),
    );
    if (['error', 'warning'].includes(message.type()) && !isNetworkLog) {
      problems.push(message.text());
    }
  });
}

/** Provides a signed-out phone. Its test fails if the app logs an error or a warning. */
async function providePhone(page, provide) {
  const problems = [];
  recordProblems(page, problems);
  await provide(new Phone(page));
  expect(problems).toEqual([]);
}

export const test = base.extend({
  phone: ({ page }, provide) => providePhone(page, provide),

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },

  /** A `registerShop` business, whose owner is signed in on `phone`. */
  shop: async ({ phone }, provide) => {
    const shop = await registerShop();
    await phone.signIn(shop.login);
    await expect(phone.getText('Live')).toBeVisible();
    await provide(shop);
  },
});

export { expect };
