import type { ProviderRefund } from '../../../src/providers/payment-provider';
import type { DevContext } from '../../dev-context';
import { calculateRefundableCents, type FakeAccount, type FakeCheckout } from '../fake-payment-provider';
import type { ProviderBehavior } from '../provider-database';
import { listBankActions } from './checkout-page';
import { formatCents, type HostedPage, type PageAction, type PageSection } from './hosted-page';

const MAX_CHECKOUT_COUNT = 20;

const BEHAVIOR_BY_LABEL: Record<string, Partial<ProviderBehavior>> = {
  'Work normally': { availability: 'available', isWithholdingEvents: false, refundOutcome: 'succeeded' },
  'Fail new refunds': { refundOutcome: 'failed' },
  'Leave new refunds pending': { refundOutcome: 'pending' },
  'Withhold webhooks': { isWithholdingEvents: true },
  'Fail every call': { availability: 'failing' },
  'Hang every call': { availability: 'hanging' },
};

export async function getDashboardPage(context: DevContext, accountId: string): Promise<HostedPage> {
  const account = await context.paymentProvider.getAccount(accountId);
  const checkouts = await context.paymentProvider.listRecentCheckouts(accountId, MAX_CHECKOUT_COUNT);
  return {
    title: 'Provider dashboard',
    sections: [
      await getBehaviorSection(context, account),
      getAccountSection(context, account),
      ...(await Promise.all(checkouts.map((checkout) => getCheckoutSection(context, checkout)))),
    ],
  };
}

async function getBehaviorSection({ providerNetwork }: DevContext, { businessId }: FakeAccount): Promise<PageSection> {
  const { availability, isWithholdingEvents, refundOutcome } = await providerNetwork.getBehavior(businessId);
  const behaviorActions = Object.entries(BEHAVIOR_BY_LABEL).map(([label, changes]): PageAction => ({
    name: label,
    label,
    run: () => providerNetwork.setBehavior(businessId, changes),
  }));
  return {
    heading: 'Behavior',
    text: `Calls: ${availability}. Webhooks: ${isWithholdingEvents ? 'withheld' : 'sent'}. New refunds: ${refundOutcome}.`,
    actions: [
      ...behaviorActions,
      {
        name: 'deliver',
        label: 'Send the withheld webhooks',
        run: () => providerNetwork.deliverWithheldEvents(businessId),
      },
    ],
  };
}

function getAccountSection({ paymentProvider }: DevContext, { id, status }: FakeAccount): PageSection {
  return {
    heading: 'Payout account',
    text: `Status: ${status}`,
    actions: [
      { name: 'approve', label: 'Approve', run: () => paymentProvider.setAccountStatus(id, 'ready') },
      {
        name: 'restrict',
        label: 'Ask for more details',
        run: () => paymentProvider.setAccountStatus(id, 'incomplete'),
      },
      { name: 'disconnect', label: 'Disconnect', run: () => paymentProvider.setAccountStatus(id, 'disconnected') },
    ],
  };
}

async function getCheckoutSection(context: DevContext, checkout: FakeCheckout): Promise<PageSection> {
  const { paymentProvider } = context;
  const refunds = await paymentProvider.listCheckoutRefunds(checkout.id);
  const actions = [
    ...listBankActions(context, checkout),
    ...refunds.flatMap((refund) => listRefundActions(context, refund)),
  ];

  const refundableCents = calculateRefundableCents(checkout, refunds);
  if (refundableCents > 0) {
    actions.push({
      name: 'refund',
      label: `Refund ${formatCents(refundableCents)}`,
      run: () => paymentProvider.createDashboardRefund(checkout.id, refundableCents),
    });
  }

  const refundTexts = refunds.map(({ amountCents, status }) => `Refund of ${formatCents(amountCents)}: ${status}.`);
  return {
    heading: `${checkout.description}: ${formatCents(checkout.amountCents)}`,
    text: [`Status: ${checkout.status}.`, ...refundTexts].join(' '),
    actions: actions.map((action) => ({ ...action, name: `${action.name}:${checkout.id}` })),
  };
}

function listRefundActions({ paymentProvider }: DevContext, { refundRef, status }: ProviderRefund): PageAction[] {
  const complete: PageAction = {
    name: `complete:${refundRef}`,
    label: 'Complete the refund',
    run: () => paymentProvider.setRefundStatus(refundRef, 'succeeded'),
  };
  const fail: PageAction = {
    name: `fail:${refundRef}`,
    label: 'Fail the refund',
    run: () => paymentProvider.setRefundStatus(refundRef, 'failed'),
  };
  return { pending: [complete, fail], succeeded: [fail], failed: [] }[status];
}
