import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '@salon/server/test/chromium';

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  workers: 3,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromiumPath() },
  },
});
