import { MINUTE_MS } from '@salon/domain/duration';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext, WriteContext } from '../context';

/** An attempt that takes longer counts as failed. */
export const JOB_TIMEOUT_MS = MINUTE_MS;

/** Background work that runs at least once, so `run` must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  /** The delay before each retry, in place of the default of e, e², e³, … seconds. */
  retryDelaysMs?: number[];
  /** Such a job is deleted after its last attempt, instead of being kept for the operator to retry. */
  hasPersonalData?: boolean;
  run(context: ServerContext, payload: Payload): Promise<void>;
  /** Runs after the last attempt has failed. */
  handleFailure?(context: ServerContext, payload: Payload): Promise<void>;
}

export interface JobOptions {
  /** Lets other due jobs run first. */
  isLowPriority?: boolean;
  /** The first job is due at once, and each further job this much later than the previous one. */
  intervalMs?: number;
}

/** Periodic work that finds its due rows with the injected clock. */
export interface ScheduledJob {
  name: string;
  cronPattern: string;
  run(context: ServerContext): Promise<void>;
}

/** The job is stored by the caller's transaction, so it exists if and only if the change commits. */
export function enqueueJob<Payload>(context: WriteContext, job: Job<Payload>, payload: Payload): Promise<void> {
  return enqueueJobs(context, job, [payload]);
}

export async function enqueueJobs<Payload>(
  context: WriteContext,
  job: Job<Payload>,
  payloads: Payload[],
  options?: JobOptions,
): Promise<void> {
  if (payloads.length === 0) return;
  await enqueueSelectedJobs(context, job, sql`select json_array_elements(${JSON.stringify(payloads)})`, options);
}

/** Enqueues one job for each row of `payloadQuery`, whose only column is the JSON payload. */
export async function enqueueSelectedJobs(
  { transaction }: WriteContext,
  { name, maxAttempts }: Job<never>,
  payloadQuery: RawBuilder<unknown>,
  { isLowPriority = false, intervalMs = 0 }: JobOptions = {},
): Promise<void> {
  await sql`
    with job_specs as (
      select
        ${name}::text as identifier,
        payload,
        null as queue_name,
        now() + (row_number() over () - 1) * (${intervalMs} * interval '1 millisecond') as run_at,
        ${maxAttempts}::smallint as max_attempts,
        null as job_key,
        ${isLowPriority ? 1 : 0}::smallint as priority,
        null::text[] as flags
      from (${payloadQuery}) as payloads (payload)
    )
    select from graphile_worker.add_jobs(array(select row(job_specs.*)::graphile_worker.job_spec from job_specs))
  `.execute(transaction);
}
