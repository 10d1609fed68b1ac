import { ApiError, NetworkError } from '@salon/api/errors';
import { waitFor } from '@testing-library/react-native';
import { predictPatches } from '../../src/offline/predict-patches';
import { getVisibleData } from '../../src/offline/read-cache';
import { WriteQueue } from '../../src/offline/write-queue';
import storedQueue from '../fixtures/write-queue-v1.json';
import { createQueryClient } from '../support/query-cache';
import { getCurrentTime } from '../support/server';
import { createTestDevice } from '../support/test-device';

const { request } = storedQueue[0];
const { businessId } = storedQueue[0].patches.newClient;
const startedQueues = [];

async function startQueue(sendWriteMock) {
  const { storage } = createTestDevice().dependencies;
  const queue = new WriteQueue({
    storage,
    storageKey: 'queue',
    getCurrentTime,
    predictPatches: (newRequest, writes, now) =>
      predictPatches(newRequest, { ...getVisibleData(createQueryClient(), writes), businessId, now }),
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
