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
import { exitWithError } from './startup-error';

async function startProductionServer(): Promise<void> {
  const settings = parseEnvironment(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const stripe = createStripeClient(settings.STRIPE_SECRET_KEY);
  const isLiveMode = settings.STRIPE_SECRET_KEY.includes('_live_');

  const { app, context } = await createServer({
    config: {
      publicUrl: settings.PUBLIC_URL,
      secretKey: settings.SECRET_KEY,
      maxDailyBookingsPerIp: settings.MAX_DAILY_BOOKINGS_PER_IP,
      applicationId: settings.APPLICATION_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidCertificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    pool: await connectPool(settings.DATABASE_URL, logger),
    logger,
    clock: systemClock,
    emailSender: createSmtpEmailSender({ smtpUrl: settings.SMTP_URL, senderAddress: settings.EMAIL_SENDER_ADDRESS }),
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

  await startWorker(context, jobRegistry);
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

await startProductionServer().catch(exitWithError);
