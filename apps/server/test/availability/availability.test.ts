import { expect, test } from 'vitest';
import { createTestAppointment, createTestBooking, createTestBusiness, listSlotTimes } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function listDays({ guestApi, slug, service }, from, to) {
  const { days } = await guestApi.request('GET /api/public/businesses/:slug/availability', {
    params: { slug },
    query: { serviceIds: service.id, from, to },
  });
  return days;
}

test('returns every date of the range, with start times in Amsterdam time', async () => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 1, start: '09:00', end: '09:45' }] });

  expect(await listDays(business, '2027-06-06', '2027-06-07')).toEqual([
    { date: '2027-06-06', slots: [], isFull: false },
    { date: '2027-06-07', slots: ['2027-06-07T09:00:00+02:00', '2027-06-07T09:15:00+02:00'], isFull: false },
  ]);
});

test("applies the business's notice period", async () => {
  const business = await createTestBusiness(server, { minNoticeMinutes: 120 });

  server.clock.setTime('2027-06-08T14:10');

  expect(await listSlotTimes(business, '2027-06-08')).toEqual(['16:15', '16:30']);
});

test("applies the business's horizon", async () => {
  const business = await createTestBusiness(server, { bookingHorizonDays: 7 });

  expect(await listSlotTimes(business, '2027-06-08')).toContain('16:30');
  expect(await listSlotTimes(business, '2027-06-09')).toEqual([]);
});

test("applies the business's slot step", async () => {
  const business = await createTestBusiness(server, { slotStepMinutes: 20 });

  expect((await listSlotTimes(business)).slice(0, 3)).toEqual(['09:00', '09:20', '09:40']);
});

test('excludes an appointment that started the day before', async () => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '00:00', end: '01:00' }] });

  await createTestAppointment(business, { start: '2027-06-07T23:45' });

  expect(await listSlotTimes(business, '2027-06-08')).toEqual(['00:15', '00:30']);
});

test("ignores another business's appointments", async () => {
  const business = await createTestBusiness(server);

  await createTestAppointment(await createTestBusiness(server), { start: '2027-06-08T10:00' });

  expect(await listSlotTimes(business, '2027-06-08')).toContain('10:00');
});

test('books the two occurrences of the repeated October hour separately', async () => {
  server.clock.setTime('2027-10-01T08:00');
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 0, start: '01:00', end: '04:00' }] });

  await createTestBooking(business, { start: '2027-10-31T02:00:00+01:00' });

  const [{ slots }] = await listDays(business, '2027-10-31', '2027-10-31');
  expect(slots).toContain('2027-10-31T02:00:00+02:00');
  expect(slots).not.toContain('2027-10-31T02:00:00+01:00');
});

test('refuses a range of more than 62 days and names the limit', async () => {
  const business = await createTestBusiness(server);

  await expect(listDays(business, '2027-07-01', '2027-08-31')).resolves.toHaveLength(62);
  await expect(listDays(business, '2027-07-01', '2027-09-01')).rejects.toMatchObject({
    fields: { to: expect.stringContaining('62 days') },
  });
});
