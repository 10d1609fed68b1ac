import { ApiError, createNotFoundError, createValidationError } from '@salon/api/errors';
import type { NewBooking } from '@salon/api/routes/bookings';
import type { Service } from '@salon/api/routes/services';
import { addMilliseconds, MINUTE_MS } from '@salon/domain/duration';
import { calculateCheckoutCents, canPayOnline, PAYMENT_HOLD_MINUTES } from '@salon/domain/payment-option';
import { sumBy } from '@salon/domain/sum-by';
import type { BusinessWriteContext, WriteContext } from '../../context';
import { lockBusiness } from '../../database/locks';
import { expireOverdueHolds } from '../appointments/expire-overdue-holds';
import { insertAppointment } from '../appointments/insert-appointment';
import { getOfferedSlot } from '../availability/get-offered-slot';
import { isOnlineBookingAvailable } from '../billing/booking-usage';
import { matchBookingClient } from '../clients/match-booking-client';
import { insertPayment } from '../payments/insert-payment';
import { listServices } from '../services/list-services';
import { selectAppointmentServices } from '../services/select-appointment-services';
import { toServiceLine } from '../services/service-lines';
import { enforceBookingLimits } from './enforce-booking-limits';

interface BookingRequest extends NewBooking {
  slug: string;
  ipAddress: string;
}

/** Books an appointment for a client, or holds its slot if a payment is due. Returns its id. */
export async function createBooking(writeContext: WriteContext, booking: BookingRequest): Promise<string> {
  const context = await lockPublishedBusiness(writeContext, booking.slug);
  const { transaction, business, now } = context;
  await expireOverdueHolds(context);
  if (!(await isOnlineBookingAvailable(transaction, business, now))) throw createUnavailableError(booking.slug);

  const services = await getBookableServices(context, booking.serviceIds);
  const priceCents = sumBy(services, (service) => service.priceCents);
  const depositCents = sumBy(services, (service) => service.depositCents);
  const checkoutCents = calculateCheckoutCents({ priceCents, depositCents }, booking.paymentOption ?? 'deposit');
  const isPaymentDue = checkoutCents > 0;
  if (isPaymentDue && !canPayOnline(checkoutCents, business.payoutReady)) {
    throw createValidationError({ paymentOption: `must be "deposit": ${checkoutCents} cents cannot be paid online` });
  }

  const slot = await getOfferedSlot(context, {
    services: services.map(toServiceLine),
    start: booking.start,
    staffId: booking.staffId,
  });
  await enforceBookingLimits(context, booking, booking.ipAddress);

  const { clientId, isBlocked, hasEmailConflict } = await matchBookingClient(context, booking);
  if (isBlocked) throw createUnavailableError(booking.slug);

  const appointmentId = await insertAppointment(context, {
    services,
    start: booking.start,
    staffId: slot.staffId,
    clientId,
    hasEmailConflict,
    depositCents,
    status: isPaymentDue ? 'pending_payment' : 'confirmed',
    holdExpiresAt: isPaymentDue ? addMilliseconds(now, PAYMENT_HOLD_MINUTES * MINUTE_MS) : null,
    source: 'online',
    contactName: booking.name,
    contactPhone: booking.phone,
    contactEmail: booking.email,
    contactLocale: booking.locale,
    attendeeName: booking.attendeeName,
    bookedInApp: booking.bookedInApp,
  });
  if (isPaymentDue) await insertPayment(context, { appointmentId, amountCents: checkoutCents });
  return appointmentId;
}

/** The error is the same for a paused plan and a blocked client, so it reveals neither. */
function createUnavailableError(slug: string): ApiError {
  return new ApiError('booking_unavailable', `Online booking is unavailable at ${slug}`);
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
