import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import { createBookingFields, createTestAppointment, createTestBusiness, listAppointments } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function createService({ api }, idempotencyKey, name = 'Baard') {
  return api.request('POST /api/services', { idempotencyKey, body: { name, durationMin: 15, priceCents: 1500 } });
}

/** Returns a function that sends the same booking with the same key on each call. */
function createBookingSender(business) {
  const request = {
    idempotencyKey: randomUUID(),
    params: { slug: business.slug },
    body: createBookingFields(business),
  };
  return () => business.guestApi.request('POST /api/public/businesses/:slug/bookings', request);
}

test('returns the first booking to a replay', async () => {
  const sendBooking = createBookingSender(await createTestBusiness(server));

  const booking = await sendBooking();

  expect(await sendBooking()).toEqual(booking);
});

test('applies concurrent duplicates once', async () => {
  const business = await createTestBusiness(server);
  const sendBooking = createBookingSender(business);

  const bookings = await Promise.all([sendBooking(), sendBooking(), sendBooking()]);

  const [{ id }] = await listAppointments(business);
  expect(bookings.map(({ appointment }) => appointment.id)).toEqual([id, id, id]);
});

test('does not use up the key of a write that failed', async () => {
  const business = await createTestBusiness(server);
  const sendBooking = createBookingSender(business);
  const { id } = await createTestAppointment(business);
  await expect(sendBooking()).rejects.toMatchObject({ code: 'slot_taken' });

  await applyAction(business, 'cancel', { id });

  await expect(sendBooking()).resolves.toMatchObject({ appointment: { status: 'confirmed' } });
});

test('does not let a replay undo a later edit', async () => {
  const { api } = await createTestBusiness(server);
  const firstEdit = { idempotencyKey: 'key', body: { name: 'First' } };
  await api.request('PATCH /api/business', firstEdit);
  await api.request('PATCH /api/business', { body: { name: 'Second' } });

  expect(await api.request('PATCH /api/business', firstEdit)).toMatchObject({ name: 'Second' });
});

test('applies the same body again under another key', async () => {
  const business = await createTestBusiness(server);
  const first = await createService(business, 'first-key');

  expect((await createService(business, 'second-key')).id).not.toBe(first.id);
});

test('scopes a key to the body', async () => {
  const business = await createTestBusiness(server);
  await createService(business, 'key', 'Baard');

  expect(await createService(business, 'key', 'Pony')).toMatchObject({ name: 'Pony' });
});

test('scopes a key to the caller', async () => {
  const first = await createService(await createTestBusiness(server), 'key');

  const second = await createService(await createTestBusiness(server), 'key');

  expect(second.id).not.toBe(first.id);
});
