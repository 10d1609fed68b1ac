import { existsSync } from 'node:fs';
import { BUILD_DIRECTORY, createExpoPageRenderer } from './adapters/expo-page-renderer';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createSmtpEmailSender } from './adapters/smtp-email-sender';
import { createStripeBillingProvider } from './adapters/stripe-billing-provider';
import { createStripeClient } from './adapters/stripe-client';
import { createStripePaymentProvider } from './adapters/stripe-payment-provider';
import { systemClock } from './adapters/system-clock';
import { parseEnvironment } from './config';
import { createServer } from './create-server';
import { connectPool } from './database/connection';
import { jobRegistry } from './job-registry';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { shutDownServer, waitForShutdownSignal } from './shutdown';
import { exitWithError, StartupError } from './startup-error';

async function runProductionServer(): Promise<void> {
  const settings = parseEnvironment(process.env);
  if (!existsSync(BUILD_DIRECTORY)) throw new StartupError(`${BUILD_DIRECTORY} is missing. Run "npm run build" first.`);

  const logger = createLogger(settings.LOG_LEVEL);
  const stripe = createStripeClient(settings.STRIPE_SECRET_KEY);
  const isLiveMode = settings.STRIPE_SECRET_KEY.includes('_live_');

  const { app, context } = await createServer({
    config: {
      publicUrl: settings.PUBLIC_URL,
      secretKey: settings.SECRET_KEY,
      trustedProxies: settings.TRUSTED_PROXIES,
      maxRequestsPerMinutePerIp: settings.MAX_REQUESTS_PER_MINUTE_PER_IP,
      maxHourlyEmailsPerIp: settings.MAX_HOURLY_EMAILS_PER_IP,
      maxDailyEmailsPerIpAndRecipient: settings.MAX_DAILY_EMAILS_PER_IP_AND_RECIPIENT,
      maxDailyBookingsPerIp: settings.MAX_DAILY_BOOKINGS_PER_IP,
      maxProviderPollsPerSecond: settings.MAX_PROVIDER_POLLS_PER_SECOND,
      applicationId: settings.APPLICATION_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidCertificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    pool: await connectPool(settings.DATABASE_URL, logger),
    logger,
    clock: systemClock,
    pageRenderer: createExpoPageRenderer(BUILD_DIRECTORY),
    emailSender: createSmtpEmailSender({ smtpUrl: settings.SMTP_URL, senderAddress: settings.EMAIL_SENDER_ADDRESS }),
    pushSender: createExpoPushSender({ logger, accessToken: settings.EXPO_ACCESS_TOKEN }),
    paymentProvider: createStripePaymentProvider({
      stripe,
      isLiveMode,
      webhookSecret: settings.STRIPE_CONNECT_WEBHOOK_SECRET,
    }),
    billingProvider: createStripeBillingProvider({
      stripe,
      isLiveMode,
      webhookSecret: settings.STRIPE_BILLING_WEBHOOK_SECRET,
      proPriceId: settings.STRIPE_PRO_PRICE_ID,
    }),
  });

  if (!settings.TRUSTED_PROXIES) {
    logger.warn('TRUSTED_PROXIES is not set: behind a proxy, all callers share the limits of one IP address');
  }
  const shutdownSignal = waitForShutdownSignal();
  await app.listen({ host: settings.HOST, port: settings.PORT });
  const worker = startWorker(context, jobRegistry);

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await shutDownServer({ app, context }, worker);
}

await runProductionServer().catch(exitWithError);
