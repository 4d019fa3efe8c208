import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions } from './test/browser/support/chromium';

/** A worker's servers hold up to 12 PostgreSQL connections. */
const MAX_WORKERS = 4;

export default defineConfig({
  testDir: 'test/browser',
  projects: [
    { name: 'web-build', testMatch: 'web/build.setup.ts' },
    { name: 'phone', testMatch: '*.spec.ts', testIgnore: 'web/*' },
    { name: 'web', testMatch: 'web/*.spec.ts', dependencies: ['web-build'] },
  ],
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKERS),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
