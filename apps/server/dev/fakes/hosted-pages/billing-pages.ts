import type { DevContext } from '../../dev-context';
import type { HostedPage, PageAction } from './hosted-page';

export async function getUpgradePage({ billingProvider }: DevContext, customerId: string): Promise<HostedPage> {
  const { returnUrl } = await billingProvider.getCustomer(customerId);
  const actions: PageAction[] = [
    { name: 'subscribe', label: 'Subscribe', run: () => billingProvider.startPaidPeriod(customerId) },
    { name: 'abandon', label: 'Go back' },
  ];
  return { title: 'Upgrade', returnUrl, sections: [{ heading: 'Pro plan', actions }] };
}

export async function getPlanPage({ billingProvider }: DevContext, customerId: string): Promise<HostedPage> {
  const { status, returnUrl } = await billingProvider.getCustomer(customerId);
  const subscriptionActions: PageAction[] = [
    { name: 'renew', label: 'Pay the renewal', run: () => billingProvider.startPaidPeriod(customerId) },
    {
      name: 'fail-renewal',
      label: 'Fail the renewal',
      run: () => billingProvider.updateSubscription(customerId, { status: 'past_due' }),
    },
    {
      name: 'cancel-at-period-end',
      label: 'Cancel at the end of the period',
      run: () => billingProvider.updateSubscription(customerId, { endsAtPeriodEnd: true }),
    },
    { name: 'cancel', label: 'Cancel now', run: () => billingProvider.cancelSubscription(customerId) },
  ];

  const isSubscribed = status === 'active' || status === 'past_due';
  const actions = [...(isSubscribed ? subscriptionActions : []), { name: 'abandon', label: 'Go back' }];
  return {
    title: 'Manage plan',
    returnUrl,
    sections: [{ heading: 'Pro plan', text: `Status: ${status ?? 'not subscribed'}`, actions }],
  };
}
