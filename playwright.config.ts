import { defineConfig } from '@playwright/test';
import { chromiumOptions, DESK } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildFirst.ts',
  fullyParallel: true,
  workers: 1,
  forbidOnly: process.env.CI === 'true',
  reporter: 'list',
  // Generous, so that a busy machine slows a test down without failing it.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: DESK,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
