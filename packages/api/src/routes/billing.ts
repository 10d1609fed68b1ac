import { BOOKING_PAUSE_REASONS, PLANS, SUBSCRIPTION_STATUSES } from '@salon/domain/plans';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { hostedPageSchema } from '../schemas/hosted-page';

const subscriptionSchema = type({
  businessId: 'string',
  plan: type.enumerated(...PLANS),
  /** `cancelled` means that the business is back on the free plan. */
  status: type.enumerated(...SUBSCRIPTION_STATUSES),
  periodEnd: 'string | null',
  providerCustomerId: 'string | null',
  /** The owner has cancelled, and Pro lasts until `periodEnd`. */
  endsAtPeriodEnd: 'boolean',
  /** Why the business accepts no online bookings, or `null` if it does. */
  bookingPauseReason: type.enumerated(...BOOKING_PAUSE_REASONS, null),
  /** The limits are `null` on Pro. */
  usage: {
    serviceCount: 'number',
    serviceLimit: 'number | null',
    monthlyBookingCount: 'number',
    monthlyBookingLimit: 'number | null',
    isNearBookingLimit: 'boolean',
  },
});

export type Subscription = typeof subscriptionSchema.infer;

export const billingRoutes = {
  'GET /api/subscription': { access: 'owner', response: subscriptionSchema },
  /** The last page of `upgrade` and `manage` links to `SUBSCRIPTION_APP_URL`. */
  'POST /api/subscription/upgrade': { access: 'owner', response: hostedPageSchema },
  'POST /api/subscription/manage': { access: 'owner', response: hostedPageSchema },
  /** Asks the provider for the status. The app calls this when the browser closes. */
  'POST /api/subscription/refresh': { access: 'owner', response: subscriptionSchema },
} satisfies RouteDefinitions;
