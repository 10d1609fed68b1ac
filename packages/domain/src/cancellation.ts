import { addMilliseconds, HOUR_MS } from './duration';

export function calculateCancellationDeadline(start: Date, cancelCutoffHours: number): Date {
  return addMilliseconds(start, -cancelCutoffHours * HOUR_MS);
}

/** If the owner's move takes an appointment past its deadline, the client can cancel until the start time. */
export function calculateDeadlineAfterOwnerMove(start: Date, cancelCutoffHours: number, now: Date): Date {
  const deadline = calculateCancellationDeadline(start, cancelCutoffHours);
  return now > deadline ? start : deadline;
}
