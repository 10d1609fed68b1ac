import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '@salon/server/test/chromium';

const DISABLED_CHROMIUM_FEATURES = [
  // Each test's window would load these address bar popups, which takes about a second of CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last `--disable-features`, so these repeat the relevant part of Playwright's own list.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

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
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
});
