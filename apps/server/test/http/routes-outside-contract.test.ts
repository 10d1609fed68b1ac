import { expect, test } from 'vitest';
import { FEED_PATH } from '../../src/features/calendar-feed/feed-token';
import { BILLING_WEBHOOK_PATH, PAYMENT_WEBHOOK_PATH } from '../../src/features/webhooks/routes';
import { startTestServer } from '../support/test-server';

const MALFORMED_SEGMENTS = ['a%00b', '%ED%A0%80', '%0D%0Aa:b', '__proto__', 'x'.repeat(5000)];

const server = await startTestServer();

test.each([
  FEED_PATH,
  '/api/public/bookings/:token/calendar.ics',
  '/appointment/:token',
  '/waitlist/:token',
  '/icons/:name',
])('GET %s answers a malformed parameter without a server error', async (path) => {
  for (const segment of MALFORMED_SEGMENTS) {
    const { statusCode } = await server.app.inject(path.replace(/:\w+/, segment));

    expect.soft(statusCode, segment.slice(0, 20)).toBeLessThan(500);
  }
});

test.each([PAYMENT_WEBHOOK_PATH, BILLING_WEBHOOK_PATH])('POST %s refuses a body larger than 1 MB', async (url) => {
  const headers = { 'content-type': 'application/json' };

  const { statusCode } = await server.app.inject({ method: 'POST', url, headers, body: 'x'.repeat(1_000_001) });

  expect(statusCode).toBe(413);
});

test.each(['/icons/', '/_expo/static/js/'])('GET %s answers a directory without a server error', async (url) => {
  expect((await server.app.inject(url)).statusCode).toBeLessThan(500);
});
