import { test as baseTest, expect } from '@playwright/test';
import { DEFAULT_TEST_TIME, setServerTime } from '@salon/server/test/factories';
import { startServerProcess } from '@salon/server/test/server-process';

/** Gives each worker its own server, resets the clocks, and fails a test on an uncaught, hydration or CSP error. */
export const test = baseTest.extend<object, { server: { url: string } }>({
  server: [
    // Playwright requires a destructuring pattern, and the browser has to close its connections before the server stops.
    async ({ browser }, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await browser.close();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  page: async ({ page, server }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', ({ message }) => errorMessages.push(message));
    await page.addInitScript(() =>
      document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
        throw new Error(`${blockedURI} violates ${violatedDirective}`);
      }),
    );
    await setServerTime(server, DEFAULT_TEST_TIME);
    await page.clock.install({ time: `${DEFAULT_TEST_TIME}+02:00` });

    await provide(page);

    expect(errorMessages).toEqual([]);
  },
});
