import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestSeries,
  createTestStaffMember,
  createTestTimeBlock,
  listAppointments,
  setTestDateHours,
} from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function listStatuses(business, { id }) {
  const { appointments } = await business.api.request('GET /api/appointment-series/:id', { params: { id } });
  return appointments.map(({ status }) => status);
}

test('keeps the wall-clock time across daylight saving, and lists a blocked date as skipped', async () => {
  server.clock.setTime('2027-03-01T08:00');
  const business = await createTestBusiness(server);
  await createTestTimeBlock(business, { start: '2027-04-06T00:00', end: '2027-04-07T00:00' });

  const series = await createTestSeries(business, { start: '2027-03-09T10:00', intervalWeeks: 4, occurrenceCount: 3 });

  const utcStarts = series.appointments.map(({ start }) => new Date(start).toISOString());
  expect(utcStarts).toEqual(['2027-03-09T09:00:00.000Z', '2027-05-04T08:00:00.000Z']);
  expect(series.skippedDates).toEqual(['2027-04-06']);
});

test('skips a date with another appointment and a date on which the salon is closed', async () => {
  const business = await createTestBusiness(server);
  await createTestAppointment(business, { start: '2027-06-15T10:15' });
  await setTestDateHours(business, '2027-06-29', []);

  const series = await createTestSeries(business, { start: '2027-06-08T10:00', intervalWeeks: 1, occurrenceCount: 4 });

  expect(series.skippedDates).toEqual(['2027-06-15', '2027-06-29']);
});

test('shows a repeat in the calendar with its series, client, staff member and notes', async () => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const { id: staffId } = await createTestStaffMember(business);
  const fields = { clientId, staffId, notes: 'Clippers 3' };

  const { id } = await createTestSeries(business, { ...fields, start: '2027-06-08T10:00', intervalWeeks: 2 });

  expect(await listAppointments(business, '2027-06-22')).toMatchObject([
    { ...fields, series: { id, intervalWeeks: 2 } },
  ]);
});

test('books nothing when the first date is taken', async () => {
  const business = await createTestBusiness(server);
  await createTestAppointment(business, { start: '2027-06-08T10:00' });

  const request = createTestSeries(business, { start: '2027-06-08T10:00', intervalWeeks: 1 });

  await expect(request).rejects.toMatchObject({ code: 'slot_taken' });
  expect(await listAppointments(business, '2027-06-15')).toEqual([]);
});

test('books a weekly series of a whole year', async () => {
  const business = await createTestBusiness(server);

  const { appointments } = await createTestSeries(business, { intervalWeeks: 1, occurrenceCount: 53 });

  expect(appointments).toHaveLength(53);
});

test('refuses a series that is longer than a year', async () => {
  const business = await createTestBusiness(server);

  await expect(createTestSeries(business, { intervalWeeks: 12, occurrenceCount: 6 })).rejects.toMatchObject({
    fields: { occurrenceCount: expect.stringContaining('at most 5') },
  });
});

test('returns the same appointments and skipped dates to a retry', async () => {
  const business = await createTestBusiness(server);
  await setTestDateHours(business, '2027-06-15', []);
  const body = { serviceIds: [business.service.id], start: '2027-06-08T10:00', intervalWeeks: 1, occurrenceCount: 3 };
  const request = { body, idempotencyKey: 'series-key' };
  const series = await business.api.request('POST /api/appointment-series', request);

  expect(await business.api.request('POST /api/appointment-series', request)).toEqual(series);
});

test.each([
  { action: 'cancel', expectedStatuses: ['confirmed', 'cancelled', 'confirmed'] },
  { action: 'cancel-following', expectedStatuses: ['confirmed', 'cancelled', 'cancelled'] },
])('$action on the second appointment gives $expectedStatuses', async ({ action, expectedStatuses }) => {
  const business = await createTestBusiness(server);
  const series = await createTestSeries(business, { occurrenceCount: 3 });

  await applyAction(business, action, series.appointments[1]);

  expect(await listStatuses(business, series)).toEqual(expectedStatuses);
});

test('cancels nothing outside the series', async () => {
  const business = await createTestBusiness(server);
  const singleAppointment = await createTestAppointment(business, { start: '2027-06-08T09:00' });
  const series = await createTestSeries(business, { start: '2027-06-08T10:00' });
  await createTestSeries(business, { start: '2027-06-09T10:00' });
  await createTestAppointment(business, { start: '2027-06-09T11:00' });

  await applyAction(business, 'cancel-following', singleAppointment);
  await applyAction(business, 'cancel-following', series.appointments[0]);

  expect(await listAppointments(business, '2027-06-09')).toMatchObject([
    { status: 'confirmed' },
    { status: 'confirmed' },
  ]);
});
