const { defineConfig } = require('@playwright/test');
const which = require('which');

const { PREVIEW_URL } = require('./e2e/support/addresses');

module.exports = defineConfig({
  globalSetup: './e2e/support/startServers.js',
  outputDir: 'artifacts/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.js',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
