import { afterAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { findFreePort } from '../../dev/find-free-port';
import { startDevServer } from '../../dev/start-dev-server';
import { createLogger } from '../../src/logger';
import { DEFAULT_TEST_TIME } from './factories';

/** Starts a server with its own database for one test file. No worker runs: tests call `runDueJobs(server)`. */
export async function startTestServer(configOverrides = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const { url, app, context, close } = await startDevServer({
    databaseUrl,
    host: 'localhost',
    port: await findFreePort(),
    logger,
    configOverrides,
  });

  beforeEach(() => context.clock.setTime(DEFAULT_TEST_TIME));
  afterAll(async () => {
    await close();
    await dropDatabase(databaseUrl);
  });

  return { ...context, url, app, databaseUrl, logLines };
}
