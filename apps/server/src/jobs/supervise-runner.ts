import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 2000;

/** Keeps a runner active until `signal` aborts, by replacing it after each failure. */
export async function superviseRunner(
  startRunner: () => Promise<Runner>,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  const abortEvent = once(signal, 'abort');

  while (!signal.aborted) {
    try {
      await runUntilAborted(await startRunner(), abortEvent);
    } catch (error) {
      logger.error({ err: error }, `Job runner failed and restarts in ${RESTART_DELAY_MS} ms`);
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}

async function runUntilAborted(runner: Runner, abortEvent: Promise<unknown>): Promise<void> {
  const outcome = await Promise.race([
    abortEvent.then(() => 'aborted' as const),
    // A runner stops itself when it has been unable to record a job's result for some minutes.
    runner.promise.then(() => 'stopped' as const),
    // A runner caches a failure of its first query, after which it never fetches a job.
    once(runner.events, 'worker:getJob:error').then(() => 'fetch_failed' as const),
  ]);

  if (outcome !== 'stopped') await runner.stop();
  if (outcome !== 'aborted') throw new Error(`Job runner ended with outcome "${outcome}"`);
}
