import { createValidationError } from '@salon/api/errors';
import type { NewBooking } from '@salon/api/routes/bookings';
import { addMilliseconds, MINUTE_MS } from '@salon/domain/duration';
import { calculateCheckoutCents, canPayOnline, PAYMENT_HOLD_MINUTES } from '@salon/domain/payment-option';
import { sumBy } from '@salon/domain/sum-by';
import type { WriteContext } from '../../context';
import { enqueueAppointmentEvents } from '../appointments/appointment-events';
import { expireOverdueHolds } from '../appointments/expire-overdue-holds';
import { insertAppointment, type AppointmentInput } from '../appointments/insert-appointment';
import { getOfferedSlot } from '../availability/get-offered-slot';
import { matchBookingClient } from '../clients/match-booking-client';
import { insertPayment } from '../payments/insert-payment';
import { createUnavailableError, getBookableServices, lockBookableBusiness } from '../public-business/online-booking';
import { toServiceLine } from '../services/service-lines';
import { enforceBookingLimits } from './enforce-booking-limits';

interface BookingRequest extends NewBooking {
  id: string;
  slug: string;
  ipAddress: string;
}

/**
 * Books an appointment for a client, or holds its slot if a payment is due. Returns its id.
 * Concurrent steps share a round trip, which shortens the time that the next booking waits for the lock.
 */
export async function createBooking(writeContext: WriteContext, booking: BookingRequest): Promise<string> {
  const context = await lockBookableBusiness(writeContext, booking.slug);
  const [client, services, slot] = await Promise.all([
    matchBookingClient(context, booking),
    getBookableServices(context, booking.serviceIds),
    getOfferedSlot(context, booking),
    enforceBookingLimits(context, booking, booking.ipAddress),
    expireOverdueHolds(context),
  ]);
  if (client.isBlocked) throw createUnavailableError(booking.slug);

  const priceCents = sumBy(services, (service) => service.priceCents);
  const depositCents = sumBy(services, (service) => service.depositCents);
  const checkoutCents = calculateCheckoutCents({ priceCents, depositCents }, booking.paymentOption ?? 'deposit');
  const isPaymentDue = checkoutCents > 0;
  if (isPaymentDue && !canPayOnline(checkoutCents, context.business.payoutReady)) {
    throw createValidationError({ paymentOption: `must be "deposit": ${checkoutCents} cents cannot be paid online` });
  }

  const appointment: AppointmentInput = {
    id: booking.id,
    services: services.map(toServiceLine),
    start: booking.start,
    staffId: slot.staffId,
    acceptsAnyStaff: booking.staffId === undefined,
    clientId: client.clientId,
    hasEmailConflict: client.hasEmailConflict,
    depositCents,
    status: isPaymentDue ? 'pending_payment' : 'confirmed',
    holdExpiresAt: isPaymentDue ? addMilliseconds(context.now, PAYMENT_HOLD_MINUTES * MINUTE_MS) : null,
    source: 'online',
    contactName: booking.name,
    contactPhone: booking.phone,
    contactEmail: booking.email,
    contactLocale: booking.locale,
    attendeeName: booking.attendeeName,
    bookedInApp: booking.bookedInApp,
  };
  // The statements run in this order, so the second step finds the appointment.
  await Promise.all([
    insertAppointment(context, appointment),
    isPaymentDue
      ? insertPayment(context, { appointmentId: booking.id, amountCents: checkoutCents })
      : enqueueAppointmentEvents(context, [booking.id], { type: 'confirmed', actor: 'client' }),
  ]);
  return booking.id;
}
