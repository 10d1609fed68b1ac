// The entry point of `startServerProcess`. It ends when the parent disconnects.
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { findFreePort } from '../../dev/find-free-port';
import { startDevServer } from '../../dev/start-dev-server';
import { jobRegistry } from '../../src/job-registry';
import { startWorker } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';

const [sharedDatabaseUrl] = process.argv.slice(2);
const databaseUrl = sharedDatabaseUrl ?? (await createTemporaryDatabase());
const server = await startDevServer({
  databaseUrl,
  host: 'localhost',
  port: await findFreePort(),
  logger: createLogger('error'),
});
// A cold Jest transform can block a test for longer than the timeout, and it would then reuse a closed socket.
server.app.server.keepAliveTimeout = 0;
const worker = startWorker(server.context, jobRegistry);

process.once('disconnect', async () => {
  await worker.stop();
  await server.close();
  if (!sharedDatabaseUrl) await dropDatabase(databaseUrl);
  process.exit();
});
process.send({ url: server.url, databaseUrl });
