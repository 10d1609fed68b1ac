import type { PushNotifications, PushPermission } from '../../src/dependencies';
import { showBrowserDialog } from './browser-dialog';

const PERMISSION_KEY = 'push-permission';

/** Registers a token, so that the dev console lists the pushes. The preview itself receives none. */
export const browserPush: PushNotifications = {
  getPermission: () => Promise.resolve((localStorage.getItem(PERMISSION_KEY) ?? 'requestable') as PushPermission),
  async requestPermission() {
    const permission = await showBrowserDialog({
      title: 'Allow notifications?',
      actions: [{ value: 'granted', label: 'Allow' }],
      cancelLabel: "Don't allow",
    });
    localStorage.setItem(PERMISSION_KEY, permission ?? 'denied');
  },
  createChannel: () => Promise.resolve(),
  getToken: () => Promise.resolve(`ExponentPushToken[preview-${crypto.randomUUID()}]`),
  subscribeToArrivals: () => () => undefined,
  subscribeToTaps: () => () => undefined,
};
