import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { expect, test } from 'vitest';
import { createUniqueEmail } from '../support/factories';
import { createTestApi } from '../support/test-api';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function submitForm(url, body, fetchSite = 'same-origin') {
  const headers = { 'content-type': 'application/x-www-form-urlencoded', 'sec-fetch-site': fetchSite };
  return server.app.inject({ method: 'POST', url, headers, body });
}

function sendEmail(overrides) {
  const defaults = { to: createUniqueEmail(), senderName: 'Salon', subject: 'Afspraak', text: 'Tot dan' };
  return server.emailSender.sendEmail({ ...defaults, ...overrides });
}

test('links to the demo salon and the browser preview', async () => {
  const { body } = await server.app.inject('/dev');

  expect(body).toContain(`href="http://demo.localhost:${new URL(server.url).port}"`);
  expect(body).toContain('href="http://localhost:8082"');
});

test('shows markup in an e-mail as text', async () => {
  await sendEmail({ subject: '<img src=x>', text: '<script>' });

  const { body } = await server.app.inject('/dev');

  expect(body).toContain('&lt;img src=x&gt;');
  expect(body).not.toMatch(/<img|<script/);
});

test('turns a URL in an e-mail into a link', async () => {
  await sendEmail({ text: 'Bekijk http://localhost/appointment/abc voor je afspraak' });

  expect((await server.app.inject('/dev')).body).toContain('href="http://localhost/appointment/abc"');
});

test('shows the HTML part of an e-mail in a sandboxed frame', async () => {
  await sendEmail({ html: '<p>Tot dan</p>' });

  expect((await server.app.inject('/dev')).body).toMatch(/sandbox="[^"]*"\s+srcdoc="&lt;p&gt;Tot dan/);
});

test('shows a push', async () => {
  await server.pushSender.sendPushes([{ to: 'ExponentPushToken[device]', title: 'Nieuwe boeking', body: 'Knippen' }]);

  expect((await server.app.inject('/dev')).body).toContain('Nieuwe boeking');
});

test('advances the clock', async () => {
  await submitForm('/dev/clock/advance', 'minutes=60');

  expect((await server.app.inject('/dev')).body).toContain('2027-06-01 09:00');
});

test('runs the due jobs after advancing the clock', async () => {
  await createTestApi(server).request('POST /api/auth/codes', { body: { email: createUniqueEmail() } });

  await submitForm('/dev/clock/advance', 'minutes=15');

  expect(await server.database.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
});

test('resets the clock to the system time', async () => {
  const earliestTimeMs = Date.now();

  await submitForm('/dev/clock/reset', '');

  const timeMs = server.clock.getCurrentTime().getTime();
  expect(timeMs).toBeGreaterThanOrEqual(earliestTimeMs);
  expect(timeMs).toBeLessThanOrEqual(Date.now());
});

test.each(['/dev/clock/advance', '/dev/clock/reset'])('refuses a cross-site post to %s', async (url) => {
  const { statusCode } = await submitForm(url, 'minutes=60', 'cross-site');

  expect(statusCode).toBe(400);
  expect(toDateTimeString(server.clock.getCurrentTime())).toBe('2027-06-01T08:00:00+02:00');
});

test.each([
  { source: 'another machine', request: { remoteAddress: '192.0.2.1' } },
  { source: 'another host name', request: { headers: { host: 'example.com' } } },
])('answers 404 to $source', async ({ request }) => {
  expect((await server.app.inject({ url: '/dev', ...request })).statusCode).toBe(404);
});
