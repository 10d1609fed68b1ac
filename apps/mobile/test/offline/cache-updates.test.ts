import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestTimeBlock,
} from '@salon/server/test/factories';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { waitFor } from '@testing-library/react-native';
import { getClientListQueryOptions } from '../../src/features/clients/client-queries';
import { ChangeRefetcher } from '../../src/offline/change-refetcher';
import { createPersistOptions } from '../../src/offline/persist-options';
import { CLIENT_HISTORY_KEY, CLIENT_LIST_KEY, WEEK_KEY } from '../../src/offline/query-keys';
import { getVisibleData } from '../../src/offline/read-cache';
import { getClientCacheKey, getQueryCacheKey } from '../../src/offline/storage-keys';
import { storeClient } from '../../src/offline/store-records';
import { CACHED_MONDAYS, createQueryClient, fetchCache } from '../support/query-cache';
import { getCurrentTime, server } from '../support/server';
import { createTestDevice } from '../support/test-device';

describe('refetching the client list', () => {
  async function refetchClients(cache, api) {
    return (await cache.fetchQuery({ ...getClientListQueryOptions(api), staleTime: 0 })).clients;
  }

  test('downloads no client that is already cached', async () => {
    const business = await createTestBusiness(server);
    const cachedClient = await createTestClient(business);
    const cache = await fetchCache(business);
    const newClient = await createTestClient(business);
    const api = { request: jest.fn(business.api.request) };

    const clients = await refetchClients(cache, api);

    const responses = await Promise.all(api.request.mock.results.map(({ value }) => value));
    expect(responses).toMatchObject([{ items: [newClient] }]);
    expect(clients).toEqual([cachedClient, newClient]);
  });

  test('removes a deleted client, also when another was added', async () => {
    const business = await createTestBusiness(server);
    const { id } = await createTestClient(business);
    const cache = await fetchCache(business);
    await business.api.request('DELETE /api/clients/:id', { params: { id }, body: {} });
    const newClient = await createTestClient(business);

    expect(await refetchClients(cache, business.api)).toEqual([newClient]);
  });
});

test('does not store the client list again after a change to other data', async () => {
  const { storage } = createTestDevice().dependencies;
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions({ userId: 'user', storage, getCurrentTime, isSignedIn: () => true });
  const setItem = jest.spyOn(storage, 'setItem');

  queryClient.setQueryData(CLIENT_LIST_KEY, { clients: [], version: '0' });
  await persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.setQueryData(['services'], []);
  await persistQueryClientSave({ queryClient, ...persistOptions });

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([getClientCacheKey('user'), getQueryCacheKey('user')]);
});

test("removes a deleted client's history from the cache", () => {
  const cache = createQueryClient();
  const historyKey = [...CLIENT_HISTORY_KEY, 'client'];
  cache.setQueryData(historyKey, { appointments: [{ contactName: 'Fleur Bakker' }], redemptions: [] });

  storeClient(cache, 'client', null);

  expect(cache.getQueryData(historyKey)).toBeNull();
});

describe('ChangeRefetcher', () => {
  async function createRefetcher(business) {
    const cache = await fetchCache(business);
    const api = { request: jest.fn(business.api.request) };
    return { cache, api, refetcher: new ChangeRefetcher(api, cache) };
  }

  test('answers a burst of events for one client with one request for that client', async () => {
    const business = await createTestBusiness(server);
    const { cache, api, refetcher } = await createRefetcher(business);
    const client = await createTestClient(business);

    for (let count = 0; count < 5; count++) refetcher.addEvent({ resource: 'clients', id: client.id });

    await waitFor(() => expect(cache.getQueryData(CLIENT_LIST_KEY).clients).toEqual([client]));
    expect(api.request.mock.calls).toEqual([['GET /api/clients/:id', { params: { id: client.id } }]]);
    expect(cache.getQueryState(CLIENT_LIST_KEY).isInvalidated).toBe(false);
  });

  test('moves a changed appointment to its new week', async () => {
    const business = await createTestBusiness(server);
    const { id } = await createTestAppointment(business, { start: '2027-06-02T10:00' });
    const { cache, refetcher } = await createRefetcher(business);
    await business.api.request('POST /api/appointments/:id/move', {
      params: { id },
      body: { start: '2027-06-09T10:00' },
    });

    refetcher.addEvent({ resource: 'calendar', id });

    const countAppointments = (monday) => cache.getQueryData([...WEEK_KEY, monday]).appointments.length;
    await waitFor(() => expect(CACHED_MONDAYS.map(countAppointments)).toEqual([0, 1]));
  });

  test('removes a deleted time block', async () => {
    const business = await createTestBusiness(server);
    const { id } = await createTestTimeBlock(business);
    const { cache, refetcher } = await createRefetcher(business);
    await business.api.request('DELETE /api/time-blocks/:id', { params: { id } });

    refetcher.addEvent({ resource: 'calendar', id });

    await waitFor(() => expect(getVisibleData(cache, []).timeBlocks).toEqual([]));
  });

  test('invalidates the whole resource for an event without an id', async () => {
    const { cache, refetcher } = await createRefetcher(await createTestBusiness(server));

    refetcher.addEvent({ resource: 'clients' });

    await waitFor(() => expect(cache.getQueryState(CLIENT_LIST_KEY).isInvalidated).toBe(true));
  });
});
