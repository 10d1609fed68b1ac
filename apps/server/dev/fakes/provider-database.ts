import { readFile } from 'node:fs/promises';
import type { RefundStatus } from '@salon/domain/payment-summary';
import type { SubscriptionStatus } from '@salon/domain/plans';
import { type } from 'arktype';
import { CamelCasePlugin, Kysely, PostgresDialect, type Generated } from 'kysely';
import type { Pool } from 'pg';
import type { CheckoutState, PayoutAccountStatus } from '../../src/providers/payment-provider';

/** How the fake providers treat one business. */
export const providerBehaviorSchema = type({
  /** A `hanging` call waits until this changes, or until it times out. */
  availability: "'available' | 'failing' | 'hanging'",
  isWithholdingEvents: 'boolean',
  refundOutcome: "'succeeded' | 'pending' | 'failed' | 'rejected'",
});

export type ProviderBehavior = typeof providerBehaviorSchema.infer;

export interface ProviderTables {
  behaviors: ProviderBehavior & { businessId: string };
  events: { id: Generated<number>; businessId: string; path: string; body: string; isDelivered: Generated<boolean> };
  accounts: { id: string; businessId: string; status: Generated<PayoutAccountStatus>; returnUrl: string | null };
  checkouts: {
    id: string;
    sequenceNumber: Generated<number>;
    accountId: string;
    amountCents: number;
    description: string;
    returnUrl: string;
    status: Generated<CheckoutState['status']>;
  };
  refunds: {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    checkoutId: string;
    refundId: string | null;
    amountCents: number;
    status: RefundStatus;
  };
  customers: {
    id: string;
    businessId: string;
    returnUrl: string | null;
    status: SubscriptionStatus | null;
    periodEnd: Date | null;
    endsAtPeriodEnd: Generated<boolean>;
  };
}

export type ProviderDatabase = Kysely<ProviderTables>;

/** The fakes keep their state in their own schema, so it survives a restart and all server processes share it. */
export async function openProviderDatabase(pool: Pool): Promise<ProviderDatabase> {
  await pool.query(await readFile(new URL('provider-tables.sql', import.meta.url), 'utf8'));

  const dialect = new PostgresDialect({ pool });
  return new Kysely<ProviderTables>({ dialect, plugins: [new CamelCasePlugin()] }).withSchema('fake_providers');
}
