import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getInsights } from './get-insights';
import { listOverdueClients } from './list-overdue-clients';

export function registerInsightsRoutes(router: Router, context: ServerContext): void {
  router.addRoute('GET /api/insights', ({ caller, query }) => getInsights(context, caller.businessId, query));

  router.addRoute('GET /api/insights/overdue-clients', async ({ caller }) => ({
    items: await listOverdueClients(context, caller.businessId),
  }));
}
