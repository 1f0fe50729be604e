import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../support/chromium.js';

export default defineConfig({
  globalSetup: '../support/webServer.js',
  outputDir: '../../test-results',
  // The server's clock is shared, so tests run one at a time.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // In CI, a test that passes on its retry is listed as flaky and doesn't fail the run.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
