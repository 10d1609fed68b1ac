// Does what an owner does on the hosted pages, for the demo salon and for scripts.
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';
import { startUpgrade } from '../src/features/billing/start-upgrade';
import { connectPayoutAccount } from '../src/features/payouts/connect-payout-account';
import type { DevContext } from './dev-context';

export async function completePayoutOnboarding(context: DevContext, businessId: string): Promise<void> {
  const { url } = await connectPayoutAccount(context, businessId, randomUUID());
  await context.paymentProvider.setAccountStatus(basename(url), 'ready');
}

export async function completeUpgrade(context: DevContext, businessId: string): Promise<void> {
  const { url } = await startUpgrade(context, businessId, randomUUID());
  await context.billingProvider.startPaidPeriod(basename(url));
}
