import { randomUUID } from 'node:crypto';
import { ApiError, NetworkError } from '@salon/api/errors';
import { applyAction, createPastAppointment } from '@salon/server/test/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestSeries,
  createTestTimeBlock,
} from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { waitFor } from '@testing-library/react-native';
import { applyWritesToCalendar, applyWritesToClients } from '../src/offline/apply-writes';
import { predictPatches } from '../src/offline/predict-patches';
import { prepareRequest } from '../src/offline/prepare-request';
import { CLIENT_LIST_KEY } from '../src/offline/query-keys';
import { getVisibleData } from '../src/offline/read-cache';
import { sendWrite } from '../src/offline/send-write';
import { storeClient } from '../src/offline/store-records';
import { WriteQueue } from '../src/offline/write-queue';
import storedQueue from './fixtures/write-queue-v1.json';
import { createQueryClient, fetchCache } from './support/query-cache';
import { getCurrentTime, server, setCurrentTime } from './support/server';
import { createTestDevice } from './support/test-device';

function createWrite(queryClient, request) {
  return {
    idempotencyKey: randomUUID(),
    createdAt: '2027-06-01T08:00:00+02:00',
    request,
    patches: predictPatches(request, getVisibleData(queryClient, [])),
  };
}

/** Only the server sets these fields, and no screen shows them. */
function omitServerFields(data) {
  return JSON.parse(
    JSON.stringify(data, (key, value) => (['businessId', 'updatedAt'].includes(key) ? undefined : value)),
  );
}

describe('WriteQueue', () => {
  const { request } = storedQueue[0];
  const startedQueues = [];

  async function startQueue(sendWriteMock) {
    const { storage } = createTestDevice().dependencies;
    const queue = new WriteQueue({
      storage,
      storageKey: 'queue',
      getCurrentTime,
      predictPatches: (newRequest, writes) => predictPatches(newRequest, getVisibleData(createQueryClient(), writes)),
      sendWrite: sendWriteMock,
    });
    startedQueues.push(queue);
    await queue.start();
    return { queue, storage };
  }

  function listSentKeys(sendWriteMock) {
    return sendWriteMock.mock.calls.map(([write]) => write.idempotencyKey);
  }

  afterEach(() => startedQueues.splice(0).forEach((queue) => queue.stop()));

  test('stores writes in the format of the version 1 fixture', async () => {
    const { queue, storage } = await startQueue(jest.fn().mockRejectedValue(new NetworkError()));
    const pendingWrites = storedQueue.filter(({ rejection }) => rejection === null);

    for (const write of pendingWrites) await queue.enqueueWrite(write.request, write.idempotencyKey);

    expect(JSON.parse(await storage.getItem('queue'))).toEqual(pendingWrites);
  });

  test('sends concurrently enqueued writes once each, oldest first', async () => {
    const sendWriteMock = jest.fn().mockResolvedValue(undefined);
    const { queue } = await startQueue(sendWriteMock);

    await Promise.all(['first', 'second', 'third'].map((key) => queue.enqueueWrite(request, key)));
    await queue.waitUntilDrained();

    expect(listSentKeys(sendWriteMock)).toEqual(['first', 'second', 'third']);
  });

  test.each([
    new NetworkError('no response'),
    new ApiError('unauthenticated', 'status 401'),
    new ApiError('rate_limited', 'status 429'),
    new ApiError('internal_error', 'status 500'),
  ])('keeps a write pending after %s', async (error) => {
    const { queue } = await startQueue(jest.fn().mockRejectedValue(error));
    await queue.enqueueWrite(request, 'first');

    await expect(queue.waitUntilDrained()).rejects.toThrow(NetworkError);

    expect(queue.getState()).toMatchObject({ pendingWrites: [{ idempotencyKey: 'first' }], isRetrying: true });
  });

  test('retries on a timer', async () => {
    const sendWriteMock = jest.fn().mockRejectedValueOnce(new NetworkError()).mockResolvedValue(undefined);
    const { queue } = await startQueue(sendWriteMock);

    await queue.enqueueWrite(request, 'first');

    await waitFor(() => expect(listSentKeys(sendWriteMock)).toEqual(['first', 'first']));
  });

  test('continues after a rejected write', async () => {
    const sendWriteMock = jest.fn().mockRejectedValueOnce(new ApiError('not_found', '')).mockResolvedValue(undefined);
    const { queue } = await startQueue(sendWriteMock);

    await Promise.all(['first', 'second'].map((key) => queue.enqueueWrite(request, key)));
    await queue.waitUntilDrained();

    expect(listSentKeys(sendWriteMock)).toEqual(['first', 'second']);
    expect(queue.getState().rejectedWrites).toMatchObject([
      { idempotencyKey: 'first', rejection: { code: 'not_found' } },
    ]);
  });

  test('does not overwrite stored writes that it failed to read', async () => {
    const { queue, storage } = await startQueue(jest.fn().mockRejectedValue(new NetworkError()));
    await queue.enqueueWrite(request, 'first');
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('SQLITE_BUSY'));

    await expect(queue.enqueueWrite(request, 'second')).rejects.toThrow('SQLITE_BUSY');

    expect(JSON.parse(storage.entries.get('queue'))).toMatchObject([{ idempotencyKey: 'first' }]);
  });
});

describe('a queued write', () => {
  async function createRecords() {
    const business = await createTestBusiness(server, { loyaltyEnabled: true, loyaltyReward: 'Free cut' });
    const client = await createTestClient(business, { stampCount: 30 });
    const createAppointment = (start) => createTestAppointment(business, { clientId: client.id, start });
    const completed = await createAppointment('2027-05-31T09:00');
    const earlier = await createAppointment('2027-05-31T10:00');
    const later = await createAppointment('2027-05-31T11:00');
    const lastVisit = await createAppointment('2027-05-31T09:30');
    await business.api.request('POST /api/appointments/complete', {
      body: { appointmentIds: [completed.id, lastVisit.id] },
    });
    const series = await createTestSeries(business, {
      start: '2027-06-02T10:00',
      intervalWeeks: 1,
      occurrenceCount: 2,
    });
    const { appointment: booking } = await createTestBooking(business, { name: 'S. de Vries', phone: client.phone });
    const timeBlock = await createTestTimeBlock(business);
    return { business, client, completed, earlier, later, recurring: series.appointments[0], booking, timeBlock };
  }

  test.each([
    ['PATCH /api/appointments/:id', 'earlier', () => ({ notes: 'Brings a photo', previousNotes: '' })],
    ['POST /api/appointments/complete', null, ({ earlier, later }) => ({ appointmentIds: [later.id, earlier.id] })],
    ['POST /api/appointments/:id/complete', 'earlier', null],
    ['POST /api/appointments/:id/reopen', 'completed', null],
    ['POST /api/appointments/:id/no-show', 'earlier', null],
    ['POST /api/appointments/:id/cancel', 'recurring', () => ({ reason: 'by_client' })],
    ['POST /api/appointments/:id/cancel-following', 'recurring', () => ({})],
    ['POST /api/appointments/:id/copy-contact-details', 'booking', null],
    ['POST /api/appointments/:id/resolve-email-conflict', 'booking', () => ({ emailSource: 'booking' })],
    ['POST /api/clients', null, () => ({ name: 'Fleur Bakker' })],
    ['PATCH /api/clients/:id', 'client', () => ({ name: 'Sanne Jansen', notes: 'Colour 7.3', previousNotes: '' })],
    ['POST /api/clients/:id/redeem', 'client', () => ({})],
    ['POST /api/clients/:id/adjust-stamps', 'client', () => ({ stampDelta: 2 })],
    ['POST /api/time-blocks', null, () => ({ start: '2027-06-09T12:00', end: '2027-06-09T13:00' })],
    ['PATCH /api/time-blocks/:id', 'timeBlock', () => ({ start: '2027-06-05T09:00', reason: 'Holiday' })],
    ['DELETE /api/time-blocks/:id', 'timeBlock', null],
  ])('to %s shows the result that the server gives, at every stage', async (routeKey, recordName, createBody) => {
    const { business, ...records } = await createRecords();
    const cache = await fetchCache(business);
    const request = { routeKey, params: { id: records[recordName]?.id }, body: createBody?.(records) };
    const write = createWrite(cache, prepareRequest(request, randomUUID));

    const dataBeforeSending = getVisibleData(cache, [write]);
    await sendWrite(business.api, cache, write);
    const refetchedCache = await fetchCache(business);
    const dataAfterEarlyRefetch = getVisibleData(refetchedCache, [write]);
    const dataAfterLeavingQueue = getVisibleData(cache, []);

    const serverData = getVisibleData(refetchedCache, []);
    expect(omitServerFields(dataBeforeSending)).toEqual(omitServerFields(serverData));
    expect(omitServerFields(dataAfterEarlyRefetch)).toEqual(omitServerFields(serverData));
    expect(dataAfterLeavingQueue).toEqual(serverData);
  });

  test.each(['POST /api/appointments/:id/cancel', 'POST /api/appointments/:id/cancel-following'])(
    'to %s is rejected if it would start a refund',
    async (routeKey) => {
      const business = await createDepositBusiness(server);
      const { appointment } = await createPaidBooking(business);
      const cache = createQueryClient();
      const request = prepareRequest({ routeKey, params: { id: appointment.id }, body: {} }, randomUUID);

      await expect(sendWrite(business.api, cache, createWrite(cache, request))).rejects.toMatchObject({
        code: 'refund_changed',
      });
    },
  );

  test("to undo a completion is rejected if it would undo another device's no-show", async () => {
    const business = await createTestBusiness(server);
    const { id } = await applyAction(business, 'no-show', await createPastAppointment(business));
    const cache = createQueryClient();
    const routeKey = 'POST /api/appointments/:id/reopen';
    const write = createWrite(cache, prepareRequest({ routeKey, params: { id }, body: {} }, randomUUID));

    await expect(sendWrite(business.api, cache, write)).rejects.toMatchObject({ code: 'invalid_transition' });
  });

  test.each([
    ['POST /api/appointments/:id/no-show', {}],
    ['POST /api/appointments/:id/cancel', { reason: 'by_client' }],
  ])('to %s shows the deposit that the server keeps', async (routeKey, body) => {
    await setCurrentTime('2027-06-08T09:55');
    const business = await createDepositBusiness(server, { minNoticeMinutes: 0 });
    const { appointment } = await createPaidBooking(business, { start: '2027-06-08T10:00' });
    await setCurrentTime('2027-06-08T10:05');
    const cache = await fetchCache(business);
    const write = createWrite(cache, prepareRequest({ routeKey, params: { id: appointment.id }, body }, randomUUID));
    const dataBeforeSending = getVisibleData(cache, [write]);

    await sendWrite(business.api, cache, write);

    const serverData = getVisibleData(await fetchCache(business), []);
    expect(omitServerFields(dataBeforeSending)).toEqual(omitServerFields(serverData));
  });

  describe('that renames a client', () => {
    const request = { routeKey: 'PATCH /api/clients/:id', params: { id: 'edited' }, body: { name: 'Fleur' } };
    const writes = [createWrite(createQueryClient(), request)];

    test('keeps the reference of a week without that client', () => {
      const week = { appointments: [{ id: 'appointment', clientId: 'other' }], timeBlocks: [] };

      expect(applyWritesToCalendar(week, { from: '2027-05-31', to: '2027-06-06' }, writes)).toBe(week);
    });

    test('keeps the reference of another client', () => {
      const clients = [{ id: 'edited' }, { id: 'other' }];

      expect(applyWritesToClients(clients, writes)[1]).toBe(clients[1]);
    });
  });

  test('is not undone by an older response that arrives after its own', async () => {
    const cache = createQueryClient();
    const oldList = { clients: [{ id: 'client', notes: 'Old' }], version: '1' };
    cache.setQueryData(CLIENT_LIST_KEY, oldList);
    const refetch = cache.prefetchQuery({ queryKey: CLIENT_LIST_KEY, queryFn: async () => oldList, staleTime: 0 });

    storeClient(cache, 'client', { id: 'client', notes: 'New' });
    await refetch;

    expect(cache.getQueryData(CLIENT_LIST_KEY).clients).toEqual([{ id: 'client', notes: 'New' }]);
  });
});
