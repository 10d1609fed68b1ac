import { extendBody, type WriteRequest } from './queued-write';

/** Adds the fields that make `request` safe to send later. */
export function prepareRequest(request: WriteRequest, createUuid: () => string): WriteRequest {
  switch (request.routeKey) {
    // A new record needs its id before the server has seen it.
    case 'POST /api/clients':
    case 'POST /api/time-blocks':
    case 'POST /api/clients/:id/redeem':
      return extendBody(request, { id: request.body.id ?? createUuid() });
    // A queued write never starts a refund: if one is due by the time it arrives, the server answers `refund_changed`.
    case 'POST /api/appointments/:id/no-show':
    case 'POST /api/appointments/:id/cancel':
    case 'POST /api/appointments/:id/cancel-following':
      return extendBody(request, { expectedRefundCents: 0 });
    // It never claims a slot either, which undoing another device's no-show would do.
    case 'POST /api/appointments/:id/reopen':
      return extendBody(request, { expectedStatus: 'completed' });
    default:
      return request;
  }
}
