import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  getClient,
  listAppointments,
} from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test.each([
  { emailSource: 'client', expectedEmail: 'stored@example.com' },
  { emailSource: 'booking', expectedEmail: 'entered@example.com' },
])('resolves an e-mail conflict with the address of the $emailSource', async ({ emailSource, expectedEmail }) => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { email: 'stored@example.com' });
  const { appointment } = await createTestBooking(business, { phone: client.phone, email: 'entered@example.com' });

  const resolved = await applyAction(business, 'resolve-email-conflict', appointment, { emailSource });

  expect(resolved).toMatchObject({ hasEmailConflict: false, contactEmail: 'entered@example.com' });
  expect(await getClient(business, client.id)).toEqual({ ...client, email: expectedEmail });
});

test('applies the decision to all bookings with that address, and to no others', async () => {
  const business = await createTestBusiness(server);
  const { phone } = await createTestClient(business, { email: 'stored@example.com' });
  const booking = await createTestBooking(business, { phone, email: 'entered@example.com', start: '2027-06-08T10:00' });
  await createTestBooking(business, { phone, email: 'entered@example.com', start: '2027-06-08T11:00' });
  await createTestBooking(business, { phone, email: 'third@example.com', start: '2027-06-08T12:00' });

  await applyAction(business, 'resolve-email-conflict', booking.appointment, { emailSource: 'booking' });

  const appointments = await listAppointments(business, '2027-06-08');
  expect(appointments.map(({ hasEmailConflict }) => hasEmailConflict)).toEqual([false, false, true]);
});

test('copies the entered contact details to the client', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { name: 'Eva', email: null });
  const contact = { name: 'Eva Jansen', phone: client.phone, email: 'eva@example.com' };
  const { appointment } = await createTestBooking(business, contact);

  await applyAction(business, 'copy-contact-details', appointment);

  expect(await getClient(business, client.id)).toMatchObject(contact);
});

test("keeps the attendee's name when copying from a booking for someone else", async () => {
  const business = await createTestBusiness(server);
  const { appointment } = await createTestBooking(business, { name: 'Eva Jansen', attendeeName: 'Finn Jansen' });

  expect(await applyAction(business, 'copy-contact-details', appointment)).toMatchObject({ clientName: 'Finn Jansen' });
});

test('refuses to copy from a manual appointment', async () => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const appointment = await createTestAppointment(business, { clientId });

  const request = applyAction(business, 'copy-contact-details', appointment);

  await expect(request).rejects.toMatchObject({ code: 'no_contact_details' });
});
