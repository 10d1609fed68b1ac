import type { DevContext } from '../../dev-context';
import type { FakeCheckout } from '../fake-payment-provider';
import { formatCents, type HostedPage, type PageAction } from './hosted-page';

export async function getCheckoutPage(context: DevContext, checkoutId: string): Promise<HostedPage> {
  const checkout = await context.paymentProvider.getCheckout(checkoutId);
  const { description, amountCents, status, returnUrl } = checkout;
  const actions = status === 'open' ? listClientActions(context, checkout) : listBankActions(context, checkout);

  return {
    title: 'iDEAL | Wero',
    returnUrl,
    sections: [
      {
        heading: `${description}: ${formatCents(amountCents)}`,
        text: `Status: ${status}`,
        actions: [...actions, { name: 'abandon', label: 'Go back' }],
      },
    ],
  };
}

function listClientActions({ paymentProvider }: DevContext, { id }: FakeCheckout): PageAction[] {
  return [
    { name: 'pay', label: 'Pay now', run: () => paymentProvider.setCheckoutStatus(id, 'paid') },
    { name: 'fail', label: 'Fail the payment', run: () => paymentProvider.setCheckoutStatus(id, 'failed') },
    {
      name: 'pay-without-event',
      label: 'Pay, but withhold the webhook',
      run: () => paymentProvider.setCheckoutStatus(id, 'paid', { isEventWithheld: true }),
    },
    {
      name: 'process',
      label: 'Pay, but let the bank answer later',
      run: () => paymentProvider.setCheckoutStatus(id, 'processing'),
    },
  ];
}

/** Lists what the bank can still do with a checkout that the client has left. */
export function listBankActions({ paymentProvider }: DevContext, { id, status }: FakeCheckout): PageAction[] {
  if (status !== 'processing' && status !== 'expired') return [];
  return [
    { name: 'pay', label: 'Let the bank confirm late', run: () => paymentProvider.setCheckoutStatus(id, 'paid') },
    { name: 'fail', label: 'Let the bank refuse', run: () => paymentProvider.setCheckoutStatus(id, 'failed') },
  ];
}
