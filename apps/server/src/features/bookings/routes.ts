import type { ServerContext } from '../../context';
import { deleteIdempotencyKey } from '../../http/idempotency';
import type { Router } from '../../http/router';
import { openCheckout } from '../checkouts/open-checkout';
import { cancelBooking } from './cancel-booking';
import { createBooking } from './create-booking';
import { getMoveAvailability } from './get-move-availability';
import { moveBooking } from './move-booking';
import { getBooking } from './read-bookings';

export function registerBookingRoutes(router: Router, serverContext: ServerContext): void {
  router.addWriteRoute('POST /api/public/businesses/:slug/bookings', {
    execute: (context, { params, body, request }) =>
      createBooking(context, { ...body, slug: params.slug, ipAddress: request.ip }),
    async respond({ request }, id) {
      const booking = await getBooking(serverContext, { id });
      if (booking.appointment.status !== 'pending_payment' || booking.checkoutUrl) return booking;

      try {
        await openCheckout(serverContext, id);
      } catch (error) {
        // The hold was released, so a retry has to book again.
        await deleteIdempotencyKey(serverContext, { request });
        throw error;
      }
      return getBooking(serverContext, { id });
    },
  });

  router.addRoute('GET /api/public/bookings/:managementToken', ({ params }) => getBooking(serverContext, params));

  router.addRoute('GET /api/public/bookings/:managementToken/availability', ({ params, query }) =>
    getMoveAvailability(serverContext, params.managementToken, query),
  );

  router.addWriteRoute('POST /api/public/bookings/:managementToken/move', {
    execute: (context, { params, body }) => moveBooking(context, params.managementToken, body.start),
    respond: ({ params }) => getBooking(serverContext, params),
  });

  router.addWriteRoute('POST /api/public/bookings/:managementToken/cancel', {
    execute: (context, { params, body }) => cancelBooking(context, params.managementToken, body),
    respond: ({ params }) => getBooking(serverContext, params),
  });
}
