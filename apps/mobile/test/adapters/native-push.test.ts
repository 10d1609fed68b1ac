import * as Notifications from 'expo-notifications';
import { nativePush } from '../../src/adapters/native-push';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await nativePush.getPermission()).toBe(expectedPermission);
});

test('reports and clears the tap that started the app', () => {
  const data = { screen: 'appointment_detail', appointmentId: '1' };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();

  const unsubscribe = nativePush.subscribeToTaps(listener);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('shows a push that arrives in the foreground', async () => {
  const [{ handleNotification }] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});
