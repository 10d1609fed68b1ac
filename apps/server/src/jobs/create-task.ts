import type { Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { waitWithTimeout } from '../wait-with-timeout';
import { JOB_TIMEOUT_MS, type Job } from './job';

export function createTask(context: ServerContext, job: Omit<Job<unknown>, 'maxAttempts'>): Task {
  return async (payload, { job: row }) => {
    try {
      await waitWithTimeout(job.run(context, payload), JOB_TIMEOUT_MS, `Job ${job.name}`);
    } catch (error) {
      const remainingAttempts = row.max_attempts - row.attempts;
      await (remainingAttempts > 0
        ? scheduleRetry(payload, error, remainingAttempts)
        : failPermanently(payload, error));
    }
  };

  async function scheduleRetry(payload: unknown, error: unknown, remainingAttempts: number): Promise<void> {
    const delayMs = job.retryDelaysMs?.at(-remainingAttempts);
    if (delayMs === undefined) throw error;

    // graphile-worker has no setting for its backoff, so a new job with the remaining attempts replaces this one.
    await sql`
      select graphile_worker.add_job(
        ${job.name},
        ${JSON.stringify(payload)}::json,
        run_at => now() + ${delayMs} * interval '1 millisecond',
        max_attempts => ${remainingAttempts}
      )
    `.execute(context.database);
    context.logger.warn({ err: error, jobName: job.name, delayMs }, 'Job failed and will be retried');
  }

  async function failPermanently(payload: unknown, error: unknown): Promise<void> {
    await job.handleFailure?.(context, payload);
    if (!job.hasPersonalData) throw error;
    // The task returns normally, which makes the queue delete the job.
    context.logger.error({ err: error, jobName: job.name }, 'Job failed permanently');
  }
}
