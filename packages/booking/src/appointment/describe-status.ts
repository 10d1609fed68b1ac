import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Booking } from '@salon/api/routes/bookings';
import type { CancellationReason } from '@salon/domain/appointment-status';
import { getTimePart } from '@salon/domain/wall-clock';
import { canReceiveLatePayment } from './late-payment';

const MESSAGE_BY_CANCELLATION_REASON: Record<CancellationReason, MessageDescriptor> = {
  by_client: msg`You're welcome to book a new time.`,
  by_salon: msg`The salon cancelled this appointment.`,
  hold_expired: msg`The payment didn't arrive in time, so the time was released.`,
  checkout_failed: msg`The payment failed, so the time was released.`,
};

export interface ScreenState {
  hasPollingTimedOut: boolean;
  isJustMoved: boolean;
}

export function describeStatus(
  { appointment, business }: Booking,
  { hasPollingTimedOut, isJustMoved }: ScreenState,
): { title: MessageDescriptor; message: MessageDescriptor | null } {
  const { status, holdExpiresAt, cancellationReason } = appointment;
  const salonName = business.name;

  switch (status) {
    case 'pending_payment':
      if (hasPollingTimedOut) {
        return {
          title: msg`Payment processing`,
          message: msg`If you have paid, you'll get an e-mail as soon as your bank confirms it. You don't need to pay again.`,
        };
      }
      return {
        title: msg`Waiting for your payment`,
        message: holdExpiresAt
          ? msg`Your time is held until ${{ time: getTimePart(holdExpiresAt) }}. Already paid? Your confirmation will appear here.`
          : null,
      };
    case 'confirmed':
      // It has started, and the owner has not recorded the outcome.
      if (!appointment.canCancel) return { title: msg`Your appointment`, message: null };
      return {
        title: isJustMoved ? msg`Appointment moved` : msg`You're booked`,
        message: msg`See you at ${salonName}.`,
      };
    case 'completed':
      return { title: msg`Thanks for your visit`, message: null };
    case 'no_show':
      return { title: msg`Missed appointment`, message: msg`You're welcome to book a new time.` };
    case 'cancelled':
      return {
        title: msg`Appointment cancelled`,
        message: canReceiveLatePayment(appointment)
          ? msg`No payment arrived in time, so the time was released. If you did pay, you still get the appointment or your money back.`
          : cancellationReason && MESSAGE_BY_CANCELLATION_REASON[cancellationReason],
      };
  }
}
