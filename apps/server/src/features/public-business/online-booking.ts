// The conditions that an online booking and a waitlist entry share.
import { ApiError, createNotFoundError } from '@salon/api/errors';
import type { Service } from '@salon/api/routes/services';
import type { BusinessWriteContext, WriteContext } from '../../context';
import { isOnlineBookingAvailable } from '../billing/booking-usage';
import { listServices } from '../services/list-services';
import { selectAppointmentServices } from '../services/select-appointment-services';

/** Takes the business lock of `slug`, and throws unless that business accepts online bookings. */
export async function lockBookableBusiness(context: WriteContext, slug: string): Promise<BusinessWriteContext> {
  const business = await context.transaction
    .selectFrom('businesses')
    .selectAll()
    .where('slug', '=', slug)
    .where('published', '=', true)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Business', slug));

  if (!(await isOnlineBookingAvailable(context.transaction, business, context.now))) throw createUnavailableError(slug);
  return { ...context, business };
}

/** The error is the same for a paused plan and a blocked client, so it reveals neither. */
export function createUnavailableError(slug: string): ApiError {
  return new ApiError('booking_unavailable', `Online booking is unavailable at ${slug}`);
}

export async function getBookableServices(
  { transaction, business }: BusinessWriteContext,
  serviceIds: string[],
): Promise<Service[]> {
  const services = selectAppointmentServices(await listServices(transaction, business.id), serviceIds);

  const restrictedService = services.find((service) => service.bookingRestriction !== null);
  if (restrictedService) {
    throw new ApiError('service_not_bookable', `Service ${restrictedService.id} cannot be booked online`);
  }
  return services;
}
