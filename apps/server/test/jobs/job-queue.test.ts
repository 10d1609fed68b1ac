import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runTransaction } from '../../src/context';
import { enqueueJob } from '../../src/jobs/job';
import { createRunnerOptions, startWorker } from '../../src/jobs/worker';
import { startTestServer } from '../support/test-server';

const PAYLOAD = { appointmentId: 'appointment' };

const server = await startTestServer();

function createTestJob(overrides = {}) {
  return { name: `job-${randomUUID()}`, maxAttempts: 3, run: vi.fn(), ...overrides };
}

function commitJob(job) {
  return runTransaction(server, (context) => enqueueJob(context, job, PAYLOAD));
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

test('hands a new job to a running worker', async () => {
  const job = createTestJob();
  const receivedPayload = new Promise((resolve) => job.run.mockImplementation((_context, payload) => resolve(payload)));
  const worker = startWorker(server, { queuedJobs: [job], scheduledJobs: [] });
  onTestFinished(() => worker.stop());

  await commitJob(job);

  expect(await receivedPayload).toEqual(PAYLOAD);
});
