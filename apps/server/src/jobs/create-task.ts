import type { Job as JobRow, Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { waitWithTimeout } from '../wait-with-timeout';
import { JOB_TIMEOUT_MS, type Job } from './job';

/** graphile-worker deletes the row of a task that returns, and keeps the row of a task that throws. */
export function createTask(context: ServerContext, job: Omit<Job<unknown>, 'maxAttempts'>): Task {
  async function scheduleRetry(row: JobRow, error: unknown): Promise<void> {
    const remainingAttempts = row.max_attempts - row.attempts;
    const delayMs = job.retryDelaysMs?.at(-remainingAttempts);
    if (delayMs === undefined) throw error;

    // graphile-worker has no setting for its backoff, so a new job with the remaining attempts replaces this one.
    await sql`
      select graphile_worker.add_job(
        ${job.name},
        ${JSON.stringify(row.payload)}::json,
        run_at => now() + ${delayMs} * interval '1 millisecond',
        max_attempts => ${remainingAttempts},
        priority => ${row.priority}
      )
    `.execute(context.database);
    context.logger.warn({ err: error, jobName: job.name, delayMs }, 'Job failed and will be retried');
  }

  async function failPermanently(row: JobRow, error: unknown): Promise<void> {
    await job.handleFailure?.(context, row.payload);
    if (!job.hasPersonalData) throw error;
    context.logger.error({ err: error, jobName: job.name }, 'Job failed permanently');
  }

  return async (payload, { job: row }) => {
    try {
      await waitWithTimeout(job.run(context, payload), JOB_TIMEOUT_MS, `Job ${job.name}`);
    } catch (error) {
      if (row.attempts < row.max_attempts) await scheduleRetry(row, error);
      else await failPermanently(row, error);
    }
  };
}
