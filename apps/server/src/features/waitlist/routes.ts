import type { ServerContext } from '../../context';
import { getCallerIp } from '../../http/caller-ip';
import type { Router } from '../../http/router';
import { leaveWaitlist, removeWaitlistEntry } from './end-waitlist-entries';
import { joinWaitlist } from './join-waitlist';
import { getWaitlistEntry, listWaitlistEntries } from './read-waitlist-entries';

export function registerWaitlistRoutes(router: Router, serverContext: ServerContext): void {
  router.addWriteRoute('POST /api/public/businesses/:slug/waitlist', {
    execute: (context, { params, body, request }) =>
      joinWaitlist(context, { ...body, slug: params.slug, ipAddress: getCallerIp(request) }),
    respond: (_input, id) => getWaitlistEntry(serverContext, { id }),
  });

  router.addRoute('GET /api/public/waitlist/:token', ({ params }) => getWaitlistEntry(serverContext, params));

  router.addWriteRoute('DELETE /api/public/waitlist/:token', {
    execute: (context, { params }) => leaveWaitlist(context, params.token),
  });

  router.addRoute('GET /api/waitlist', async ({ caller, query }) => ({
    items: await listWaitlistEntries(serverContext, (expression) =>
      expression.between('date', query.from, query.to).and('businessId', '=', caller.businessId),
    ),
  }));

  router.addWriteRoute('DELETE /api/waitlist/:id', {
    execute: (context, { params }) => removeWaitlistEntry(context, params.id),
  });
}
