import { SECOND_MS } from '@salon/domain/duration';
import { splitIntoBatches } from '../batches';
import { runTransaction, type ServerContext } from '../context';
import { enqueueJobs, type Job } from './job';

/** A batch occupies a worker for one provider call per row, so a small one keeps other jobs from waiting. */
const ROWS_PER_BATCH = 10;

export type BatchJob = Job<{ rows: { id: string }[] }>;

/**
 * Divides work that grows with the number of businesses among the workers of all server processes. The batches are
 * spread over time, because checkouts and refunds share the provider's rate limit with them.
 */
export function enqueueBatches(serverContext: ServerContext, job: BatchJob, rows: { id: string }[]): Promise<void> {
  const payloads = splitIntoBatches(rows, ROWS_PER_BATCH).map((batch) => ({ rows: batch }));
  const intervalMs = (ROWS_PER_BATCH / serverContext.config.maxProviderPollsPerSecond) * SECOND_MS;
  return runTransaction(serverContext, (context) =>
    enqueueJobs(context, job, payloads, { isLowPriority: true, intervalMs }),
  );
}
