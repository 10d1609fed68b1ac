import type { NotNull } from 'kysely';
import { publishChange } from '../../change-events/publish-change';
import { runTransaction, type ServerContext } from '../../context';
import { createProviderReadNumber } from '../../database/provider-read-number';
import type { ScheduledJob } from '../../jobs/job';
import { processEach } from '../../jobs/process-each';
import type { PayoutAccountStatus } from '../../providers/payment-provider';
import { getPayoutStatus } from './get-payout-account';

interface AccountRead {
  payoutAccountId: string;
  status: PayoutAccountStatus;
  readNumber: number;
}

/** Covers for lost webhooks. */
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
    await processEach(context, accounts, ({ id }) => syncPayoutAccount(context, { payoutAccountId: id }));
  },
};

/** Reads the status of a business's payout account from the provider and stores it. */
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

/** The provider no longer answers for a disconnected account, so its event is the only source of that status. */
export async function disconnectPayoutAccount(context: ServerContext, payoutAccountId: string): Promise<void> {
  const readNumber = await createProviderReadNumber(context.database);
  await storeAccountStatus(context, { payoutAccountId, status: 'disconnected', readNumber });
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
      .forUpdate()
      .executeTakeFirst();
    if (!business || business.payoutReadNumber > readNumber) return;

    await context.transaction
      .updateTable('businesses')
      .set({
        payoutAccountId: status === 'disconnected' ? null : payoutAccountId,
        payoutReady: status === 'ready',
        payoutInReview: status === 'in_review',
        payoutReadNumber: readNumber,
      })
      .where('id', '=', business.id)
      .execute();

    if (status === getPayoutStatus(business)) return;
    await publishChange(
      { ...context, business },
      { resource: 'payments' },
      { resource: 'business' },
      { resource: 'services' },
    );
  });
}
