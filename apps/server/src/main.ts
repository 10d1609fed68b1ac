import { createSmtpEmailSender } from './adapters/smtp-email-sender';
import { systemClock } from './adapters/system-clock';
import { parseEnvironment } from './config';
import { createServer } from './create-server';
import { connectPool } from './database/connection';
import { jobRegistry } from './job-registry';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { exitWithError } from './startup-error';

async function startProductionServer(): Promise<void> {
  const settings = parseEnvironment(process.env);
  const logger = createLogger(settings.LOG_LEVEL);

  const { app, context } = await createServer({
    config: {
      publicUrl: settings.PUBLIC_URL,
      secretKey: settings.SECRET_KEY,
      maxDailyBookingsPerIp: settings.MAX_DAILY_BOOKINGS_PER_IP,
    },
    pool: await connectPool(settings.DATABASE_URL, logger),
    logger,
    clock: systemClock,
    emailSender: createSmtpEmailSender({ smtpUrl: settings.SMTP_URL, senderAddress: settings.EMAIL_SENDER_ADDRESS }),
  });

  await startWorker(context, jobRegistry);
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

await startProductionServer().catch(exitWithError);
