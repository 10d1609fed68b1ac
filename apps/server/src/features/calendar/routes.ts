import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { listUpcomingAppointments } from '../appointments/list-upcoming-appointments';
import { getStaffMember } from '../staff/read-staff-members';
import { getCalendar } from './get-calendar';

export function registerCalendarRoutes(router: Router, { database, clock }: ServerContext): void {
  router.addRoute('GET /api/calendar', ({ caller, query }) => getCalendar(database, caller.businessId, query));

  router.addRoute('GET /api/staff/:id/upcoming-appointments', async ({ caller, params }) => {
    const staffMember = await getStaffMember(database, caller.businessId, params.id);
    const query = { staffId: staffMember.id, after: clock.getCurrentTime() };
    return { items: await listUpcomingAppointments(database, caller.businessId, query) };
  });
}
