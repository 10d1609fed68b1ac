import { afterAll, beforeEach, inject } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { findFreePort } from '../../dev/find-free-port';
import { startDevServer } from '../../dev/start-dev-server';
import { createLogger } from '../../src/logger';
import { DEFAULT_TEST_TIME } from './factories';
import { createTestDatabase } from './test-database';

/** Starts a server with its own database for one test file. No worker runs: tests call `runDueJobs(server)`. */
export async function startTestServer(configOverrides = {}) {
  const databaseUrl = await createTestDatabase(inject('templateUrl'));
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const { url, app, context, close } = await startDevServer({
    databaseUrl,
    host: 'localhost',
    port: await findFreePort(),
    logger,
    configOverrides,
  });
  // Top-level code and `beforeAll` run before `beforeEach`.
  context.clock.setTime(DEFAULT_TEST_TIME);

  beforeEach(() => context.clock.setTime(DEFAULT_TEST_TIME));
  afterAll(async () => {
    await close();
    await dropDatabase(databaseUrl);
  });

  return { ...context, url, app, databaseUrl, logLines };
}
