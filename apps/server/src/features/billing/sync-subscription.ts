import { publishChange } from '../../change-events/publish-change';
import { runBusinessTransaction, type BusinessWriteContext, type ServerContext } from '../../context';
import { createProviderReadNumber } from '../../database/provider-read-number';
import { enqueueBatches, type BatchJob } from '../../jobs/enqueue-batches';
import type { ScheduledJob } from '../../jobs/job';
import { processEach } from '../../jobs/process-each';
import type { SubscriptionState } from '../../providers/billing-provider';

/** Polls the provider, so a lost webhook only delays a change. */
export const reconcileSubscriptionsJob: ScheduledJob = {
  name: 'reconcile-subscriptions',
  cronPattern: '40 * * * *',
  async run(context) {
    const businesses = await context.database
      .selectFrom('businesses')
      .select('id')
      .where('billingCustomerId', 'is not', null)
      .execute();
    await enqueueBatches(context, syncSubscriptionsJob, businesses);
  },
};

export const syncSubscriptionsJob: BatchJob = {
  name: 'sync-subscriptions',
  maxAttempts: 1,
  run: (context, { rows }) => processEach(context, rows, ({ id }) => syncSubscription(context, { id })),
};

/** Reads the subscription of a business from the provider and stores it. */
export async function syncSubscription(
  serverContext: ServerContext,
  businessKey: { id: string } | { billingCustomerId: string },
): Promise<void> {
  const { database, billingProvider } = serverContext;
  const business = await database
    .selectFrom('businesses')
    .select(['id', 'billingCustomerId'])
    .where((expression) => expression.and(businessKey))
    .executeTakeFirst();
  if (!business?.billingCustomerId) return;

  const readNumber = await createProviderReadNumber(database);
  const state = await billingProvider.getSubscriptionState(business.billingCustomerId);
  if (!state) return;

  await runBusinessTransaction(serverContext, business.id, (context) => storeSubscription(context, state, readNumber));
}

async function storeSubscription(
  context: BusinessWriteContext,
  { status, periodEnd, endsAtPeriodEnd }: SubscriptionState,
  readNumber: number,
): Promise<void> {
  const { transaction, business } = context;
  if (business.subscriptionReadNumber > readNumber) return;

  const plan = status === 'cancelled' ? 'free' : 'pro';
  await transaction
    .updateTable('businesses')
    .set({
      plan,
      subscriptionStatus: status,
      subscriptionPeriodEnd: periodEnd,
      subscriptionEndsAtPeriodEnd: endsAtPeriodEnd,
      subscriptionReadNumber: readNumber,
    })
    .where('id', '=', business.id)
    .execute();

  const hasChanged =
    status !== business.subscriptionStatus ||
    periodEnd?.getTime() !== business.subscriptionPeriodEnd?.getTime() ||
    endsAtPeriodEnd !== business.subscriptionEndsAtPeriodEnd ||
    plan !== business.plan;
  // The plan decides which services can be booked online.
  if (hasChanged) await publishChange(context, { resource: 'subscription' }, { resource: 'services' });
}
