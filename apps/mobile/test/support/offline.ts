import { screen, waitFor } from '@testing-library/react-native';
import { getClientCacheKey, getQueryCacheKey, getWriteQueueKey } from '../../src/offline/storage-keys';
import { createTestDevice } from './test-device';
import { fillField, pressButton } from './user-actions';

/** A device whose requests a test can list and intercept. */
export function createObservedDevice() {
  const device = createTestDevice();
  device.dependencies.fetch = jest.fn(device.network.fetch);
  return device;
}

/** Lists the distinct `Authorization` headers of the device's requests to `path`. */
export function listAuthorizationHeaders(device, path) {
  const calls = device.dependencies.fetch.mock.calls.filter(([url]) => url.endsWith(path));
  return [...new Set(calls.map(([, { headers }]) => headers.get('authorization')))];
}

/** Lets the server apply the next write to a client, and gives the app `getResponse()` instead of the response. */
export function replaceNextWriteResponse(device, getResponse) {
  return new Promise<void>((resolve) => {
    device.dependencies.fetch.mockImplementation(async (url, init) => {
      const response = await device.network.fetch(url, init);
      if (init.method === 'GET' || !url.includes('/api/clients') || !response.ok) return response;

      device.dependencies.fetch.mockImplementation(device.network.fetch);
      resolve();
      return getResponse();
    });
  });
}

export function loseNextWriteResponse(device) {
  return replaceNextWriteResponse(device, () => Promise.reject(new TypeError('Network request failed')));
}

export function readStoredCache(device, { user }) {
  return device.dependencies.storage.entries.get(getQueryCacheKey(user.id));
}

export function readStoredWrites(device, { user }) {
  return JSON.parse(device.dependencies.storage.entries.get(getWriteQueueKey(user.id)) ?? '[]');
}

export function listStoredQueryKeys(device, { user }) {
  return [getQueryCacheKey(user.id), getClientCacheKey(user.id)]
    .flatMap((storageKey) => device.dependencies.storage.entries.get(storageKey) ?? [])
    .flatMap((storedJson) => JSON.parse(storedJson).clientState.queries)
    .map(({ queryKey }) => queryKey.join('/'));
}

/** Waits until the business, services, staff, clients and eleven weeks are in storage. */
export function waitForStoredCache(device, session) {
  return waitFor(() => {
    const queryKeys = listStoredQueryKeys(device, session);
    expect(queryKeys).toEqual(expect.arrayContaining(['business', 'services', 'staff', 'clients/list']));
    expect(queryKeys.filter((queryKey) => queryKey.startsWith('calendar/week'))).toHaveLength(11);
  });
}

export function waitForEmptyQueue(device, session) {
  return waitFor(() => expect(readStoredWrites(device, session)).toEqual([]));
}

/** Starts and ends on Client Detail. */
export async function editClientNotes(notes) {
  await pressButton(/^Client notes/);
  await fillField('Notes', notes);
  await pressButton('Save');
  await screen.findByText(notes);
}
