import { createUniquePushToken } from '@salon/server/test/notification-factories';

/** The push service of a test device. Its user allows notifications when asked. */
export function createFakePush() {
  const tapListeners = new Set<(data: unknown) => void>();
  const arrivalListeners = new Set<() => void>();
  const unhandledTaps = [];

  const push = {
    token: createUniquePushToken(),
    permission: 'requestable',
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => void (push.permission = 'granted')),
    createChannel: jest.fn().mockResolvedValue(undefined),
    getToken: jest.fn(async () => push.token),
    subscribeToArrivals(listener) {
      arrivalListeners.add(listener);
      return () => arrivalListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      for (const data of unhandledTaps.splice(0)) listener(data);
      return () => tapListeners.delete(listener);
    },
    receivePush() {
      for (const listener of arrivalListeners) listener();
    },
    /** Before the app is rendered, this is a cold start. */
    tapPush(data) {
      if (tapListeners.size === 0) unhandledTaps.push(data);
      for (const listener of tapListeners) listener(data);
    },
  };
  return push;
}
