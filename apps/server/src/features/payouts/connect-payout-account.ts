import type { HostedPage } from '@salon/api/schemas/hosted-page';
import { publishChange } from '../../change-events/publish-change';
import { runBusinessTransaction, type ServerContext } from '../../context';
import type { BusinessRegistration } from '../../providers/business-registration';
import { getProviderProfile } from '../business/get-provider-profile';
import { getReturnPageUrl } from '../return-pages/return-pages';
import { unlinkPayoutAccount } from './sync-payout-account';

/** Creates the payout account if the business has no connected one, and returns a link to its onboarding. */
export async function connectPayoutAccount(
  context: ServerContext,
  businessId: string,
  idempotencyKey: string,
): Promise<HostedPage> {
  const { database, config, paymentProvider } = context;
  const profile = await getProviderProfile(database, businessId);
  const payoutAccountId = await getOrCreatePayoutAccount(
    context,
    { ...profile, idempotencyKey },
    profile.payoutAccountId,
  );

  const url = await paymentProvider.createOnboardingUrl({
    payoutAccountId,
    returnUrl: getReturnPageUrl(config, 'payouts', profile.locale),
    expiredUrl: getReturnPageUrl(config, 'payouts-expired', profile.locale),
  });
  return { url };
}

async function getOrCreatePayoutAccount(
  context: ServerContext,
  registration: BusinessRegistration,
  currentAccountId: string | null,
): Promise<string> {
  if (currentAccountId) {
    const status = await context.paymentProvider.getPayoutAccountStatus(currentAccountId);
    if (status !== 'disconnected') return currentAccountId;
    await unlinkPayoutAccount(context, currentAccountId);
  }
  return createPayoutAccount(context, registration);
}

async function createPayoutAccount(serverContext: ServerContext, registration: BusinessRegistration): Promise<string> {
  const payoutAccountId = await serverContext.paymentProvider.createPayoutAccount(registration);

  return runBusinessTransaction(serverContext, registration.businessId, async (context) => {
    const { transaction, business } = context;
    // Of two concurrent requests, both continue with the first account.
    if (business.payoutAccountId) return business.payoutAccountId;

    await transaction.updateTable('businesses').set({ payoutAccountId }).where('id', '=', business.id).execute();
    await publishChange(context, { resource: 'payments' });
    return payoutAccountId;
  });
}
