// An appointment from the API is a valid argument for these functions, so the phone can state an effect offline.
import type { CancellationReason } from './appointment-status';
import { isPastDeadline } from './cancellation';
import { calculateRetainedCents, type PaymentAmounts } from './payment-summary';
import type { DateTimeString } from './wall-clock';

/** How the money is divided when an appointment does not take place. */
export interface Settlement {
  /** Includes the retry of a failed refund. */
  refundCents: number;
  keptCents: number;
}

interface PaidAppointment extends PaymentAmounts {
  depositCents: number;
}

export function calculateCancellationSettlement(
  appointment: PaidAppointment & { cancellationDeadline: Date | DateTimeString },
  reason: CancellationReason,
  now: Date,
): Settlement {
  const isDepositKept = reason === 'by_client' && isPastDeadline(appointment.cancellationDeadline, now);
  return calculateSettlement(appointment, isDepositKept ? appointment.depositCents : 0);
}

export function calculateNoShowSettlement(appointment: PaidAppointment): Settlement {
  return calculateSettlement(appointment, appointment.depositCents);
}

/** Returns what the owner's refund action sends: a failed refund again, or else all that the salon has retained. */
export function calculateOwnerRefundCents(amounts: PaymentAmounts): number {
  return amounts.failedRefundCents > 0 ? amounts.failedRefundCents : calculateRetainedCents(amounts);
}

function calculateSettlement(amounts: PaymentAmounts, maxKeptCents: number): Settlement {
  const retainedCents = calculateRetainedCents(amounts);
  const keptCents = Math.min(maxKeptCents, retainedCents);
  return { keptCents, refundCents: retainedCents - keptCents + amounts.failedRefundCents };
}
