import { ApiError } from '@salon/api/errors';
import type { HostedPage } from '@salon/api/schemas/hosted-page';
import type { ServerContext } from '../../context';
import { getProviderProfile } from '../business/get-provider-profile';
import { getReturnPageUrl } from '../return-pages/return-pages';

/** Returns a link to the provider's page for invoices, the payment method and cancellation. */
export async function openPlanManagement(
  { database, config, billingProvider }: ServerContext,
  businessId: string,
): Promise<HostedPage> {
  const { billingCustomerId, locale } = await getProviderProfile(database, businessId);
  if (!billingCustomerId) throw new ApiError('not_subscribed', `Business ${businessId} has never had a subscription`);

  const returnUrl = getReturnPageUrl(config, 'subscription', locale);
  return { url: await billingProvider.createManagementUrl({ customerId: billingCustomerId, locale, returnUrl }) };
}
