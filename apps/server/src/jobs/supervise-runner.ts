import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 2000;
const FAILURE_EVENT_NAMES = [
  // A runner shuts itself down when it fails to record a job's result.
  'pool:gracefulShutdown',
  // A runner caches a failure of its first query, after which it never fetches a job.
  'worker:getJob:error',
];

/** Keeps a runner active until `signal` aborts, by replacing it after each failure. */
export async function superviseRunner(
  startRunner: () => Promise<Runner>,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  const abortEvent = once(signal, 'abort');

  while (!signal.aborted) {
    try {
      await runUntilAborted(await startRunner(), logger, abortEvent);
    } catch (error) {
      logger.error({ err: error }, `Job runner failed and restarts in ${RESTART_DELAY_MS} ms`);
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}

async function runUntilAborted(runner: Runner, logger: Logger, abortEvent: Promise<unknown>): Promise<void> {
  const eventName = await Promise.race([
    abortEvent.then(() => 'abort'),
    ...FAILURE_EVENT_NAMES.map((name) => once(runner.events, name).then(() => name)),
  ]);
  if (eventName === 'abort') return runner.stop();

  // A runner that failed to record a result may never finish stopping, so its replacement does not wait for that.
  runner.stop().catch((error: unknown) => logger.warn({ err: error }, 'Stopping a failed job runner failed'));
  throw new Error(`Job runner emitted ${eventName}`);
}
