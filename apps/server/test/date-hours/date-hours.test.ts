import { expect, test } from 'vitest';
import { createTestBusiness, createTestStaffMember, listSlotTimes, setTestDateHours } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test('closes one date and leaves the same weekday of the next week open', async () => {
  const business = await createTestBusiness(server);

  await setTestDateHours(business, '2027-06-08', []);

  expect(await listSlotTimes(business, '2027-06-08')).toEqual([]);
  expect(await listSlotTimes(business, '2027-06-15')).toContain('09:00');
});

test('opens a date whose weekday is closed', async () => {
  const business = await createTestBusiness(server, { openingHours: [] });

  await setTestDateHours(business, '2027-06-13', [{ start: '12:00', end: '13:00' }]);

  expect(await listSlotTimes(business, '2027-06-13')).toEqual(['12:00', '12:15', '12:30']);
});

test('offers a staff member with their own working hours on a late evening', async () => {
  const business = await createTestBusiness(server);
  const workingHours = [{ weekday: 2, start: '16:30', end: '17:00' }];
  const { id: staffId } = await createTestStaffMember(business, { workingHours });

  await setTestDateHours(business, '2027-06-08', [{ start: '09:00', end: '17:30' }]);

  expect(await listSlotTimes(business, '2027-06-08', { staffId })).toEqual(['16:30', '16:45', '17:00']);
});

test('lists the latest hours of each date in the business, in date order', async () => {
  const business = await createTestBusiness(server);
  await setTestDateHours(business, '2027-12-25', []);
  await setTestDateHours(business, '2027-12-24', []);

  const { dateHours } = await setTestDateHours(business, '2027-12-24', [{ start: '09:00', end: '15:00' }]);

  expect(dateHours).toEqual([
    { date: '2027-12-24', hours: [{ start: '09:00', end: '15:00' }] },
    { date: '2027-12-25', hours: [] },
  ]);
});

test("returns to the weekday's hours when the entry is deleted", async () => {
  const business = await createTestBusiness(server);
  await setTestDateHours(business, '2027-06-08', []);

  await business.api.request('DELETE /api/date-hours/:date', { params: { date: '2027-06-08' } });

  expect(await listSlotTimes(business, '2027-06-08')).toContain('09:00');
});

test('refuses overlapping hours', async () => {
  const business = await createTestBusiness(server);

  const request = setTestDateHours(business, '2027-06-08', [
    { start: '09:00', end: '13:00' },
    { start: '12:00', end: '17:00' },
  ]);

  await expect(request).rejects.toMatchObject({ fields: { hours: 'must be ranges that do not overlap' } });
});

test('lists the eleven Dutch public holidays of the coming year', async () => {
  server.clock.setTime('2026-12-26T12:00');
  const business = await createTestBusiness(server);

  const { items } = await business.api.request('GET /api/holidays', {});

  expect(items.map(({ date }) => date)).toEqual([
    '2026-12-26',
    '2027-01-01',
    '2027-03-26',
    '2027-03-28',
    '2027-03-29',
    '2027-04-27',
    '2027-05-05',
    '2027-05-06',
    '2027-05-16',
    '2027-05-17',
    '2027-12-25',
  ]);
});

test.each([
  { locale: 'nl', name: 'Koningsdag' },
  { locale: 'en', name: 'King’s Day' },
])('names a holiday $name for a user with locale $locale', async ({ locale, name }) => {
  const business = await createTestBusiness(server);
  await business.api.request('PATCH /api/me', { body: { locale } });

  const { items } = await business.api.request('GET /api/holidays', {});

  expect(items).toContainEqual({ date: '2028-04-27', name });
});
