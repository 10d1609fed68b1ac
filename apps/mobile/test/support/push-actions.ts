import { waitFor } from '@testing-library/react-native';
import { createObservedDevice } from './offline';
import { renderApp } from './render-app';

/** Starts the app on a device that allows notifications, and waits until the server has its token. */
export async function renderAppWithPush(options) {
  const device = createObservedDevice();
  const { push } = device.dependencies;
  push.permission = 'granted';

  const app = await renderApp({ ...options, device });
  await waitForPushTokenRequest(device, 'PUT');
  return { ...app, push };
}

/** Waits until the server has accepted a request from an observed device. */
export function waitForPushTokenRequest(device, method: 'PUT' | 'DELETE') {
  return waitFor(async () => {
    const { calls, results } = device.dependencies.fetch.mock;
    const requestIndex = calls.findLastIndex(([url, init]) => init.method === method && url.endsWith('/push-token'));
    const response = await results[requestIndex]?.value;
    expect(response?.ok).toBe(true);
  });
}
