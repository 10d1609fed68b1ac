import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getPublicBusiness } from './get-public-business';

export function registerPublicBusinessRoutes(router: Router, serverContext: ServerContext): void {
  router.addRoute('GET /api/public/businesses/:slug', ({ params }) => getPublicBusiness(serverContext, params.slug));
}
