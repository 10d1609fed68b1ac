import { addMilliseconds, DAY_MS, HOUR_MS } from '@salon/domain/duration';
import type { RefundRow } from './refund-row';

/** How long a bank can take to return a refund that the provider reported as succeeded. */
const REFUND_REVERSAL_PERIOD_MS = 30 * DAY_MS;

/** Returns the time of the next attempt: after a tenth of the time since `startedAt`, and within an hour. */
export function calculateBackoffTime(startedAt: Date, now: Date): Date {
  return addMilliseconds(now, Math.min((now.getTime() - startedAt.getTime()) / 10, HOUR_MS));
}

/** Returns when to ask the provider about `refunds` again, or `null` if they are final. */
export function calculateRefundReconcileTime(refunds: readonly RefundRow[], now: Date): Date | null {
  const pendingRefund = refunds.findLast(({ status }) => status === 'pending');
  if (pendingRefund) return calculateBackoffTime(pendingRefund.createdAt, now);

  const isReversible = refunds.some(
    ({ status, createdAt }) => status === 'succeeded' && now < addMilliseconds(createdAt, REFUND_REVERSAL_PERIOD_MS),
  );
  return isReversible ? addMilliseconds(now, DAY_MS) : null;
}
