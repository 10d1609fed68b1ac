import { ApiError } from '@salon/api/errors';
import type { HostedPage } from '@salon/api/schemas/hosted-page';
import { runBusinessTransaction, type ServerContext } from '../../context';
import type { BusinessRegistration } from '../../providers/business-registration';
import { getProviderProfile } from '../business/get-provider-profile';
import { getReturnPageUrl } from '../return-pages/return-pages';
import { syncSubscription } from './sync-subscription';

/** Returns a link to the provider's checkout for the Pro plan. */
export async function startUpgrade(
  context: ServerContext,
  businessId: string,
  idempotencyKey: string,
): Promise<HostedPage> {
  // The webhook of an earlier upgrade may not have arrived yet.
  await syncSubscription(context, { id: businessId });
  const profile = await getProviderProfile(context.database, businessId);
  if (profile.plan === 'pro') {
    throw new ApiError('already_subscribed', `Business ${businessId} already has the Pro plan`);
  }

  const url = await context.billingProvider.createUpgradeUrl({
    customerId: profile.billingCustomerId ?? (await createCustomer(context, { ...profile, idempotencyKey })),
    locale: profile.locale,
    returnUrl: getReturnPageUrl(context.config, 'subscription', profile.locale),
  });
  return { url };
}

async function createCustomer(context: ServerContext, registration: BusinessRegistration): Promise<string> {
  const billingCustomerId = await context.billingProvider.createCustomer(registration);

  return runBusinessTransaction(context, registration.businessId, async ({ transaction, business }) => {
    // Of two concurrent requests, both continue with the first customer.
    if (business.billingCustomerId) return business.billingCustomerId;

    await transaction.updateTable('businesses').set({ billingCustomerId }).where('id', '=', business.id).execute();
    return billingCustomerId;
  });
}
