import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import { createTestAppointment, createTestBusiness, createTestTimeBlock } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test('books a walk-in without a client record', async () => {
  const business = await createTestBusiness(server);

  const appointment = await createTestAppointment(business, { clientId: null });

  expect(appointment).toMatchObject({ clientId: null, clientName: null, status: 'confirmed', source: 'manual' });
});

test.each([
  { situation: 'outside opening hours', start: '2027-06-08T20:00' },
  { situation: 'inside the notice period', start: '2027-06-01T09:00' },
  { situation: 'in the past', start: '2027-05-31T10:00' },
  { situation: 'over a time block', start: '2027-06-08T12:00' },
])('lets the owner book $situation', async ({ start }) => {
  const business = await createTestBusiness(server, { minNoticeMinutes: 120 });
  await createTestTimeBlock(business, { start: '2027-06-08T12:00', end: '2027-06-08T13:00' });

  expect(await createTestAppointment(business, { start })).toMatchObject({ start: `${start}:00+02:00` });
});

test('refuses a manual appointment that overlaps another', async () => {
  const business = await createTestBusiness(server);
  await createTestAppointment(business, { start: '2027-06-08T10:00' });

  const request = createTestAppointment(business, { start: '2027-06-08T10:15' });

  await expect(request).rejects.toMatchObject({ code: 'slot_taken' });
});

test('moves an appointment to a time that overlaps its previous time', async () => {
  const business = await createTestBusiness(server);
  const appointment = await createTestAppointment(business, { start: '2027-06-08T10:00' });

  const moved = await applyAction(business, 'move', appointment, { start: '2027-06-08T10:15' });

  expect(moved).toMatchObject({ id: appointment.id, end: '2027-06-08T10:45:00+02:00' });
});

test('refuses a move onto another appointment', async () => {
  const business = await createTestBusiness(server);
  await createTestAppointment(business, { start: '2027-06-08T10:00' });
  const appointment = await createTestAppointment(business, { start: '2027-06-08T14:00' });

  const request = applyAction(business, 'move', appointment, { start: '2027-06-08T10:15' });

  await expect(request).rejects.toMatchObject({ code: 'slot_taken' });
});
