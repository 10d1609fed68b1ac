import type { NotNull } from 'kysely';
import { publishChange } from '../../change-events/publish-change';
import { runTransaction, type BusinessWriteContext, type ServerContext } from '../../context';
import { createProviderReadNumber } from '../../database/provider-read-number';
import { enqueueBatches, type BatchJob } from '../../jobs/enqueue-batches';
import type { ScheduledJob } from '../../jobs/job';
import { processEach } from '../../jobs/process-each';
import type { PayoutAccountStatus } from '../../providers/payment-provider';

interface AccountRead {
  payoutAccountId: string;
  status: PayoutAccountStatus;
  readNumber: number;
}

/** Polls the provider, so a lost webhook only delays a change. */
export const reconcilePayoutAccountsJob: ScheduledJob = {
  name: 'reconcile-payout-accounts',
  cronPattern: '10 * * * *',
  async run(context) {
    const accounts = await context.database
      .selectFrom('businesses')
      .select('payoutAccountId as id')
      .where('payoutAccountId', 'is not', null)
      .$narrowType<{ id: NotNull }>()
      .execute();
    await enqueueBatches(context, syncPayoutAccountsJob, accounts);
  },
};

export const syncPayoutAccountsJob: BatchJob = {
  name: 'sync-payout-accounts',
  maxAttempts: 1,
  run: (context, { rows }) =>
    processEach(context, rows, ({ id }) => syncPayoutAccount(context, { payoutAccountId: id })),
};

/**
 * Reads the status of a business's payout account from the provider and stores it. A `disconnected` status stops online
 * payments but keeps the account, because a wrong API key gives that status for every business.
 */
export async function syncPayoutAccount(
  context: ServerContext,
  businessKey: { id: string } | { payoutAccountId: string },
): Promise<void> {
  const business = await context.database
    .selectFrom('businesses')
    .select('payoutAccountId')
    .where((expression) => expression.and(businessKey))
    .executeTakeFirst();
  const payoutAccountId = business?.payoutAccountId;
  if (!payoutAccountId) return;

  const readNumber = await createProviderReadNumber(context.database);
  const status = await context.paymentProvider.getPayoutAccountStatus(payoutAccountId);
  await storeAccountStatus(context, { payoutAccountId, status, readNumber });
}

/** Removes a disconnected account from its business, which can then connect a new one. */
export function unlinkPayoutAccount(serverContext: ServerContext, payoutAccountId: string): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const business = await context.transaction
      .updateTable('businesses')
      .set({ payoutAccountId: null, payoutReady: false, payoutInReview: false })
      .where('payoutAccountId', '=', payoutAccountId)
      .returningAll()
      .executeTakeFirst();
    if (business) await publishPayoutChange({ ...context, business });
  });
}

function storeAccountStatus(
  serverContext: ServerContext,
  { payoutAccountId, status, readNumber }: AccountRead,
): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const business = await context.transaction
      .selectFrom('businesses')
      .selectAll()
      .where('payoutAccountId', '=', payoutAccountId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!business || business.payoutReadNumber > readNumber) return;

    const payoutReady = status === 'ready';
    const payoutInReview = status === 'in_review';
    await context.transaction
      .updateTable('businesses')
      .set({ payoutReady, payoutInReview, payoutReadNumber: readNumber })
      .where('id', '=', business.id)
      .execute();

    const hasChanged = payoutReady !== business.payoutReady || payoutInReview !== business.payoutInReview;
    if (hasChanged) await publishPayoutChange({ ...context, business });
  });
}

/** The payout status decides which services can be booked online. */
function publishPayoutChange(context: BusinessWriteContext): Promise<void> {
  return publishChange(context, { resource: 'payments' }, { resource: 'business' }, { resource: 'services' });
}
