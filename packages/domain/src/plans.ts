export const PLANS = ['free', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

export const SUBSCRIPTION_STATUSES = ['active', 'past_due', 'cancelled'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const BOOKING_PAUSE_REASONS = ['past_due', 'monthly_limit'] as const;
export type BookingPauseReason = (typeof BOOKING_PAUSE_REASONS)[number];

export const FREE_SERVICE_LIMIT = 5;
export const FREE_MONTHLY_BOOKING_LIMIT = 50;
const MONTHLY_BOOKING_WARNING_COUNT = 40;

interface PlanUsage {
  plan: Plan;
  subscriptionStatus: SubscriptionStatus;
  monthlyBookingCount: number;
}

export function exceedsServiceLimit(plan: Plan, serviceCount: number): boolean {
  return plan === 'free' && serviceCount > FREE_SERVICE_LIMIT;
}

/** Returns why the business accepts no online bookings, or `null` if it does. */
export function findBookingPauseReason(usage: PlanUsage): BookingPauseReason | null {
  if (usage.subscriptionStatus === 'past_due') return 'past_due';
  return usage.plan === 'free' && usage.monthlyBookingCount >= FREE_MONTHLY_BOOKING_LIMIT ? 'monthly_limit' : null;
}

export function isNearBookingLimit({ plan, monthlyBookingCount }: PlanUsage): boolean {
  return plan === 'free' && monthlyBookingCount >= MONTHLY_BOOKING_WARNING_COUNT;
}
