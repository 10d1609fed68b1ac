import { HOUR_MS } from '@salon/domain/duration';
import { beforeEach, expect, test } from 'vitest';
import { requestCode } from './auth/sign-in-requests';
import { createBookingFields, createTestBooking, createTestBusiness, createUniqueEmail } from './support/factories';
import { sendRequest } from './support/send-request';
import { startTestServer } from './support/test-server';

const IP_ADDRESS = '198.51.100.1';
const EMAIL = 'sanne@example.com';

const server = await startTestServer({ maxHourlyEmailsPerIp: 3, maxDailyEmailsPerIpAndRecipient: 2 });

beforeEach(async () => {
  await server.database.deleteFrom('rateLimitEvents').execute();
});

async function reachRecipientLimit() {
  await requestCode(server, EMAIL, IP_ADDRESS);
  await requestCode(server, EMAIL, IP_ADDRESS);
}

test('limits the e-mails of one IP address to different recipients', async () => {
  for (let index = 0; index < 3; index++) await requestCode(server, createUniqueEmail(), IP_ADDRESS);

  expect((await requestCode(server, createUniqueEmail(), IP_ADDRESS)).status).toBe(429);
});

test('limits the e-mails of one IP address to one recipient for a day', async () => {
  await reachRecipientLimit();

  server.clock.advanceTime(23 * HOUR_MS);

  expect((await requestCode(server, EMAIL, IP_ADDRESS)).status).toBe(429);
});

test('counts a subaddress as the same recipient', async () => {
  await reachRecipientLimit();

  expect((await requestCode(server, 'sanne+1@example.com', IP_ADDRESS)).status).toBe(429);
});

test('still lets the recipient sign in from another IP address', async () => {
  await reachRecipientLimit();

  expect((await requestCode(server, EMAIL, '198.51.100.2')).status).toBe(204);
});

test('applies to bookings', async () => {
  const business = await createTestBusiness(server);
  await reachRecipientLimit();

  const { status } = await sendRequest(server, 'POST /api/public/businesses/:slug/bookings', {
    params: { slug: business.slug },
    body: createBookingFields(business, { email: EMAIL }),
    remoteAddress: IP_ADDRESS,
  });

  expect(status).toBe(429);
});

test('applies to moves', async () => {
  const { managementToken } = await createTestBooking(await createTestBusiness(server), { email: EMAIL });
  await reachRecipientLimit();

  const { status } = await sendRequest(server, 'POST /api/public/bookings/:managementToken/move', {
    params: { managementToken },
    body: { start: '2027-06-09T10:00' },
    remoteAddress: IP_ADDRESS,
  });

  expect(status).toBe(429);
});
