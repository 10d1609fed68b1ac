import { runOnce } from 'graphile-worker';
import type { ServerContext } from '../src/context';
import { jobRegistry } from '../src/job-registry';
import { createRunnerOptions } from '../src/jobs/worker';

/** Runs every scheduled job at the clock's time, and then the queue until no job is due. */
export async function runDueJobs(context: ServerContext): Promise<void> {
  for (const job of jobRegistry.scheduledJobs) await job.run(context);
  await runQueuedJobs(context);
}

export function runQueuedJobs(context: ServerContext): Promise<void> {
  return runOnce(createRunnerOptions(context, jobRegistry));
}
