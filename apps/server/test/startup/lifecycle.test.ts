import { once } from 'node:events';
import { CHANGE_EVENTS_PATH } from '@salon/api/change-events';
import { expect, inject, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { findFreePort } from '../../dev/find-free-port';
import { startDevServer } from '../../dev/start-dev-server';
import { jobRegistry } from '../../src/job-registry';
import { startWorker } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import { shutDownServer } from '../../src/shutdown';
import { holdBusinessLock, waitForBlockedConnection } from '../support/business-lock';
import { createTestBusiness, createTestService } from '../support/factories';

async function createTestDatabase(templateUrl?: string) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function startServer(databaseUrl) {
  return startDevServer({ databaseUrl, host: '127.0.0.1', port: await findFreePort(), logger: createLogger('error') });
}

async function startServerWithWorker() {
  const server = await startServer(await createTestDatabase(inject('templateUrl')));
  onTestFinished(() => server.context.inbox.close());
  return { server, worker: startWorker(server.context, jobRegistry) };
}

test('two servers that start together both migrate an empty database', async () => {
  const databaseUrl = await createTestDatabase();

  const servers = await Promise.all([startServer(databaseUrl), startServer(databaseUrl)]);
  onTestFinished(() => Promise.all(servers.map((server) => server.close())));

  for (const server of servers) await expect(createTestBusiness(server)).resolves.toHaveProperty('id');
});

test('a shutdown lets a request in progress finish', async () => {
  const { server, worker } = await startServerWithWorker();
  const business = await createTestBusiness(server);
  const releaseLock = await holdBusinessLock(server.context.database, business.id);
  const response = createTestService(business, { name: 'Föhnen' });
  await waitForBlockedConnection(server.context.database);

  const shutdown = shutDownServer(server, worker);
  await expect.poll(() => server.app.server.listening).toBe(false);
  await releaseLock();
  await shutdown;

  expect(await response).toMatchObject({ name: 'Föhnen' });
});

test('a shutdown completes when a WebSocket client no longer answers', async () => {
  const { server, worker } = await startServerWithWorker();
  const socket = new WebSocket(server.url + CHANGE_EVENTS_PATH);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.pause();

  await expect(shutDownServer(server, worker)).resolves.toBeUndefined();
});
