import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { createTimeBlock } from './create-time-block';
import { deleteTimeBlock } from './delete-time-block';
import { getTimeBlock } from './read-time-blocks';
import { updateTimeBlock } from './update-time-block';

export function registerTimeBlockRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/time-blocks/:id', ({ caller, params }) =>
    getTimeBlock(database, caller.businessId, params.id),
  );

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
