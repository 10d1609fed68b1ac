import { ApiError, NetworkError } from '@salon/api/errors';
import { waitFor } from '@testing-library/react-native';
import { getVisibleData } from '../../src/offline/read-cache';
import { WriteQueue } from '../../src/offline/write-queue';
import storedQueue from '../fixtures/write-queue-v1.json';
import { createQueryClient } from '../support/query-cache';
import { getCurrentTime } from '../support/server';
import { createTestDevice } from '../support/test-device';

const PERIOD = { start: '2027-06-08T10:00:00+02:00', end: '2027-06-08T10:30:00+02:00' };

const { request } = storedQueue[0];
const { businessId } = storedQueue[0].patches.newClient;
const startedQueues = [];

async function startQueue(sendWriteMock, records = {}) {
  const { storage } = createTestDevice().dependencies;
  const queue = new WriteQueue({
    storage,
    storageKey: 'queue',
    getCurrentTime,
    getPredictionData: (writes, now) => ({
      ...getVisibleData(createQueryClient(), writes),
      ...records,
      businessId,
      now,
    }),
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

  expect(JSON.parse(await storage.getItem('queue'))).toMatchObject(pendingWrites);
});

test.each([
  ['PATCH /api/clients/:id', 'client', { clientName: 'Fleur Bakker' }],
  ['PATCH /api/appointments/:id', 'appointment', { clientName: 'Daan Smit', start: PERIOD.start }],
  ['PATCH /api/time-blocks/:id', 'time-block', PERIOD],
  ['DELETE /api/time-blocks/:id', 'time-block', PERIOD],
])('stores the subject of %s with the write', async (routeKey, id, expectedSubject) => {
  const { queue } = await startQueue(jest.fn().mockRejectedValue(new NetworkError()), {
    clients: [{ id: 'client', name: 'Fleur Bakker' }],
    appointments: [{ id: 'appointment', clientName: 'Daan Smit', ...PERIOD }],
    timeBlocks: [{ id: 'time-block', ...PERIOD }],
  });

  await queue.enqueueWrite({ routeKey, params: { id }, body: {} }, 'key');

  expect(queue.getState().pendingWrites[0].subjects).toEqual([expectedSubject]);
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
