import { applyAction, createPastAppointment, getAppointment } from '@salon/server/test/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  getClient,
  signInUser,
} from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { server } from '../support/server';
import { pressButton } from '../support/user-actions';
import { openAppointment } from './open-appointment';

test.each([
  ['Call', 'tel:+31612345678'],
  ['WhatsApp', 'https://wa.me/31612345678'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { phone: '06 1234 5678' });
  const { device } = await openAppointment(business, await createTestAppointment(business, { clientId: client.id }));

  await pressButton(buttonName);

  expect(device.dependencies.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('copies the entered contact details to the client record', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);
  const { appointment } = await createTestBooking(business, { email: client.email, phone: '06 8765 4321' });
  await openAppointment(business, appointment);

  await pressButton('Copy to the client');

  await waitFor(async () => expect(await getClient(business, client.id)).toMatchObject({ phone: '+31687654321' }));
});

test('resolves an e-mail conflict with the entered address', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);
  const { appointment } = await createTestBooking(business, { phone: client.phone, email: 'new@example.com' });
  await openAppointment(business, appointment);

  await pressButton('Use new@example.com');

  await waitFor(async () => expect(await getClient(business, client.id)).toMatchObject({ email: 'new@example.com' }));
});

test('resolves an e-mail conflict after the account that booked was deleted', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);
  const { api, session } = await signInUser(server);
  const { appointment } = await createTestBooking(business, { phone: client.phone, email: session.user.email });
  await api.request('DELETE /api/me', {});
  await openAppointment(business, appointment);

  await pressButton(`Keep ${client.email}`);

  await waitFor(async () =>
    expect(await getAppointment(business, appointment)).toMatchObject({ hasEmailConflict: false }),
  );
});

test("shows the entered name and a call button after someone else's account deletion removed the client", async () => {
  const business = await createTestBusiness(server);
  const { api, session } = await signInUser(server);
  const { name, phone } = await createTestClient(business, { name: 'Eva Smit', email: session.user.email });
  const { appointment } = await createTestBooking(business, { name, phone });
  await applyAction(business, 'resolve-email-conflict', appointment, { emailSource: 'client' });
  await api.request('DELETE /api/me', {});

  await openAppointment(business, appointment);

  expect(screen.getByText('Eva Smit · Booked online')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test('says that the client was deleted', async () => {
  const business = await createTestBusiness(server);
  const { id } = await createTestClient(business);
  const appointment = await createPastAppointment(business, { clientId: id });
  await business.api.request('DELETE /api/clients/:id', { params: { id }, body: {} });

  await openAppointment(business, appointment);

  expect(screen.getByText('Deleted client')).toBeOnTheScreen();
});

test('shows who booked for an attendee', async () => {
  const business = await createTestBusiness(server);
  const { appointment } = await createTestBooking(business, { name: 'Sanne de Vries', attendeeName: 'Daan' });

  await openAppointment(business, appointment);

  expect(screen.getByText('Sanne de Vries booked this for Daan.')).toBeOnTheScreen();
});
