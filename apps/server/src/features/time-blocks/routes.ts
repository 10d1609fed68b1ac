import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getStaffMember } from '../staff/read-staff-members';
import { createTimeBlock } from './create-time-block';
import { deleteTimeBlock } from './delete-time-block';
import { getTimeBlock, listUpcomingTimeBlocks } from './read-time-blocks';
import { updateTimeBlock } from './update-time-block';

export function registerTimeBlockRoutes(router: Router, { database, clock }: ServerContext): void {
  router.addRoute('GET /api/time-blocks/:id', ({ caller, params }) =>
    getTimeBlock(database, caller.businessId, params.id),
  );

  router.addRoute('GET /api/staff/:id/upcoming-time-blocks', async ({ caller, params }) => {
    const staffMember = await getStaffMember(database, caller.businessId, params.id);
    const query = { staffId: staffMember.id, after: clock.getCurrentTime() };
    return { items: await listUpcomingTimeBlocks(database, caller.businessId, query) };
  });

  router.addWriteRoute('POST /api/time-blocks', {
    execute: (context, { body }) => createTimeBlock(context, body),
    respond: ({ caller }, timeBlockId) => getTimeBlock(database, caller.businessId, timeBlockId),
  });

  router.addWriteRoute('PATCH /api/time-blocks/:id', {
    execute: (context, { params, body }) => updateTimeBlock(context, params.id, body),
    respond: ({ caller, params }) => getTimeBlock(database, caller.businessId, params.id),
  });

  router.addWriteRoute('DELETE /api/time-blocks/:id', {
    execute: (context, { params }) => deleteTimeBlock(context, params.id),
  });
}
