import { SECOND_MS } from '@salon/domain/duration';
import type { ServerContext } from '../../context';
import type { ScheduledJob } from '../../jobs/job';
import { processEach } from '../../jobs/process-each';
import { getPaymentRow, updatePaymentRow } from '../payments/payment-row';
import { calculateBackoffTime } from '../payments/reconcile-time';
import { syncRefunds } from '../payments/sync-refunds';
import { syncCheckout } from './sync-checkout';

// Ends a run before the next one starts, so a slow provider cannot occupy every worker.
const RUN_TIMEOUT_MS = 45 * SECOND_MS;

/** Polls the provider for each payment whose `reconcileAt` has passed, in case its webhook never arrives. */
export const reconcilePaymentsJob: ScheduledJob = {
  name: 'reconcile-payments',
  cronPattern: '* * * * *',
  async run(context) {
    const timeout = AbortSignal.timeout(RUN_TIMEOUT_MS);
    const duePayments = await context.database
      .selectFrom('payments')
      .select('id')
      .where('reconcileAt', '<=', context.clock.getCurrentTime())
      // Checkouts come first, because their clients are waiting.
      .orderBy((expression) => expression('paidAt', 'is not', null))
      .orderBy('reconcileAt')
      .execute();
    await processEach(context, duePayments, async ({ id }) => {
      if (!timeout.aborted) await reconcilePayment(context, id);
    });
  },
};

async function reconcilePayment(context: ServerContext, paymentId: string): Promise<void> {
  const payment = await getPaymentRow(context.database, paymentId);
  try {
    await (payment.paidAt ? syncRefunds(context, payment) : syncCheckout(context, payment));
  } catch (error) {
    const reconcileAt = calculateBackoffTime(payment.createdAt, context.clock.getCurrentTime());
    await updatePaymentRow(context.database, paymentId, { reconcileAt });
    throw error;
  }
}
