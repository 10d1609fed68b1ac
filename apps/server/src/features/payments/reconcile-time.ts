import { addMilliseconds, DAY_MS, HOUR_MS } from '@salon/domain/duration';
import type { RefundRow } from './refund-row';

const RECONCILE_PERIOD_MS = 60 * DAY_MS;

/** Returns the time of the next attempt: after a tenth of the time since `startedAt`, and within an hour. */
export function calculateBackoffTime(startedAt: Date, now: Date): Date {
  return addMilliseconds(now, Math.min((now.getTime() - startedAt.getTime()) / 10, HOUR_MS));
}

/** Returns when to ask the provider about the `refunds` (oldest first) of a payment again, or `null` for never. */
export function calculateRefundReconcileTime(
  payment: { createdAt: Date },
  refunds: readonly RefundRow[],
  now: Date,
): Date | null {
  const pendingRefund = refunds.findLast(({ status }) => status === 'pending');
  if (pendingRefund) return calculateBackoffTime(pendingRefund.createdAt, now);

  // The salon can still refund from its dashboard, and a bank can return a refund: check after 1, 2, 4, … days.
  const ageMs = now.getTime() - (refunds.at(-1) ?? payment).createdAt.getTime();
  return ageMs < RECONCILE_PERIOD_MS ? addMilliseconds(now, Math.max(ageMs, DAY_MS)) : null;
}
