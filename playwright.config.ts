import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  projects: [
    { name: 'web-build', testMatch: 'web/build.setup.ts' },
    { name: 'phone', testMatch: '*.spec.ts', testIgnore: 'web/*' },
    { name: 'web', testMatch: 'web/*.spec.ts', dependencies: ['web-build'] },
  ],
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    actionTimeout: 15_000,
    navigationTimeout: 60_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
