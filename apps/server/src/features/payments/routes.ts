import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { listPayments } from './list-payments';

export function registerPaymentRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/payments', ({ caller, query }) => listPayments(database, caller.businessId, query.cursor));
}
