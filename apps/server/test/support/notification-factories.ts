// Like factories.ts, this works over HTTP only.
import { randomUUID } from 'node:crypto';

export function createUniquePushToken() {
  return `ExponentPushToken[${randomUUID()}]`;
}

/** Registers a device for the session of a test business or a signed-in user, and returns its push token. */
export async function registerDevice({ api }, pushToken = createUniquePushToken()) {
  await api.request('PUT /api/me/push-token', { body: { pushToken } });
  return pushToken;
}

/** Lists the pushes to `pushToken` as `{ to, title, body, data }`, oldest first. */
export async function listPushes(server, pushToken) {
  const response = await fetch(`${server.url}/dev/api/pushes?to=${encodeURIComponent(pushToken)}`);
  return response.json();
}
