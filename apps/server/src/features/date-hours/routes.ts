import { toLocalDate } from '@salon/domain/amsterdam-time';
import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getBusiness } from '../business/get-business';
import { getUser } from '../users/get-user';
import { deleteDateHours } from './delete-date-hours';
import { listUpcomingHolidays } from './list-upcoming-holidays';
import { setDateHours } from './set-date-hours';

export function registerDateHoursRoutes(router: Router, serverContext: ServerContext): void {
  const { database, clock } = serverContext;

  router.addWriteRoute('POST /api/date-hours', {
    execute: (context, { body }) => setDateHours(context, body),
    respond: ({ caller }) => getBusiness(serverContext, caller.businessId),
  });

  router.addWriteRoute('DELETE /api/date-hours/:date', {
    execute: (context, { params }) => deleteDateHours(context, params.date),
  });

  router.addRoute('GET /api/holidays', async ({ caller }) => {
    const { locale } = await getUser(database, caller.userId);
    return { items: await listUpcomingHolidays(toLocalDate(clock.getCurrentTime()), locale) };
  });
}
