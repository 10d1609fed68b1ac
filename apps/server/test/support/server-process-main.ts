// The entry point of `startServerProcess`. It ends when the parent disconnects.
import { dropDatabase } from '../../dev/databases';
import { findFreePort } from '../../dev/find-free-port';
import { startDevServer } from '../../dev/start-dev-server';
import { jobRegistry } from '../../src/job-registry';
import { startWorker } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import { DEFAULT_TEST_TIME } from './factories';
import { createTestDatabase } from './test-database';

/** A fake provider throws "Simulated outage" only when a test has asked for it. */
function printUnexpectedError(logLine) {
  if (JSON.parse(logLine).err?.message !== 'Simulated outage') process.stderr.write(logLine);
}

const [sharedDatabaseUrl] = process.argv.slice(2);
const databaseUrl = sharedDatabaseUrl ?? (await createTestDatabase());
const server = await startDevServer({
  databaseUrl,
  host: 'localhost',
  port: await findFreePort(),
  logger: createLogger('error', { write: printUnexpectedError }),
});
server.context.clock.setTime(DEFAULT_TEST_TIME);
// A cold Jest transform can block a test for longer than the timeout, and it would then reuse a closed socket.
server.app.server.keepAliveTimeout = 0;
// Cron follows the system clock, so it would start jobs in the middle of any test. `setServerTime` runs those jobs.
const worker = startWorker(server.context, { ...jobRegistry, scheduledJobs: [] });

process.once('disconnect', async () => {
  await worker.stop();
  await server.close();
  if (!sharedDatabaseUrl) await dropDatabase(databaseUrl);
  process.exit();
});
process.send({ url: server.url, databaseUrl });
