import { createValidationError } from '@salon/api/errors';
import type { NewBooking } from '@salon/api/routes/bookings';
import { addMilliseconds, MINUTE_MS } from '@salon/domain/duration';
import { calculateCheckoutCents, canPayOnline, PAYMENT_HOLD_MINUTES } from '@salon/domain/payment-option';
import { sumBy } from '@salon/domain/sum-by';
import type { WriteContext } from '../../context';
import { enqueueAppointmentEvents } from '../appointments/appointment-events';
import { expireOverdueHolds } from '../appointments/expire-overdue-holds';
import { insertAppointment } from '../appointments/insert-appointment';
import { getOfferedSlot } from '../availability/get-offered-slot';
import { matchBookingClient } from '../clients/match-booking-client';
import { insertPayment } from '../payments/insert-payment';
import { createUnavailableError, getBookableServices, lockBookableBusiness } from '../public-business/online-booking';
import { toServiceLine } from '../services/service-lines';
import { enforceBookingLimits } from './enforce-booking-limits';

interface BookingRequest extends NewBooking {
  slug: string;
  ipAddress: string;
}

/** Books an appointment for a client, or holds its slot if a payment is due. Returns its id. */
export async function createBooking(writeContext: WriteContext, booking: BookingRequest): Promise<string> {
  const context = await lockBookableBusiness(writeContext, booking.slug);
  const { business, now } = context;
  await expireOverdueHolds(context);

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
    acceptsAnyStaff: booking.staffId === undefined,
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
  else await enqueueAppointmentEvents(context, [appointmentId], { type: 'confirmed', actor: 'client' });
  return appointmentId;
}
