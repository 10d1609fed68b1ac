import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getBookingPageUrl } from '../../public-urls';
import { createBusiness } from './create-business';
import { getBusiness } from './get-business';
import { isSlugAvailable } from './slugs';
import { updateBusiness } from './update-business';

export function registerBusinessRoutes(router: Router, serverContext: ServerContext): void {
  router.addRoute('GET /api/business', ({ caller }) => getBusiness(serverContext, caller.businessId));

  router.addWriteRoute('POST /api/business', {
    execute: (context, { caller, body }) => createBusiness(context, caller.userId, body),
    respond: (_input, businessId) => getBusiness(serverContext, businessId),
  });

  router.addWriteRoute('PATCH /api/business', {
    execute: (context, { body }) => updateBusiness(context, body),
    respond: ({ caller }) => getBusiness(serverContext, caller.businessId),
  });

  router.addRoute('GET /api/slugs/:slug', async ({ caller, params }) => ({
    available: await isSlugAvailable(serverContext.database, params.slug, caller.userId),
    bookingPageUrl: getBookingPageUrl(serverContext.config, params.slug),
  }));
}
