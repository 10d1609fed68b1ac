import { SECOND_MS } from '@salon/domain/duration';
import type { Server } from './create-server';
import type { Worker } from './jobs/worker';
import { waitWithTimeout } from './wait-with-timeout';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** The listeners stay registered, because npm forwards a signal that the terminal has also sent. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Lets the requests and jobs in progress finish. Rejects if they take longer than `SHUTDOWN_TIMEOUT_MS`. */
export async function shutDownServer({ app, context }: Server, worker: Worker): Promise<void> {
  // Node keeps the connection of a request in progress open after its response, which would delay `app.close`.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  try {
    await waitWithTimeout(Promise.all([app.close(), worker.stop()]), SHUTDOWN_TIMEOUT_MS, 'Shutdown');
  } finally {
    clearInterval(idleTimer);
  }
  context.emailSender.close();
  await context.pool.end();
}
