import { createNotFoundError } from '@salon/api/errors';
import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { findCurrentSlug } from './find-current-slug';
import { getPublicBusiness } from './get-public-business';

export function registerPublicBusinessRoutes(router: Router, serverContext: ServerContext): void {
  router.addRoute('GET /api/public/businesses/:slug', ({ params }) => getPublicBusiness(serverContext, params.slug));

  router.addRoute('GET /api/public/slug-redirects/:slug', async ({ params }) => {
    const slug = await findCurrentSlug(serverContext.database, params.slug);
    if (!slug) throw createNotFoundError('Redirect from slug', params.slug);
    return { slug };
  });
}
