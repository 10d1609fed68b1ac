import { expect, onTestFinished, test } from 'vitest';
import { createBookingFields, createTestBooking, createTestBusiness } from '../support/factories';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';

const CONTACT = { name: 'Sanne de Vries', phone: '+31612345678', email: 'sanne@example.com' };

const server = await startTestServer();

function listLoggedValues(values) {
  return values.filter((value) => server.logLines.some((line) => line.includes(value)));
}

/** Makes a booking fail with a PostgreSQL error whose `detail` quotes the client's row. */
async function sendFailingBooking() {
  const business = await createTestBusiness(server);
  await server.pool.query('alter table clients add constraint simulated_fault check (false) not valid');
  onTestFinished(() => server.pool.query('alter table clients drop constraint simulated_fault'));

  return sendRequest(server, 'POST /api/public/businesses/:slug/bookings', {
    params: { slug: business.slug },
    body: createBookingFields(business, CONTACT),
  });
}

test.each([
  { request: { url: '/api/unknown' }, code: 'not_found' },
  { request: { url: '/api/public/businesses/%E0%A4%A' }, code: 'validation_failed' },
  {
    request: { method: 'POST', url: '/api/auth/codes', headers: { 'content-type': 'text/xml' }, body: '<a/>' },
    code: 'unsupported_media_type',
  },
])('answers $request.url with the error code $code', async ({ request, code }) => {
  expect((await server.app.inject(request)).json()).toMatchObject({ error: { code } });
});

test('accepts the JSON content type on a request without a body', async () => {
  const { managementToken } = await createTestBooking(await createTestBusiness(server));

  const response = await server.app.inject({
    method: 'POST',
    url: `/api/public/bookings/${managementToken}/cancel`,
    headers: { 'content-type': 'application/json' },
  });

  expect(response.json()).toMatchObject({ appointment: { status: 'cancelled' } });
});

test('keeps the cause of an unexpected error out of the response', async () => {
  const { error, text } = await sendFailingBooking();

  expect(error.code).toBe('internal_error');
  expect(text).not.toContain('simulated_fault');
});

test('logs a database error without the row that caused it', async () => {
  await sendFailingBooking();

  expect(listLoggedValues(['simulated_fault', ...Object.values(CONTACT)])).toEqual(['simulated_fault']);
});

test('logs the route pattern and status of a request as JSON', async () => {
  await server.app.inject('/api/public/bookings/unknown-token');

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/api/public/bookings/:managementToken', statusCode: 404 }),
  );
});

test('logs no tokens or personal data for a sign-in and a booking', async () => {
  const business = await createTestBusiness(server);
  const { managementToken } = await createTestBooking(business, CONTACT);
  for (const suffix of ['', '/unknown', '%'])
    await server.app.inject(`/api/public/bookings/${managementToken}${suffix}`);

  const { accessToken, refreshToken } = business.session;
  const privateValues = [accessToken, refreshToken, managementToken, business.ownerEmail, ...Object.values(CONTACT)];
  expect(listLoggedValues(privateValues)).toEqual([]);
});
