import type { ServerContext } from './context';
import { registerAppointmentRoutes } from './features/appointments/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerAvailabilityRoutes } from './features/availability/routes';
import { registerBookingRoutes } from './features/bookings/routes';
import { registerBusinessRoutes } from './features/business/routes';
import { registerCalendarRoutes } from './features/calendar/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerPublicBusinessRoutes } from './features/public-business/routes';
import { registerServiceRoutes } from './features/services/routes';
import { registerUserRoutes } from './features/users/routes';
import type { Router } from './http/router';

export function registerRoutes(router: Router, context: ServerContext): void {
  registerAppointmentRoutes(router, context);
  registerAuthRoutes(router, context);
  registerAvailabilityRoutes(router, context);
  registerBookingRoutes(router, context);
  registerBusinessRoutes(router, context);
  registerCalendarRoutes(router, context);
  registerHealthRoutes(router, context);
  registerPublicBusinessRoutes(router, context);
  registerServiceRoutes(router, context);
  registerUserRoutes(router, context);
}
