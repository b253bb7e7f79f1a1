import { defineConfig } from '@playwright/test';
import baseConfig, { createPreviewServer } from '../../playwright.config';

/** A zone in which it is now 09:xx, so that the afternoon's doses are unlogged. */
function getMorningTimeZone() {
  const hoursWestOfUtc = ((new Date().getUTCHours() - 9 + 36) % 24) - 12;
  return `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`;
}

export default defineConfig({
  ...baseConfig,
  outputDir: '../../build/playwright',
  workers: 1,
  timeout: 600_000,
  use: {
    ...baseConfig.use,
    timezoneId: getMorningTimeZone(),
    actionTimeout: 120_000,
  },
  projects: [{ testDir: '.', testMatch: 'timings.ts' }],
  webServer: createPreviewServer('production'),
});
