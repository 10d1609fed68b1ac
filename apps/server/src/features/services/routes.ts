import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { archiveService } from './archive-service';
import { createService } from './create-service';
import { getService, listServices } from './list-services';
import { reorderServices } from './reorder-services';
import { updateService } from './update-service';

export function registerServiceRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/services', async ({ caller }) => ({
    items: await listServices(database, caller.businessId),
  }));

  router.addWriteRoute('POST /api/services', {
    execute: (context, { body }) => createService(context, body),
    respond: ({ caller }, serviceId) => getService(database, caller.businessId, serviceId),
  });

  router.addWriteRoute('PATCH /api/services/:id', {
    execute: (context, { params, body }) => updateService(context, params.id, body),
    respond: ({ caller, params }) => getService(database, caller.businessId, params.id),
  });

  router.addWriteRoute('DELETE /api/services/:id', {
    execute: (context, { params }) => archiveService(context, params.id),
  });

  router.addWriteRoute('PUT /api/services/order', {
    execute: (context, { body }) => reorderServices(context, body.serviceIds),
    respond: async ({ caller }) => ({ items: await listServices(database, caller.businessId) }),
  });
}
