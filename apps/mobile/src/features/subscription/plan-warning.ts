import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Subscription } from '@salon/api/routes/billing';
import type { Tone } from '@salon/ui/theme/colors';

interface PlanWarning {
  tone: Tone;
  message: MessageDescriptor;
}

/** Returns the warning that online booking is paused or soon will be, or `null` if neither applies. */
export function findPlanWarning({ bookingPauseReason, usage }: Subscription): PlanWarning | null {
  const bookingCount = usage.monthlyBookingCount;
  const bookingLimit = usage.monthlyBookingLimit;

  if (bookingPauseReason === 'past_due') {
    return { tone: 'danger', message: msg`Online booking is paused: your Pro payment failed.` };
  }
  if (bookingLimit === null) return null;
  if (bookingPauseReason === 'monthly_limit') {
    return {
      tone: 'danger',
      message: msg`Online booking is paused: this month's ${bookingLimit} free bookings are used.`,
    };
  }
  if (usage.isNearBookingLimit) {
    return {
      tone: 'warning',
      message: msg`${bookingCount} of this month's ${bookingLimit} free online bookings are used.`,
    };
  }
  return null;
}
