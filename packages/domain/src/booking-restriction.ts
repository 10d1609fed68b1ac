export const BOOKING_RESTRICTIONS = ['payout_not_ready', 'plan_limit'] as const;
export type BookingRestriction = (typeof BOOKING_RESTRICTIONS)[number];

interface RestrictionInput {
  depositCents: number;
  payoutReady: boolean;
  /** The service comes after those that the plan includes, as can happen after a downgrade. */
  isBeyondPlanLimit: boolean;
}

/** Returns why a service cannot be booked online, or `null` if it can. */
export function findBookingRestriction({
  depositCents,
  payoutReady,
  isBeyondPlanLimit,
}: RestrictionInput): BookingRestriction | null {
  if (isBeyondPlanLimit) return 'plan_limit';
  return depositCents > 0 && !payoutReady ? 'payout_not_ready' : null;
}
