import { expect, test } from 'vitest';
import { createTestBooking, createTestBusiness, listAppointments, listSlotTimes } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test("shows a guest's booking in the owner's calendar", async () => {
  const business = await createTestBusiness(server);

  await createTestBooking(business, { start: '2027-06-08T10:00', name: 'Sanne de Vries' });

  expect(await listAppointments(business, '2027-06-08')).toMatchObject([
    {
      start: '2027-06-08T10:00:00+02:00',
      end: '2027-06-08T10:30:00+02:00',
      clientName: 'Sanne de Vries',
      status: 'confirmed',
      source: 'online',
    },
  ]);
});

test('stops offering the start times that overlap a booking', async () => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '09:00', end: '11:00' }] });

  await createTestBooking(business, { start: '2027-06-08T10:00' });

  expect(await listSlotTimes(business, '2027-06-08')).toEqual(['09:00', '09:15', '09:30', '10:30']);
});

test.each([
  { situation: 'before opening time', start: '2027-06-08T08:45' },
  { situation: 'between two slot steps', start: '2027-06-08T10:05' },
  { situation: 'in the past', start: '2027-05-31T10:00' },
  { situation: 'past the horizon', start: '2027-08-01T10:00' },
])('refuses a start time $situation', async ({ start }) => {
  const business = await createTestBusiness(server);

  await expect(createTestBooking(business, { start })).rejects.toMatchObject({ code: 'slot_taken' });
});

test('refuses a service with a deposit while the payout account is not ready', async () => {
  const business = await createTestBusiness(server, { service: { depositType: 'percent', depositValue: 20 } });

  await expect(createTestBooking(business)).rejects.toMatchObject({ code: 'service_not_bookable' });
});

test('returns nothing from the stored client record', async () => {
  const business = await createTestBusiness(server);
  await createTestBooking(business, { start: '2027-06-08T10:00', name: 'Stored Name', phone: '0612345678' });

  const booking = await createTestBooking(business, { start: '2027-06-08T11:00', name: 'Guest', phone: '0612345678' });

  expect(JSON.stringify(booking)).not.toMatch(/Stored Name|clientId|notes/);
});
