import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config';

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  projects: [{ name: 'screenshots' }],
  globalSetup: '../browser/support/global-setup.ts',
  // One worker seeds one demo project, and the specs change it in a fixed order.
  workers: 1,
});
