import { createTestBooking, createTestBusiness } from '@salon/server/test/factories';
import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';
import { pressButton } from './support/user-actions';

afterEach(() => jest.restoreAllMocks());

function getPresentation(routeName) {
  const stackItem = screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .find(({ props }) => props.screenId.startsWith(routeName));
  return stackItem.props.stackPresentation;
}

test('keeps the splash screen until the session is restored', async () => {
  const device = createTestDevice();
  let resolveRead;
  const pendingRead = new Promise((resolve) => (resolveRead = resolve));
  device.dependencies.secureStorage.getItem = () => pendingRead;
  await renderApp({ device });
  expect(device.dependencies.hideSplashScreen).not.toHaveBeenCalled();

  await act(async () => resolveRead(null));

  await screen.findByRole('button', { name: 'Send code' });
  expect(device.dependencies.hideSplashScreen).toHaveBeenCalled();
});

test('offers a retry when a screen throws while it renders', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { session } = await createTestBusiness(server);
  const PickerDialog = () => {
    throw new Error('PickerDialog failed to render');
  };
  await renderApp({ session, device: createTestDevice({ PickerDialog }) });
  await pressButton(/Go to date/);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Today' })).toBeOnTheScreen();
});

test.each([
  { url: '/calendar', expected: 'push' },
  { url: '/clients/new', expected: 'modal' },
])('presents Appointment Detail above $url as a $expected', async ({ url, expected }) => {
  const business = await createTestBusiness(server);
  const { appointment } = await createTestBooking(business);
  const { device } = await renderApp({ session: business.session, url });

  await act(async () =>
    device.dependencies.push.tapPush({ screen: 'appointment_detail', appointmentId: appointment.id }),
  );

  await screen.findByText('Appointment notes');
  expect(getPresentation('appointments/[id]')).toBe(expected);
});

test("presents a booking as a modal above a sheet of the owner's stack", async () => {
  const business = await createTestBusiness(server);
  const { managementToken } = await createTestBooking(business);
  const { device } = await renderApp({ session: business.session, url: '/clients/new' });

  await act(async () => device.dependencies.push.tapPush({ screen: 'booking', managementToken }));

  await screen.findByText("You're booked");
  expect(getPresentation('(booking)')).toBe('modal');
});
