import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { createBooking } from './create-booking';
import { getBooking } from './read-bookings';

export function registerBookingRoutes(router: Router, serverContext: ServerContext): void {
  router.addWriteRoute('POST /api/public/businesses/:slug/bookings', {
    execute: (context, { params, body, request }) =>
      createBooking(context, { ...body, slug: params.slug, ipAddress: request.ip }),
    respond: (_input, appointmentId) => getBooking(serverContext, { id: appointmentId }),
  });

  router.addRoute('GET /api/public/bookings/:managementToken', ({ params }) => getBooking(serverContext, params));
}
