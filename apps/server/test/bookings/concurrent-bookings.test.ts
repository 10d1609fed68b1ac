import { randomUUID } from 'node:crypto';
import { ApiError } from '@salon/api/errors';
import { toTimeOfDay } from '@salon/domain/wall-clock';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { countOutcomes } from '../support/count-outcomes';
import { createBookingFields, createTestBusiness, listAppointments } from '../support/factories';
import { startServerProcess } from '../support/server-process';

// The database is empty, so both processes also run the migrations concurrently.
const databaseUrl = await createTemporaryDatabase();
const servers = await Promise.all([startServerProcess(databaseUrl), startServerProcess(databaseUrl)]);

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await dropDatabase(databaseUrl);
});

/** Avoids the API client, whose retries would hide a 5xx. */
async function sendBooking(server, business, time) {
  const response = await fetch(`${server.url}/api/public/businesses/${business.slug}/bookings`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'idempotency-key': randomUUID() },
    body: JSON.stringify(createBookingFields(business, { start: `2027-06-08T${time}` })),
  });
  const { error } = await response.json();
  if (error) throw new ApiError(error.code, error.message);
}

function sendBookingsToBothServers(business, times) {
  return times.flatMap((time) => servers.map((server) => sendBooking(server, business, time)));
}

test('accepts one of 20 concurrent bookings, half for 10:00 and half for 10:15', async () => {
  const business = await createTestBusiness(servers[0]);
  const times = Array(5).fill(['10:00', '10:15']).flat();

  const outcomes = await countOutcomes(sendBookingsToBothServers(business, times));

  expect(outcomes).toEqual({ succeeded: 1, slot_taken: 19 });
  expect(await listAppointments(business)).toHaveLength(1);
});

test('gives no overlap and no 5xx for 200 concurrent bookings at 5-minute steps', async () => {
  const business = await createTestBusiness(servers[0], { slotStepMinutes: 5 });
  const times = Array.from({ length: 100 }, (_, index) => toTimeOfDay(9 * 60 + (index % 50) * 5));

  const outcomes = await countOutcomes(sendBookingsToBothServers(business, times));

  const appointments = await listAppointments(business);
  const overlappingAppointments = appointments.slice(1).filter(({ start }, index) => start < appointments[index].end);
  expect(overlappingAppointments).toEqual([]);
  expect(outcomes).toEqual({ succeeded: appointments.length, slot_taken: 200 - appointments.length });
});
