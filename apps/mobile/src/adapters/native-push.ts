import { PUSH_CHANNEL_ID, type PushData } from '@salon/api/push-data';
import * as Notifications from 'expo-notifications';
import type { PushNotifications } from '../dependencies';

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export const nativePush: PushNotifications = {
  async getPermission() {
    // Android 13 reports the status `denied` before the first request, so `canAskAgain` decides.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },

  requestPermission: () => Notifications.requestPermissionsAsync(),

  createChannel: (name) =>
    Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    }),

  getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

  subscribeToArrivals(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would get this response again.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as PushData);
    }

    const unhandledResponse = Notifications.getLastNotificationResponse();
    if (unhandledResponse) handleResponse(unhandledResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
