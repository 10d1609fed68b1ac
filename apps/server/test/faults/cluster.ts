import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { SmtpInbox } from '../../dev/fakes/smtp-inbox';
import { findFreePort } from '../../dev/find-free-port';
import { connectPool, createDatabase } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import { startFaultProxy } from './fault-proxy';
import { startPushStub } from './push-stub';

const POSTGRESQL_PORT = 5432;

/** Starts two server processes together on an empty database. They reach it, SMTP and push through fault proxies. */
export async function startCluster() {
  const databaseUrl = await createTemporaryDatabase();
  // One connection, so that it can terminate all others.
  const database = createDatabase(await connectPool(databaseUrl, createLogger('error'), { max: 1 }));
  const inbox = new SmtpInbox();
  const pushStub = await startPushStub();
  const proxies = {
    database: await startFaultProxy(databaseUrl, POSTGRESQL_PORT),
    smtp: await startFaultProxy(await inbox.listen()),
    push: await startFaultProxy(pushStub.url),
  };

  const urls = { databaseUrl: proxies.database.url, smtpUrl: proxies.smtp.url, pushUrl: proxies.push.url };
  const servers = await Promise.all([startClusterProcess(urls), startClusterProcess(urls)]);
  let requestCount = 0;

  /** Alternates between the processes like a load balancer without health checks. */
  function getNextUrl() {
    return servers[requestCount++ % servers.length].url;
  }

  async function stop() {
    await Promise.all(servers.map((server) => server.kill()));
    await Promise.all([...Object.values(proxies), inbox, pushStub].map((resource) => resource.close()));
    await database.destroy();
    await dropDatabase(databaseUrl);
  }
  return { database, inbox, pushStub, proxies, servers, getNextUrl, stop };
}

async function startClusterProcess(urls) {
  const port = await findFreePort();
  let child;
  let exit;

  async function start() {
    child = fork('test/faults/cluster-process-main.ts', [JSON.stringify({ ...urls, port })], {
      execArgv: ['--import=tsx'],
      stdio: process.env.LOG_LEVEL ? 'inherit' : 'ignore',
    });
    exit = once(child, 'exit');
    await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) throw new Error(`The server process exited with code ${child.exitCode}`);
  }

  async function kill() {
    child.kill('SIGKILL');
    await exit;
  }

  await start();
  return { url: `http://localhost:${port}`, start, kill };
}
