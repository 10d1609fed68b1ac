import { ApiError, createNotFoundError } from '@salon/api/errors';
import type { NewBooking } from '@salon/api/routes/bookings';
import type { Service } from '@salon/api/routes/services';
import { sumBy } from '@salon/domain/sum-by';
import type { BusinessWriteContext, WriteContext } from '../../context';
import { lockBusiness } from '../../database/locks';
import { insertAppointment } from '../appointments/insert-appointment';
import { getOfferedSlot } from '../availability/get-offered-slot';
import { matchBookingClient } from '../clients/match-booking-client';
import { listServices } from '../services/list-services';
import { selectAppointmentServices } from '../services/select-appointment-services';
import { toServiceLine } from '../services/service-lines';
import { enforceBookingLimits } from './enforce-booking-limits';

interface BookingRequest extends NewBooking {
  slug: string;
  ipAddress: string;
}

/** Books an appointment for a client, and returns its id. */
export async function createBooking(writeContext: WriteContext, booking: BookingRequest): Promise<string> {
  const context = await lockPublishedBusiness(writeContext, booking.slug);
  const services = await getBookableServices(context, booking.serviceIds);
  const slot = await getOfferedSlot(context, {
    services: services.map(toServiceLine),
    start: booking.start,
    staffId: booking.staffId,
  });
  await enforceBookingLimits(context, booking, booking.ipAddress);

  const { clientId, isBlocked, hasEmailConflict } = await matchBookingClient(context, booking);
  if (isBlocked) throw new ApiError('booking_unavailable', `Online booking is unavailable at ${booking.slug}`);

  return insertAppointment(context, {
    services,
    start: booking.start,
    staffId: slot.staffId,
    clientId,
    hasEmailConflict,
    depositCents: sumBy(services, (service) => service.depositCents),
    status: 'confirmed',
    source: 'online',
    contactName: booking.name,
    contactPhone: booking.phone,
    contactEmail: booking.email,
    contactLocale: booking.locale,
    attendeeName: booking.attendeeName,
  });
}

async function lockPublishedBusiness(context: WriteContext, slug: string): Promise<BusinessWriteContext> {
  const { id } = await context.transaction
    .selectFrom('businesses')
    .select('id')
    .where('slug', '=', slug)
    .where('published', '=', true)
    .executeTakeFirstOrThrow(() => createNotFoundError('Business', slug));
  return { ...context, business: await lockBusiness(context.transaction, id) };
}

async function getBookableServices(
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
