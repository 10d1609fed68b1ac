import type { ServerContext } from '../../context';
import { getCallerIp } from '../../http/caller-ip';
import type { Router } from '../../http/router';
import { cancelBooking } from './cancel-booking';
import { createBooking } from './create-booking';
import { getBookingWithCheckout } from './get-booking-with-checkout';
import { getMoveAvailability } from './get-move-availability';
import { getRebookingDetails } from './get-rebooking-details';
import { moveBooking } from './move-booking';
import { getBooking } from './read-bookings';

export function registerBookingRoutes(router: Router, serverContext: ServerContext): void {
  router.addWriteRoute('POST /api/public/businesses/:slug/bookings', {
    execute: (context, { params, body, request }, id) =>
      createBooking(context, { ...body, id, slug: params.slug, ipAddress: getCallerIp(request) }),
    respond: ({ body, request }, appointmentId) =>
      getBookingWithCheckout(serverContext, request, { appointmentId, email: body.email, isEmailPrivate: false }),
  });

  router.addWriteRoute('POST /api/public/bookings/:managementToken/rebook', {
    prepare: ({ params }) => getRebookingDetails(serverContext, params.managementToken),
    execute: (context, { body, prepared, request }, id) =>
      createBooking(context, { ...body, ...prepared, id, ipAddress: getCallerIp(request) }),
    respond: ({ prepared, request }, appointmentId) =>
      getBookingWithCheckout(serverContext, request, { appointmentId, email: prepared.email, isEmailPrivate: true }),
  });

  router.addRoute('GET /api/public/bookings/:managementToken', ({ params }) => getBooking(serverContext, params));

  router.addRoute('GET /api/public/bookings/:managementToken/availability', ({ params, query }) =>
    getMoveAvailability(serverContext, params.managementToken, query),
  );

  router.addWriteRoute('POST /api/public/bookings/:managementToken/move', {
    execute: (context, { params, body, request }) =>
      moveBooking(context, { ...params, ...body, ipAddress: getCallerIp(request) }),
    respond: ({ params }) => getBooking(serverContext, params),
  });

  router.addWriteRoute('POST /api/public/bookings/:managementToken/cancel', {
    execute: (context, { params, body }) => cancelBooking(context, params.managementToken, body),
    respond: ({ params }) => getBooking(serverContext, params),
  });
}
