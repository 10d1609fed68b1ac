import type { ServerContext } from './context';
import { registerAppointmentSeriesRoutes } from './features/appointment-series/routes';
import { registerAppointmentRoutes } from './features/appointments/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerAvailabilityRoutes } from './features/availability/routes';
import { registerBookingRoutes } from './features/bookings/routes';
import { registerBusinessRoutes } from './features/business/routes';
import { registerCalendarRoutes } from './features/calendar/routes';
import { registerClientManagementRoutes } from './features/client-management/routes';
import { registerClientRoutes } from './features/clients/routes';
import { registerDateHoursRoutes } from './features/date-hours/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerLoyaltyRoutes } from './features/loyalty/routes';
import { registerPublicBusinessRoutes } from './features/public-business/routes';
import { registerServiceRoutes } from './features/services/routes';
import { registerStaffRoutes } from './features/staff/routes';
import { registerTimeBlockRoutes } from './features/time-blocks/routes';
import { registerUserRoutes } from './features/users/routes';
import type { Router } from './http/router';

export function registerRoutes(router: Router, context: ServerContext): void {
  registerAppointmentRoutes(router, context);
  registerAppointmentSeriesRoutes(router, context);
  registerAuthRoutes(router, context);
  registerAvailabilityRoutes(router, context);
  registerBookingRoutes(router, context);
  registerBusinessRoutes(router, context);
  registerCalendarRoutes(router, context);
  registerClientManagementRoutes(router, context);
  registerClientRoutes(router, context);
  registerDateHoursRoutes(router, context);
  registerHealthRoutes(router, context);
  registerLoyaltyRoutes(router, context);
  registerPublicBusinessRoutes(router, context);
  registerServiceRoutes(router, context);
  registerStaffRoutes(router, context);
  registerTimeBlockRoutes(router, context);
  registerUserRoutes(router, context);
}
