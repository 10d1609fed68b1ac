import type { ServerConfig } from '../src/config';
import { jobRegistry } from '../src/job-registry';
import { startWorker } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import { getBookingPageUrl } from '../src/public-urls';
import { exitWithError } from '../src/startup-error';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { DEMO_CLIENT, DEMO_SALONS } from './demo/demo-accounts';
import { seedDemoData } from './demo/seed-demo-data';
import { startDevServer } from './start-dev-server';

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  console.log('Starting the server. The first start takes longer, because it seeds the demo salons.');

  const { context } = await startDevServer({
    databaseUrl,
    host: process.env.HOST ?? 'localhost',
    port: Number(process.env.PORT ?? 3000),
    logger: createLogger('warn'),
    seedDatabase: seedDemoData,
  });
  // The subject of a sign-in e-mail contains its code.
  context.inbox.on('email', ({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`));
  startWorker(context, jobRegistry);

  printUrlsAndAccounts(context.config);
}

function printUrlsAndAccounts(config: ServerConfig): void {
  const lines = [
    `Dev console:      ${config.publicUrl}/dev`,
    ...DEMO_SALONS.map(({ business }) => `Booking page:     ${getBookingPageUrl(config, business.slug)}`),
    ...DEMO_SALONS.map(({ owner, business }) => `Owner account:    ${owner.email} (${business.name})`),
    `Client account:   ${DEMO_CLIENT.email}`,
    'Sign-in codes appear here and in the dev console.',
  ];
  console.log(lines.join('\n'));
}

await startDevelopment().catch(exitWithError);
