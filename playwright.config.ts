import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/*',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
});
