import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runTransaction } from '../../src/context';
import { enqueueBatches } from '../../src/jobs/enqueue-batches';
import { enqueueJob, enqueueJobs, JOB_TIMEOUT_MS } from '../../src/jobs/job';
import { deleteFailedJobsJob, unlockStaleJobsJob } from '../../src/jobs/queue-maintenance';
import { createRunnerOptions, startWorker } from '../../src/jobs/worker';
import { startTestServer } from '../support/test-server';

const PAYLOAD = { appointmentId: 'appointment' };

const server = await startTestServer({ maxProviderPollsPerSecond: 4 });

function createTestJob(overrides = {}) {
  return { name: `job-${randomUUID()}`, maxAttempts: 3, run: vi.fn(), ...overrides };
}

function commitJob(job, options = {}) {
  return runTransaction(server, (context) => enqueueJobs(context, job, [PAYLOAD], options));
}

/** Leaves the job as another process does that started its first attempt `lockAge` ago. */
async function lockJob(job, lockAge) {
  await server.pool.query(
    `update graphile_worker._private_jobs set attempts = 1, locked_by = $1, locked_at = now() - $2::interval
     where id = (select id from graphile_worker.jobs where task_identifier = $1)`,
    [job.name, lockAge],
  );
}

async function listDelays(job) {
  const { rows } = await server.pool.query(
    'select (run_at - created_at)::text as delay from graphile_worker.jobs where task_identifier = $1 order by run_at',
    [job.name],
  );
  return rows.map(({ delay }) => delay);
}

/** Runs the queue once, without waiting for the backoff of a failed attempt. */
async function runQueue(job) {
  await server.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await runOnce(createRunnerOptions(server, { queuedJobs: [job], scheduledJobs: [] }));
}

test('runs a committed job once, with its payload', async () => {
  const job = createTestJob();
  await commitJob(job);

  await runQueue(job);
  await runQueue(job);

  expect(job.run.mock.calls.map(([, payload]) => payload)).toEqual([PAYLOAD]);
});

test('does not run a job whose transaction rolled back', async () => {
  const job = createTestJob();
  const write = runTransaction(server, async (context) => {
    await enqueueJob(context, job, PAYLOAD);
    throw new Error('Simulated failure');
  });
  await expect(write).rejects.toThrow('Simulated failure');

  await runQueue(job);

  expect(job.run).not.toHaveBeenCalled();
});

test('retries a failing job until maxAttempts', async () => {
  const job = createTestJob({ maxAttempts: 3, run: vi.fn().mockRejectedValue(new Error('Simulated failure')) });
  await commitJob(job);

  for (let runIndex = 0; runIndex < 5; runIndex++) await runQueue(job);

  expect(job.run).toHaveBeenCalledTimes(3);
});

test("waits for the job's own delay before each retry", async () => {
  const run = vi.fn().mockRejectedValue(new Error('Simulated failure'));
  const job = createTestJob({ maxAttempts: 3, retryDelaysMs: [60_000, 3_600_000], run });
  await commitJob(job);

  const delays = [];
  for (let runIndex = 0; runIndex < 2; runIndex++) {
    await runQueue(job);
    delays.push(...(await listDelays(job)));
  }

  expect(delays).toEqual(['00:01:00', '01:00:00']);
});

test('keeps the low priority of a job for its delayed retry', async () => {
  const job = createTestJob({ retryDelaysMs: [1000, 1000], run: () => Promise.reject(new Error('Simulated failure')) });
  await commitJob(job, { isLowPriority: true });

  await runQueue(job);

  const priorityQuery = 'select priority from graphile_worker.jobs where task_identifier = $1';
  expect((await server.pool.query(priorityQuery, [job.name])).rows).toEqual([{ priority: 1 }]);
});

test('spreads batches of 10 rows over time at maxProviderPollsPerSecond', async () => {
  const job = createTestJob();
  const rows = Array.from({ length: 30 }, () => ({ id: randomUUID() }));

  await enqueueBatches(server, job, rows);

  expect(await listDelays(job)).toEqual(['00:00:00', '00:00:02.5', '00:00:05']);
});

test('hands a new job to a running worker', async () => {
  const job = createTestJob();
  const receivedPayload = new Promise((resolve) => job.run.mockImplementation((_context, payload) => resolve(payload)));
  const worker = startWorker(server, { queuedJobs: [job], scheduledJobs: [] });
  onTestFinished(() => worker.stop());

  await commitJob(job);

  expect(await receivedPayload).toEqual(PAYLOAD);
});

test('fails an attempt that exceeds the timeout', async () => {
  const job = createTestJob({ run: () => new Promise(() => {}) });
  const { taskList } = createRunnerOptions(server, { queuedJobs: [job], scheduledJobs: [] });
  vi.useFakeTimers();

  const attempt = taskList[job.name](PAYLOAD, { job: { attempts: 1, max_attempts: 3 } });
  vi.advanceTimersByTime(JOB_TIMEOUT_MS).useRealTimers();

  await expect(attempt).rejects.toThrow('timed out');
});

test.each([
  { lockAge: '30 seconds', expectedRunCount: 0 },
  { lockAge: '2 minutes', expectedRunCount: 1 },
])(
  'runs a job $expectedRunCount times that another process locked $lockAge ago',
  async ({ lockAge, expectedRunCount }) => {
    const job = createTestJob();
    await commitJob(job);
    await lockJob(job, lockAge);

    await unlockStaleJobsJob.run(server);
    await runQueue(job);

    expect(job.run).toHaveBeenCalledTimes(expectedRunCount);
  },
);

test('runs a job again whose process was killed during its last attempt', async () => {
  const job = createTestJob({ maxAttempts: 1 });
  await commitJob(job);
  await lockJob(job, '2 minutes');

  await unlockStaleJobsJob.run(server);
  await runQueue(job);

  expect(job.run).toHaveBeenCalledOnce();
});

test.each([
  { age: '13 days', attemptCount: 3, expectedRowCount: 1 },
  { age: '15 days', attemptCount: 2, expectedRowCount: 1 },
  { age: '15 days', attemptCount: 3, expectedRowCount: 0 },
])(
  'keeps $expectedRowCount rows of a job $age after attempt $attemptCount of 3',
  async ({ age, attemptCount, expectedRowCount }) => {
    const job = createTestJob({ maxAttempts: 3 });
    await commitJob(job);
    const jobQuery = 'select id from graphile_worker.jobs where task_identifier = $1';
    await server.pool.query(
      `select graphile_worker.reschedule_jobs(array(${jobQuery}), run_at => now() - $2::interval, attempts => $3)`,
      [job.name, age, attemptCount],
    );

    await deleteFailedJobsJob.run(server);

    expect((await server.pool.query(jobQuery, [job.name])).rowCount).toBe(expectedRowCount);
  },
);
