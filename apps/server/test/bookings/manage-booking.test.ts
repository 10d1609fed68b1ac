import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import { createTestAppointment, createTestBooking, createTestBusiness, createUniqueSlug } from '../support/factories';
import {
  cancelBooking,
  changeSubscription,
  createDepositBusiness,
  createPaidBooking,
  getBooking,
  listMoveStarts,
  moveBooking,
  upgradeToPro,
} from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function downloadCalendarEvent({ calendarFileUrl }) {
  const response = await fetch(calendarFileUrl);
  const component = ICAL.Component.fromString(await response.text()).getFirstSubcomponent('vevent');
  const { uid, sequence, summary, startDate } = new ICAL.Event(component);
  return { uid, sequence, summary, start: startDate.toString(), status: component.getFirstPropertyValue('status') };
}

async function pausePlan(business) {
  await upgradeToPro(business);
  await changeSubscription(business, 'fail-renewal');
}

test('keeps the id and the payment on a move', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);

  const { appointment } = await moveBooking(business, booking, '2027-06-15T11:00');

  expect(appointment).toMatchObject({ id: booking.appointment.id, paidCents: 500, start: '2027-06-15T11:00:00+02:00' });
});

test('shifts the cancellation deadline on a move', async () => {
  const business = await createTestBusiness(server, { cancelCutoffHours: 24 });

  const { appointment } = await moveBooking(business, await createTestBooking(business), '2027-06-15T11:00');

  expect(appointment.cancellationDeadline).toBe('2027-06-14T11:00:00+02:00');
});

test.each([
  {
    change: 'a slug change',
    arrange: ({ api }) => api.request('PATCH /api/business', { body: { slug: createUniqueSlug() } }),
  },
  { change: 'unpublishing', arrange: ({ api }) => api.request('PATCH /api/business', { body: { published: false } }) },
  {
    change: 'archiving the service',
    arrange: ({ api, service }) => api.request('DELETE /api/services/:id', { params: service }),
  },
  { change: 'a paused plan', arrange: pausePlan },
])('moves to a time that overlaps the appointment itself, after $change', async ({ arrange }) => {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(business, { start: '2027-06-08T10:00' });
  const newStart = '2027-06-08T10:15:00+02:00';

  await arrange(business);

  expect(await listMoveStarts(business, booking)).toContain(newStart);
  expect((await moveBooking(business, booking, newStart)).appointment.start).toBe(newStart);
});

test.each(['2027-06-08T14:00', '2027-06-08T20:00'])('refuses a move to %s, which is not offered', async (start) => {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(business);
  await createTestAppointment(business, { start: '2027-06-08T14:00' });

  await expect(moveBooking(business, booking, start)).rejects.toMatchObject({ code: 'slot_taken' });
});

test('refuses a move after the cancellation deadline', async () => {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(business, { start: '2027-06-01T10:00' });

  expect(booking.appointment).toMatchObject({ canMove: false, canCancel: true });
  await expect(moveBooking(business, booking, '2027-06-08T10:00')).rejects.toMatchObject({ code: 'deadline_passed' });
});

test('refuses a cancellation from the start time', async () => {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(business, { start: '2027-06-08T10:00' });

  server.clock.setTime('2027-06-08T10:00');

  expect((await getBooking(business, booking)).appointment).toMatchObject({
    canCancel: false,
    cancellationEffect: null,
  });
  await expect(cancelBooking(business, booking)).rejects.toMatchObject({ code: 'deadline_passed' });
});

test('writes a calendar file whose name and time parse back unchanged', async () => {
  const business = await createTestBusiness(server, { service: { name: 'Wassen, knippen; föhnen' } });
  const booking = await createTestBooking(business, { start: '2027-06-08T10:00' });

  expect(await downloadCalendarEvent(booking)).toMatchObject({
    summary: 'Wassen, knippen; föhnen – Knip Studio',
    start: '2027-06-08T08:00:00Z',
  });
});

test('keeps the UID of the calendar file, and counts moves and the cancellation in its SEQUENCE', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);
  const events = [await downloadCalendarEvent(booking)];

  await moveBooking(business, booking, '2027-06-09T10:00');
  events.push(await downloadCalendarEvent(booking));
  await applyAction(business, 'move', booking.appointment, { start: '2027-06-10T10:00' });
  events.push(await downloadCalendarEvent(booking));
  await cancelBooking(business, booking);
  events.push(await downloadCalendarEvent(booking));

  const uid = booking.appointment.id;
  expect(events).toMatchObject([
    { uid, sequence: 0 },
    { uid, sequence: 1 },
    { uid, sequence: 2 },
    { uid, sequence: 3, status: 'CANCELLED' },
  ]);
});
