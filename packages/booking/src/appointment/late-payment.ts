import type { Booking } from '@salon/api/routes/bookings';

/** A client who was at the bank when the hold expired can return before the server knows about the payment. */
export function canReceiveLatePayment({ cancellationReason, paidCents }: Booking['appointment']): boolean {
  return cancellationReason === 'hold_expired' && paidCents === 0;
}
