// An appointment from the API is a valid argument for these functions, so the phone can state an effect offline.
import type { CancellationReason } from './appointment-status';
import { isPastDeadline } from './cancellation';
import { calculateRetainedCents, type PaymentAmounts } from './payment-summary';
import { sumBy } from './sum-by';
import type { DateTimeString } from './wall-clock';

/** How a cancellation, a no-show or a refund divides a payment. */
export interface Settlement {
  /** Includes the retry of a failed refund. */
  refundCents: number;
  keptCents: number;
}

interface PaidAppointment extends PaymentAmounts {
  depositCents: number;
}

interface CancellableAppointment extends PaidAppointment {
  cancellationDeadline: Date | DateTimeString;
}

export function calculateCancellationSettlement(
  appointment: CancellableAppointment,
  reason: CancellationReason,
  now: Date,
): Settlement {
  const isDepositKept = reason === 'by_client' && isPastDeadline(appointment.cancellationDeadline, now);
  return calculateSettlement(appointment, isDepositKept ? appointment.depositCents : 0);
}

/** Returns the total refund if the salon cancels all of `appointments`. */
export function calculateSalonRefundCents(appointments: CancellableAppointment[], now: Date): number {
  return sumBy(
    appointments,
    (appointment) => calculateCancellationSettlement(appointment, 'by_salon', now).refundCents,
  );
}

export function calculateNoShowSettlement(appointment: PaidAppointment): Settlement {
  return calculateSettlement(appointment, appointment.depositCents);
}

/** The owner's refund action retries a failed refund, or else refunds all that the salon has retained. */
export function calculateOwnerRefundSettlement(amounts: PaymentAmounts): Settlement {
  const isRetry = amounts.failedRefundCents > 0;
  return calculateSettlement(amounts, isRetry ? calculateRetainedCents(amounts) : 0);
}

function calculateSettlement(amounts: PaymentAmounts, maxKeptCents: number): Settlement {
  const retainedCents = calculateRetainedCents(amounts);
  const keptCents = Math.min(maxKeptCents, retainedCents);
  return { keptCents, refundCents: retainedCents - keptCents + amounts.failedRefundCents };
}
