import fastifyCors from '@fastify/cors';
import { DEFAULT_APPLICATION_ID } from '@salon/domain/product';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { BUILD_DIRECTORY } from '../src/adapters/expo-page-renderer';
import { createSmtpEmailSender } from '../src/adapters/smtp-email-sender';
import type { ServerConfig } from '../src/config';
import { createServer } from '../src/create-server';
import { connectPool } from '../src/database/connection';
import { registerDevConsole } from './console/register-dev-console';
import type { DevContext } from './dev-context';
import { AdjustableClock } from './fakes/adjustable-clock';
import { FakeBillingProvider } from './fakes/fake-billing-provider';
import { FakePaymentProvider } from './fakes/fake-payment-provider';
import { FakePushSender } from './fakes/fake-push-sender';
import { registerHostedPages } from './fakes/hosted-pages/register-hosted-pages';
import { openProviderDatabase } from './fakes/provider-database';
import { ProviderNetwork } from './fakes/provider-network';
import { SmtpInbox } from './fakes/smtp-inbox';
import { createReloadingPageRenderer } from './reloading-page-renderer';
import { rewriteLanUrls } from './rewrite-lan-urls';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
/** Development, tests and benchmarks send every request from one IP address. */
const UNREACHABLE_LIMIT = 1_000_000_000;

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  logger: Logger;
  configOverrides?: Partial<ServerConfig>;
  /** Runs after the migrations and before the server accepts requests. */
  seedDatabase?: (context: DevContext) => Promise<void>;
}

export interface DevServer {
  url: string;
  app: FastifyInstance;
  context: DevContext;
  close: () => Promise<void>;
}

/** Starts the real server with stand-ins for its providers. Development, tests and benchmarks share this. */
export async function startDevServer({
  databaseUrl,
  host,
  port,
  logger,
  configOverrides,
  seedDatabase,
}: DevServerOptions): Promise<DevServer> {
  const url = `http://localhost:${port}`;
  const config: ServerConfig = {
    publicUrl: url,
    secretKey: 'development-key-that-protects-no-real-data',
    maxRequestsPerMinutePerIp: UNREACHABLE_LIMIT,
    maxHourlyEmailsPerIp: UNREACHABLE_LIMIT,
    maxDailyEmailsPerIpAndRecipient: UNREACHABLE_LIMIT,
    maxDailyBookingsPerIp: UNREACHABLE_LIMIT,
    // The stand-ins have no rate limit.
    maxProviderPollsPerSecond: Infinity,
    applicationId: DEFAULT_APPLICATION_ID,
    ...configOverrides,
  };
  const pool = await connectPool(databaseUrl, logger);
  const clock = new AdjustableClock();
  const inbox = new SmtpInbox();
  const emailSender = createSmtpEmailSender({ smtpUrl: await inbox.listen(), senderAddress: 'noreply@example.com' });
  const providerDatabase = await openProviderDatabase(pool);
  const providerNetwork = new ProviderNetwork(providerDatabase, url);
  const fakes = {
    clock,
    pushSender: new FakePushSender(),
    paymentProvider: new FakePaymentProvider(providerDatabase, providerNetwork),
    billingProvider: new FakeBillingProvider(providerDatabase, providerNetwork, clock),
  };

  const pageRenderer = createReloadingPageRenderer(BUILD_DIRECTORY);
  const { app, context: serverContext } = await createServer({
    config,
    pool,
    logger,
    emailSender,
    pageRenderer,
    ...fakes,
  });
  const context: DevContext = { ...serverContext, ...fakes, inbox, providerNetwork };

  // The browser preview of the phone app has its own port. Production serves no other origin.
  await app.register(fastifyCors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  rewriteLanUrls(app, url);
  await registerDevConsole(app, context);
  await registerHostedPages(app, context);
  await seedDatabase?.(context);
  await app.listen({ host, port });

  async function close(): Promise<void> {
    await app.close();
    emailSender.close();
    await Promise.all([inbox.close(), pool.end()]);
  }
  return { url, app, context, close };
}
