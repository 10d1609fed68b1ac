import { MINUTE_MS } from '@salon/domain/duration';
import { sql } from 'kysely';
import type { ServerContext, WriteContext } from '../context';

/** An attempt that takes longer counts as failed. */
export const JOB_TIMEOUT_MS = MINUTE_MS;

/** Background work that runs at least once, so `run` must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** Periodic work that finds its due rows with the injected clock. */
export interface ScheduledJob {
  name: string;
  cronPattern: string;
  run(context: ServerContext): Promise<void>;
}

/** The job is stored by the caller's transaction, so it exists if and only if the change commits. */
export async function enqueueJob<Payload>(
  { transaction }: WriteContext,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttempts})
  `.execute(transaction);
}
