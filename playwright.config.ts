import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';
import { PHONE } from './e2e/support/viewports';

export default defineConfig({
  testDir: 'e2e',
  // Each test has a server of its own, so any two can run together.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions,
    viewport: PHONE,
    // A device in the United States with its 24-hour switch on. e2e/languages.spec.ts has the others.
    locale: 'en-US-u-hc-h23',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
