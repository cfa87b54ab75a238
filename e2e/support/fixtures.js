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

export const test = base.extend({
  /** A signed-out phone. Its test fails if the app logs an error or a warning. */
  phone: async ({ page }, provide) => {
    const problems = [];
    recordProblems(page, problems);
    await provide(new Phone(page));
    expect(problems).toEqual([]);
  },

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage()));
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
