import { jobRegistry } from '../src/job-registry';
import { startWorker } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import { exitWithError } from '../src/startup-error';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { startDevServer } from './start-dev-server';

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const { url, context } = await startDevServer({
    databaseUrl,
    host: process.env.HOST ?? 'localhost',
    port: Number(process.env.PORT ?? 3000),
    logger: createLogger('warn'),
  });
  // The subject of a sign-in e-mail contains its code.
  context.inbox.on('email', ({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`));
  await startWorker(context, jobRegistry);

  console.log(`Server: ${url}`);
}

await startDevelopment().catch(exitWithError);
