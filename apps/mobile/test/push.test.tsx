import { createTestBooking, createTestBusiness } from '@salon/server/test/factories';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { followLink, getPickTimeUrl, signInClient } from './support/client-actions';
import { createObservedDevice } from './support/offline';
import { renderAppWithPush, waitForPushTokenRequest } from './support/push-actions';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';
import { pressButton, toggleSwitch } from './support/user-actions';

function startAppFromPush(session, data) {
  const device = createTestDevice();
  device.dependencies.push.tapPush(data);
  return renderApp({ session, device });
}

async function openConfirm() {
  const { session } = await signInClient();
  const device = createObservedDevice();
  await renderApp({ session, device, url: getPickTimeUrl(await createTestBusiness(server)) });
  await followLink('10:00');
  return device;
}

test('does not ask for permission before the first booking', async () => {
  const device = await openConfirm();

  expect(device.dependencies.push.requestPermission).not.toHaveBeenCalled();
});

test('asks for permission after the first booking, and registers the token', async () => {
  const device = await openConfirm();

  await pressButton('Book with obligation to pay');

  await waitForPushTokenRequest(device, 'PUT');
  expect(device.dependencies.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('asks for permission after publishing', async () => {
  const { session } = await createTestBusiness(server, { published: false });
  const { device } = await renderApp({ session, url: '/booking-page' });

  await toggleSwitch('Published');

  await waitFor(() => expect(device.dependencies.push.requestPermission).toHaveBeenCalledTimes(1));
});

test('removes the token and shows a hint when the permission is found revoked', async () => {
  const { session } = await signInClient();
  const { device, push } = await renderAppWithPush({ session, url: '/account' });

  await act(async () => focusManager.setFocused(false));
  push.permission = 'denied';
  await act(async () => focusManager.setFocused(true));

  await waitForPushTokenRequest(device, 'DELETE');
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('says that e-mail is sent when the device has no push token', async () => {
  const { session } = await signInClient();
  const device = createTestDevice();
  device.dependencies.push.permission = 'granted';
  device.dependencies.push.getToken.mockRejectedValue(new Error('Push is unavailable in Expo Go'));

  await renderApp({ session, device, url: '/account' });

  expect(await screen.findByText(/aren't available on this phone, so you get e-mail/)).toBeOnTheScreen();
});

test('refreshes My Appointments when a push arrives', async () => {
  const { session, email } = await signInClient();
  const { device } = await renderApp({ session });
  await screen.findByText('No upcoming appointments');
  await createTestBooking(await createTestBusiness(server), { email, start: '2027-06-08T10:00' });

  await act(async () => device.dependencies.push.receivePush());

  expect(await screen.findByText('10:00–10:30')).toBeOnTheScreen();
});

test("opens a client's appointment from a cold start, above My Appointments", async () => {
  const { session, email } = await signInClient();
  const { appointment, managementToken } = await createTestBooking(await createTestBusiness(server), { email });

  await startAppFromPush(session, { screen: 'booking', appointmentId: appointment.id, managementToken });

  expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText('Upcoming appointments')).toBeOnTheScreen();
});

test.each(['owner', 'client'])('opens Appointment Detail from a cold start in the %s role', async (role) => {
  const business = await createTestBusiness(server);
  const { appointment } = await createTestBooking(business);
  const user = await business.api.request('PATCH /api/me', { body: { role } });

  await startAppFromPush(
    { ...business.session, user },
    { screen: 'appointment_detail', appointmentId: appointment.id },
  );

  await screen.findByText("Men's cut");
  expect(screen).toHavePathname(`/appointments/${appointment.id}`);
});

test('opens Pick Time from a waitlist push', async () => {
  const { session } = await signInClient();
  const { slug, service } = await createTestBusiness(server);

  await startAppFromPush(session, {
    screen: 'pick_time',
    slug,
    serviceIds: [service.id],
    date: '2027-06-09',
    staffId: null,
  });

  expect(await screen.findByText('Wednesday 9 June')).toBeOnTheScreen();
});
