import type { ServerContext } from '../src/context';
import type { AdjustableClock } from './fakes/adjustable-clock';
import type { FakeBillingProvider } from './fakes/fake-billing-provider';
import type { FakePaymentProvider } from './fakes/fake-payment-provider';
import type { FakePushSender } from './fakes/fake-push-sender';
import type { ProviderNetwork } from './fakes/provider-network';
import type { SmtpInbox } from './fakes/smtp-inbox';

/** The server context, with the controls of its stand-ins. */
export interface DevContext extends ServerContext {
  clock: AdjustableClock;
  inbox: SmtpInbox;
  pushSender: FakePushSender;
  paymentProvider: FakePaymentProvider;
  billingProvider: FakeBillingProvider;
  providerNetwork: ProviderNetwork;
}
