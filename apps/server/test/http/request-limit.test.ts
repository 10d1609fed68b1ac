import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const PROXY_ADDRESS = '203.0.113.1';

const server = await startTestServer({ maxRequestsPerMinutePerIp: 1, trustedProxies: ['203.0.113.0/24'] });

/** The addresses only label an injected request. No connection is opened. */
function requestHealth(remoteAddress, forwardedFor?: string) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return server.app.inject({ url: '/api/health', remoteAddress, headers });
}

test('refuses a request past the limit, and says when to retry', async () => {
  await requestHealth('192.0.2.1');

  const response = await requestHealth('192.0.2.1');

  expect(response.json().error.code).toBe('rate_limited');
  expect(response.headers).toHaveProperty('retry-after');
});

test.each([
  { first: '2001:db8:0:1::1', second: '2001:db8:0:1:ffff::2', expectedStatus: 429 },
  { first: '2001:db8:0:2::1', second: '2001:db8:0:3::1', expectedStatus: 200 },
  { first: '::ffff:192.0.2.2', second: '192.0.2.2', expectedStatus: 429 },
  { first: '::ffff:192.0.2.3', second: '::ffff:192.0.2.4', expectedStatus: 200 },
])('answers $expectedStatus to $second after $first', async ({ first, second, expectedStatus }) => {
  await requestHealth(first);

  expect((await requestHealth(second)).statusCode).toBe(expectedStatus);
});

test('counts the callers behind a trusted proxy separately', async () => {
  await requestHealth(PROXY_ADDRESS, '192.0.2.10');

  expect((await requestHealth(PROXY_ADDRESS, '192.0.2.11')).statusCode).toBe(200);
});

test('ignores X-Forwarded-For from a caller that is not a trusted proxy', async () => {
  await requestHealth('192.0.2.20', '198.51.100.1');

  expect((await requestHealth('192.0.2.20', '198.51.100.2')).statusCode).toBe(429);
});

test("ignores the caller's own X-Forwarded-For entries behind a trusted proxy", async () => {
  await requestHealth(PROXY_ADDRESS, '198.51.100.3, 192.0.2.30');

  expect((await requestHealth(PROXY_ADDRESS, '198.51.100.4, 192.0.2.30')).statusCode).toBe(429);
});
