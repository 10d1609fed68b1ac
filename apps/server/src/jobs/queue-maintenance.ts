// graphile-worker writes its timestamps with the database's clock, so these jobs compare them with SQL `now()`.
import { sql } from 'kysely';
import { JOB_TIMEOUT_MS, type ScheduledJob } from './job';

const STALE_LOCK_AGE_MS = 1.5 * JOB_TIMEOUT_MS;

/** Releases the jobs of a process that was killed, which graphile-worker would leave locked for four hours. */
export const unlockStaleJobsJob: ScheduledJob = {
  name: 'unlock-stale-jobs',
  cronPattern: '* * * * *',
  async run({ database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by
        from graphile_worker.jobs
        where locked_at < now() - ${STALE_LOCK_AGE_MS} * interval '1 millisecond'
      ))
    `.execute(database);
  },
};

/** A job without attempts left stays for the operator to retry, but not forever: its payload can hold personal data. */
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
