import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/browser/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: process.env.SIFON_REUSE_EXPORT
    ? undefined
    : './test/browser/support/exportWebApp.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
