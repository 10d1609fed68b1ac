import type { ServerContext } from '../../context';
import { createProviderIdempotencyKey } from '../../http/idempotency';
import type { Router } from '../../http/router';
import { getSubscription } from './get-subscription';
import { openPlanManagement } from './open-plan-management';
import { startUpgrade } from './start-upgrade';
import { syncSubscription } from './sync-subscription';

export function registerBillingRoutes(router: Router, context: ServerContext): void {
  router.addRoute('GET /api/subscription', ({ caller }) => getSubscription(context, caller.businessId));

  router.addRoute('POST /api/subscription/upgrade', ({ caller: { businessId, userId }, request }) =>
    startUpgrade(context, businessId, createProviderIdempotencyKey(context.config, { request, userId })),
  );

  router.addRoute('POST /api/subscription/manage', ({ caller }) => openPlanManagement(context, caller.businessId));

  router.addRoute('POST /api/subscription/refresh', async ({ caller }) => {
    await syncSubscription(context, { id: caller.businessId });
    return getSubscription(context, caller.businessId);
  });
}
