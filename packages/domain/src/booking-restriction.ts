export const BOOKING_RESTRICTIONS = ['payout_not_ready'] as const;
export type BookingRestriction = (typeof BOOKING_RESTRICTIONS)[number];

interface RestrictionInput {
  depositCents: number;
  payoutReady: boolean;
}

/** Returns why a service cannot be booked online, or `null` if it can. */
export function findBookingRestriction({ depositCents, payoutReady }: RestrictionInput): BookingRestriction | null {
  return depositCents > 0 && !payoutReady ? 'payout_not_ready' : null;
}
