import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BookingRestriction } from '@salon/domain/booking-restriction';

export const BOOKING_RESTRICTION_MESSAGES: Record<BookingRestriction, MessageDescriptor> = {
  payout_not_ready: msg`Not bookable online: a deposit needs a connected payout account`,
  plan_limit: msg`Not bookable online: the free plan covers your first 5 services`,
};
