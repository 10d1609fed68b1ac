import type { ServerContext } from '../../context';
import { createProviderIdempotencyKey } from '../../http/idempotency';
import type { Router } from '../../http/router';
import { connectPayoutAccount } from './connect-payout-account';
import { getPayoutAccount } from './get-payout-account';
import { syncPayoutAccount } from './sync-payout-account';

export function registerPayoutRoutes(router: Router, context: ServerContext): void {
  router.addRoute('GET /api/payout-account', ({ caller }) => getPayoutAccount(context, caller.businessId));

  router.addRoute('POST /api/payout-account/connect', ({ caller: { businessId, userId }, request }) =>
    connectPayoutAccount(context, businessId, createProviderIdempotencyKey(context.config, { request, userId })),
  );

  router.addRoute('POST /api/payout-account/refresh', async ({ caller }) => {
    await syncPayoutAccount(context, { id: caller.businessId });
    return getPayoutAccount(context, caller.businessId);
  });
}
