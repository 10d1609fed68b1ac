import type { WriteContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { expireCheckoutJob } from './expire-checkout';

/** Marks the payment of a cancelled hold as failed, and expires its checkout after the commit. */
export async function failPayment(context: WriteContext, paymentId: string): Promise<void> {
  const { payoutAccountId, checkoutId } = await context.transaction
    .updateTable('payments')
    .set({ status: 'failed', checkoutUrl: null })
    .where('id', '=', paymentId)
    .returning(['payoutAccountId', 'checkoutId'])
    .executeTakeFirstOrThrow();
  if (checkoutId) await enqueueJob(context, expireCheckoutJob, { payoutAccountId, checkoutId });
}
