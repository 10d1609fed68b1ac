import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { RequestPriority } from '../../src/jobs/request-priority';

function getJobState(wait) {
  return Promise.race([wait.then(() => 'started'), setImmediate('waiting')]);
}

test('a job starts at once when no request uses the database', async () => {
  const priority = new RequestPriority({ totalCount: 3, idleCount: 3 });

  expect(await getJobState(priority.waitForRequests(new Date()))).toBe('started');
});

test('a job waits until the last request has released its connection', async () => {
  const requestPool = { totalCount: 3, idleCount: 2 };
  const wait = new RequestPriority(requestPool).waitForRequests(new Date());
  expect(await getJobState(wait)).toBe('waiting');

  requestPool.idleCount = 3;

  await expect.poll(() => getJobState(wait)).toBe('started');
});

test('a job that is 5 seconds overdue starts despite requests', async () => {
  const priority = new RequestPriority({ totalCount: 3, idleCount: 0 });

  expect(await getJobState(priority.waitForRequests(new Date(Date.now() - 5000)))).toBe('started');
});

test('the job after an overdue one also starts despite requests', async () => {
  const priority = new RequestPriority({ totalCount: 3, idleCount: 0 });
  await priority.waitForRequests(new Date(Date.now() - 5000));

  expect(await getJobState(priority.waitForRequests(new Date()))).toBe('started');
});
