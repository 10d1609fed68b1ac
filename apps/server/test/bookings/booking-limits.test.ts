import { DAY_MS, MINUTE_MS } from '@salon/domain/duration';
import { addDays } from '@salon/domain/local-date';
import { describe, expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import { createBookingFields, createTestBusiness, listAppointments } from '../support/factories';
import { connectPayouts, createDepositBusiness } from '../support/payment-factories';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';

const IP_ADDRESS = '198.51.100.1';

const server = await startTestServer({ maxDailyBookingsPerIp: 8 });

/** Returns `booked` or the error code. */
async function sendBooking(business, { remoteAddress, ...overrides }) {
  const { error } = await sendRequest(server, 'POST /api/public/businesses/:slug/bookings', {
    params: { slug: business.slug },
    body: createBookingFields(business, { start: '2027-07-01T10:00', ...overrides }),
    remoteAddress,
  });
  return error?.code ?? 'booked';
}

/** Books 10:00 on consecutive days from 8 June, by default each with its own IP address and contact details. */
async function createBookings(business, bookingCount, overrides) {
  for (let index = 0; index < bookingCount; index++) {
    const start = `${addDays('2027-06-08', index)}T10:00`;
    expect(await sendBooking(business, { start, remoteAddress: `192.0.2.${index}`, ...overrides })).toBe('booked');
  }
}

describe('per IP address', () => {
  test('refuses the ninth booking of a day', async () => {
    const business = await createTestBusiness(server);
    await createBookings(business, 8, { remoteAddress: IP_ADDRESS });

    expect(await sendBooking(business, { remoteAddress: IP_ADDRESS })).toBe('rate_limited');
  });

  test('accepts a booking again a day later', async () => {
    const business = await createTestBusiness(server);
    await createBookings(business, 8, { remoteAddress: IP_ADDRESS });

    server.clock.advanceTime(DAY_MS);

    expect(await sendBooking(business, { remoteAddress: IP_ADDRESS })).toBe('booked');
  });

  test('counts each business separately', async () => {
    await createBookings(await createTestBusiness(server), 8, { remoteAddress: IP_ADDRESS });

    expect(await sendBooking(await createTestBusiness(server), { remoteAddress: IP_ADDRESS })).toBe('booked');
  });

  test('does not count an attempt whose slot was taken', async () => {
    const business = await createTestBusiness(server);
    await createBookings(business, 7, { remoteAddress: IP_ADDRESS });

    await sendBooking(business, { remoteAddress: IP_ADDRESS, start: '2027-06-08T10:00' });

    expect(await sendBooking(business, { remoteAddress: IP_ADDRESS })).toBe('booked');
  });

  test('does not count an attempt whose checkout failed', async () => {
    const business = await createTestBusiness(server);
    await connectPayouts(business);
    await createBookings(business, 7, { remoteAddress: IP_ADDRESS });
    await server.providerNetwork.setBehavior(business.id, { availability: 'failing' });

    expect(await sendBooking(business, { remoteAddress: IP_ADDRESS, paymentOption: 'full' })).toBe(
      'provider_unavailable',
    );

    expect(await sendBooking(business, { remoteAddress: IP_ADDRESS })).toBe('booked');
  });
});

describe('per contact', () => {
  test.each([
    { contact: { phone: '0612345678' }, otherNotation: { phone: '+31 6 1234 5678' } },
    { contact: { email: 'sanne@example.com' }, otherNotation: { email: 'Sanne@Example.com' } },
  ])('refuses the eleventh upcoming booking with $contact', async ({ contact, otherNotation }) => {
    const business = await createTestBusiness(server);
    await createBookings(business, 10, contact);

    expect(await sendBooking(business, otherNotation)).toBe('too_many_bookings');
  });

  test('counts the bookings of a phone number and of an e-mail address separately', async () => {
    const business = await createTestBusiness(server);
    await createBookings(business, 9, { phone: '0612345678' });
    await sendBooking(business, { email: 'sanne@example.com', start: '2027-07-02T10:00' });

    expect(await sendBooking(business, { phone: '0612345678', email: 'sanne@example.com' })).toBe('booked');
  });

  test('does not count a booking that has started', async () => {
    const business = await createTestBusiness(server);
    await createBookings(business, 10, { phone: '0612345678' });

    server.clock.setTime('2027-06-08T10:00');

    expect(await sendBooking(business, { phone: '0612345678' })).toBe('booked');
  });

  test('does not count a hold that has just expired', async () => {
    const business = await createDepositBusiness(server);
    await createBookings(business, 10, { phone: '0612345678' });

    server.clock.advanceTime(15 * MINUTE_MS);

    expect(await sendBooking(business, { phone: '0612345678' })).toBe('booked');
  });

  test('does not count a cancelled booking', async () => {
    const business = await createTestBusiness(server);
    await createBookings(business, 10, { phone: '0612345678' });
    const [{ id }] = await listAppointments(business);

    await applyAction(business, 'cancel', { id });

    expect(await sendBooking(business, { phone: '0612345678' })).toBe('booked');
  });
});
