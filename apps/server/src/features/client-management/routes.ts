import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getAppointment } from '../appointments/read-appointments';
import { getClient } from '../clients/read-clients';
import { deleteClient } from './delete-client';
import { copyContactDetails, resolveEmailConflict } from './entered-contact-details';
import { getClientHistory } from './get-client-history';
import { mergeClients } from './merge-clients';

/** Registers the operations that involve both a client and its appointments. */
export function registerClientManagementRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/clients/:id/history', ({ caller, params }) =>
    getClientHistory(database, caller.businessId, params.id),
  );

  router.addWriteRoute('POST /api/clients/:id/merge', {
    execute: (context, { params, body }) => mergeClients(context, params.id, body.duplicateId),
    respond: ({ caller, params }) => getClient(database, caller.businessId, params.id),
  });

  router.addWriteRoute('DELETE /api/clients/:id', {
    execute: (context, { params, body }) => deleteClient(context, params.id, body),
  });

  router.addWriteRoute('POST /api/appointments/:id/copy-contact-details', {
    execute: (context, { params }) => copyContactDetails(context, params.id),
    respond: ({ caller, params }) => getAppointment(database, caller.businessId, params.id),
  });

  router.addWriteRoute('POST /api/appointments/:id/resolve-email-conflict', {
    execute: (context, { params, body }) => resolveEmailConflict(context, params.id, body.emailSource),
    respond: ({ caller, params }) => getAppointment(database, caller.businessId, params.id),
  });
}
