import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getCalendar } from './get-calendar';

export function registerCalendarRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/calendar', ({ caller, query }) => getCalendar(database, caller.businessId, query));
}
