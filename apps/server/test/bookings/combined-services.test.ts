import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestService,
  getClient,
  listSlotTimes,
} from '../support/factories';
import { createDepositBusiness } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

/** Books colouring from 10:00 to 11:30, with processing time from 10:30 to 11:05. */
async function bookColouring(business) {
  const timing = { durationMin: 90, processingOffsetMinutes: 30, processingDurationMinutes: 35 };
  const colouring = await createTestService(business, { name: 'Colouring', ...timing });
  await createTestBooking(business, { serviceIds: [colouring.id], start: '2027-06-08T10:00' });
}

test('books a 30-minute cut inside a 35-minute processing gap', async () => {
  const business = await createTestBusiness(server, { service: { durationMin: 30 } });
  await bookColouring(business);

  expect(await listSlotTimes(business, '2027-06-08')).toContain('10:30');
  expect(await createTestBooking(business, { start: '2027-06-08T10:30' })).toMatchObject({
    appointment: { status: 'confirmed', end: '2027-06-08T11:00:00+02:00' },
  });
});

test('refuses a 45-minute cut inside a 35-minute processing gap', async () => {
  const business = await createTestBusiness(server, { service: { durationMin: 45 } });
  await bookColouring(business);
  const start = '2027-06-08T10:30';

  expect(await listSlotTimes(business, '2027-06-08')).not.toContain('10:30');
  await expect(createTestBooking(business, { start })).rejects.toMatchObject({ code: 'slot_taken' });
  await expect(createTestAppointment(business, { start })).rejects.toMatchObject({ code: 'slot_taken' });
});

/** Books a 30-minute cut at €25 with a 20% deposit, and a 15-minute beard trim at €15 with a 5-minute buffer. */
async function bookCutAndBeardTrim(business, start) {
  const beardTrim = await createTestService(business, { durationMin: 15, priceCents: 1500, bufferMinutes: 5 });
  return createTestBooking(business, { serviceIds: [business.service.id, beardTrim.id], start });
}

test('adds up the durations, prices and deposits of several services', async () => {
  const { appointment } = await bookCutAndBeardTrim(await createDepositBusiness(server), '2027-06-08T10:00');

  expect(appointment).toMatchObject({ end: '2027-06-08T10:45:00+02:00', priceCents: 4000, depositCents: 500 });
});

test('offers no slot in the buffer after several services', async () => {
  const business = await createDepositBusiness(server);

  await bookCutAndBeardTrim(business, '2027-06-08T10:00');

  expect((await listSlotTimes(business, '2027-06-08')).find((time) => time >= '10:00')).toBe('11:00');
});

test('gives one stamp for an appointment with several services', async () => {
  const business = await createTestBusiness(server, { loyaltyEnabled: true });
  const { id: clientId } = await createTestClient(business);
  const serviceIds = [business.service.id, (await createTestService(business)).id];

  await applyAction(business, 'complete', await createTestAppointment(business, { clientId, serviceIds }));

  expect(await getClient(business, clientId)).toMatchObject({ visitCount: 1, stampCount: 1 });
});

test('refuses services that total more than 480 minutes', async () => {
  const business = await createTestBusiness(server, { service: { durationMin: 245 } });

  const request = createTestBooking(business, { serviceIds: [business.service.id, business.service.id] });

  await expect(request).rejects.toMatchObject({ fields: { serviceIds: 'must total at most 480 minutes (was 490)' } });
});
