import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { createClient } from './create-client';
import { getClient, getClientPage } from './read-clients';
import { updateClient } from './update-client';

export function registerClientRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/clients', ({ caller, query }) => getClientPage(database, caller.businessId, query));

  router.addRoute('GET /api/clients/:id', ({ caller, params }) => getClient(database, caller.businessId, params.id));

  router.addWriteRoute('POST /api/clients', {
    execute: (context, { body }) => createClient(context, body),
    respond: ({ caller }, clientId) => getClient(database, caller.businessId, clientId),
  });

  router.addWriteRoute('PATCH /api/clients/:id', {
    execute: (context, { params, body }) => updateClient(context, params.id, body),
    respond: ({ caller, params }) => getClient(database, caller.businessId, params.id),
  });
}
