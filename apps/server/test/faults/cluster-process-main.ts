// A development server whose jobs send through the real adapters to the parent's stubs, which outlive this process.
import { Pool } from 'undici';
import { startDevServer } from '../../dev/start-dev-server';
import { createExpoPushSender } from '../../src/adapters/expo-push-sender';
import { createSmtpEmailSender } from '../../src/adapters/smtp-email-sender';
import { jobRegistry } from '../../src/job-registry';
import { startWorker } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';

process.once('disconnect', () => process.exit());

const { port, databaseUrl, smtpUrl, pushUrl } = JSON.parse(process.argv[2]);
const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
const { context } = await startDevServer({ databaseUrl, host: 'localhost', port, logger });
const emailSender = createSmtpEmailSender({ smtpUrl, senderAddress: 'noreply@example.com' });
// A pool sends every request to its own origin, whatever the URL says.
const pushSender = createExpoPushSender({ logger, httpAgent: new Pool(pushUrl) });
startWorker({ ...context, emailSender, pushSender }, jobRegistry);

process.send('ready');
