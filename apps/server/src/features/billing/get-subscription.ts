import { createNotFoundError } from '@salon/api/errors';
import type { Subscription } from '@salon/api/routes/billing';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import {
  findBookingPauseReason,
  FREE_MONTHLY_BOOKING_LIMIT,
  FREE_SERVICE_LIMIT,
  isNearBookingLimit,
} from '@salon/domain/plans';
import type { ServerContext } from '../../context';
import { listServices } from '../services/list-services';
import { countMonthlyBookings } from './booking-usage';

export async function getSubscription({ database, clock }: ServerContext, businessId: string): Promise<Subscription> {
  const [business, services, monthlyBookingCount] = await Promise.all([
    database
      .selectFrom('businesses')
      .selectAll()
      .where('id', '=', businessId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Business', businessId)),
    listServices(database, businessId),
    countMonthlyBookings(database, businessId, clock.getCurrentTime()),
  ]);
  const planUsage = { ...business, monthlyBookingCount };
  const isFree = business.plan === 'free';

  return {
    businessId,
    plan: business.plan,
    status: business.subscriptionStatus,
    periodEnd: business.subscriptionPeriodEnd && toDateTimeString(business.subscriptionPeriodEnd),
    providerCustomerId: business.billingCustomerId,
    endsAtPeriodEnd: business.subscriptionEndsAtPeriodEnd,
    bookingPauseReason: findBookingPauseReason(planUsage),
    usage: {
      serviceCount: services.length,
      serviceLimit: isFree ? FREE_SERVICE_LIMIT : null,
      monthlyBookingCount,
      monthlyBookingLimit: isFree ? FREE_MONTHLY_BOOKING_LIMIT : null,
      isNearBookingLimit: isNearBookingLimit(planUsage),
    },
  };
}
