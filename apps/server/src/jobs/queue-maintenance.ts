// graphile-worker writes its timestamps with the database's clock, so these jobs compare them with SQL `now()`.
import { sql } from 'kysely';
import { runTransaction, type WriteContext } from '../context';
import { JOB_TIMEOUT_MS, type ScheduledJob } from './job';

const STALE_LOCK_AGE_MS = 1.5 * JOB_TIMEOUT_MS;

/** Releases the jobs of a process that was killed, which graphile-worker would leave locked for four hours. */
export const unlockStaleJobsJob: ScheduledJob = {
  name: 'unlock-stale-jobs',
  cronPattern: '* * * * *',
  run: (context) => runTransaction(context, unlockStaleJobs),
};

/** A job without attempts left is kept for 14 days, in which the operator can retry it. */
export const deleteFailedJobsJob: ScheduledJob = {
  name: 'delete-failed-jobs',
  cronPattern: '0 * * * *',
  async run({ database }) {
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and run_at < now() - interval '14 days'
      ))
    `.execute(database);
  },
};

async function unlockStaleJobs({ transaction }: WriteContext): Promise<void> {
  const { rows: interruptedJobs } = await sql<{ id: number; attempts: number; lockedBy: string }>`
    select id, attempts, locked_by
    from graphile_worker.jobs
    where locked_by in (
      select locked_by
      from graphile_worker.jobs
      where locked_at < now() - ${STALE_LOCK_AGE_MS} * interval '1 millisecond'
    )
  `.execute(transaction);

  for (const { id, attempts, lockedBy } of interruptedJobs) {
    await sql`select graphile_worker.force_unlock_workers(${[lockedBy]})`.execute(transaction);
    // The interrupted attempt does not count, because it may have been the last one.
    await sql`select from graphile_worker.reschedule_jobs(${[id]}, attempts => ${attempts - 1})`.execute(transaction);
  }
}
