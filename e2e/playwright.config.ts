import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH, CHROMIUM_LAUNCH_FOR_TESTS } from './support/chromium';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Asia/Tokyo',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The headless shell finds no bold for the system's Japanese font, which pictures would show.
    launchOptions: process.env.SCREENSHOT_DIR ? CHROMIUM_LAUNCH : CHROMIUM_LAUNCH_FOR_TESTS,
  },
});
