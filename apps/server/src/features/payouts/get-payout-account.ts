import { createNotFoundError } from '@salon/api/errors';
import type { PayoutAccount } from '@salon/api/routes/payouts';
import type { ServerContext } from '../../context';
import type { BusinessRow } from '../../database/locks';

export async function getPayoutAccount(
  { database, paymentProvider }: ServerContext,
  businessId: string,
): Promise<PayoutAccount> {
  const business = await database
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Business', businessId));

  return {
    status: getPayoutStatus(business),
    dashboardUrl: business.payoutAccountId && paymentProvider.getDashboardUrl(business.payoutAccountId),
  };
}

function getPayoutStatus(business: BusinessRow): PayoutAccount['status'] {
  if (!business.payoutAccountId) return 'not_connected';
  if (business.payoutReady) return 'ready';
  return business.payoutInReview ? 'in_review' : 'incomplete';
}
