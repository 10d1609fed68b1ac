import type { DevContext } from '../../dev-context';
import type { HostedPage, PageAction } from './hosted-page';

export async function getOnboardingPage({ paymentProvider }: DevContext, accountId: string): Promise<HostedPage> {
  const { status, returnUrl } = await paymentProvider.getAccount(accountId);
  const actions: PageAction[] = [
    { name: 'finish', label: 'Finish onboarding', run: () => paymentProvider.setAccountStatus(accountId, 'ready') },
    { name: 'review', label: 'Submit for review', run: () => paymentProvider.setAccountStatus(accountId, 'in_review') },
    { name: 'abandon', label: 'Go back' },
  ];
  return {
    title: 'Payout onboarding',
    returnUrl,
    sections: [{ heading: 'Payout account', text: `Status: ${status}`, actions }],
  };
}
