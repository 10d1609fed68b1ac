import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import type { Database } from './database/connection';
import { lockBusiness, type BusinessRow } from './database/locks';
import { executeInTransaction, type Transaction } from './database/transaction';
import type { BillingProvider } from './providers/billing-provider';
import type { Clock } from './providers/clock';
import type { EmailSender } from './providers/email-sender';
import type { PageRenderer } from './providers/page-renderer';
import type { PaymentProvider } from './providers/payment-provider';
import type { PushSender } from './providers/push-sender';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: ServerConfig;
  pool: Pool;
  logger: Logger;
  clock: Clock;
  emailSender: EmailSender;
  pushSender: PushSender;
  paymentProvider: PaymentProvider;
  billingProvider: BillingProvider;
  pageRenderer: PageRenderer;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
}

/** The context inside a transaction. It has no providers, because provider calls happen outside transactions. */
export interface WriteContext {
  transaction: Transaction;
  now: Date;
  config: ServerConfig;
}

/** The context inside a transaction that holds the lock on `business`. */
export interface BusinessWriteContext extends WriteContext {
  business: BusinessRow;
}

export function runTransaction<Result>(
  { pool, clock, config }: ServerContext,
  operation: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return executeInTransaction(pool, (transaction) => operation({ transaction, now: clock.getCurrentTime(), config }));
}

export function runBusinessTransaction<Result>(
  serverContext: ServerContext,
  businessId: string,
  operation: (context: BusinessWriteContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(serverContext, async (context) => {
    const business = await lockBusiness(context.transaction, businessId);
    return operation({ ...context, business });
  });
}
