import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { archiveStaffMember } from './archive-staff-member';
import { createStaffMember } from './create-staff-member';
import { getStaffMember, listStaffMembers } from './read-staff-members';
import { updateStaffMember } from './update-staff-member';

export function registerStaffRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/staff', async ({ caller }) => ({
    items: await listStaffMembers(database, caller.businessId),
  }));

  router.addWriteRoute('POST /api/staff', {
    execute: (context, { body }) => createStaffMember(context, body),
    respond: ({ caller }, staffId) => getStaffMember(database, caller.businessId, staffId),
  });

  router.addWriteRoute('PATCH /api/staff/:id', {
    execute: (context, { params, body }) => updateStaffMember(context, params.id, body),
    respond: ({ caller, params }) => getStaffMember(database, caller.businessId, params.id),
  });

  router.addWriteRoute('DELETE /api/staff/:id', {
    execute: (context, { params }) => archiveStaffMember(context, params.id),
  });
}
