import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getAvailability } from './get-availability';

export function registerAvailabilityRoutes(router: Router, serverContext: ServerContext): void {
  router.addRoute('GET /api/public/businesses/:slug/availability', ({ params, query }) =>
    getAvailability(serverContext, params.slug, query),
  );
}
