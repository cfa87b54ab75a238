import { test as base, expect } from '@playwright/test';

import {
  LIVE_ENTRY_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
} from '../../src/constants/limits';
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

/**
 * A sale that the server has not answered within `LIVE_ENTRY_TIMEOUT_MS` shows as queued. With
 * the request timeout instead, the result of a test does not depend on the machine's speed.
 */
function extendLiveEntryTimeout(page) {
  return page.addInitScript(
    ([originalMs, extendedMs]) => {
      const startTimer = window.setTimeout;
      window.setTimeout = (callback, delayMs, ...args) =>
        startTimer(
          callback,
          delayMs === originalMs ? extendedMs : delayMs,
          ...args,
        );
    },
    [LIVE_ENTRY_TIMEOUT_MS, REQUEST_TIMEOUT_MS],
  );
}

/** Provides a signed-out phone. Its test fails if the app logs an error or a warning. */
async function providePhone(page, provide) {
  const problems = [];
  recordProblems(page, problems);
  await extendLiveEntryTimeout(page);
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
