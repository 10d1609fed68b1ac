import type { Locale } from '@salon/domain/locale';
import type { SubscriptionStatus } from '@salon/domain/plans';
import type { BusinessRegistration } from './business-registration';
import type { WebhookRequest } from './webhook';

export interface BillingPageRequest {
  customerId: string;
  locale: Locale;
  returnUrl: string;
}

export interface SubscriptionState {
  status: SubscriptionStatus;
  periodEnd: Date | null;
  endsAtPeriodEnd: boolean;
}

/** The subscription of `customerId` may have changed. */
export interface BillingEvent {
  customerId: string;
}

/** Sells the Pro plan to a business. A failed call rejects with `ProviderError`. */
export interface BillingProvider {
  /** Returns the `customerId`. */
  createCustomer(registration: BusinessRegistration): Promise<string>;
  /** Invalidates the customer's earlier upgrade URLs, so nobody subscribes twice. */
  createUpgradeUrl(request: BillingPageRequest): Promise<string>;
  createManagementUrl(request: BillingPageRequest): Promise<string>;
  /** Returns `null` if the customer has never completed an upgrade. */
  getSubscriptionState(customerId: string): Promise<SubscriptionState | null>;
  /** Ends the subscription at once. Does nothing without one. */
  endSubscription(customerId: string): Promise<void>;
  /** Returns `null` for an irrelevant event. Throws `InvalidSignatureError`. */
  parseEvent(request: WebhookRequest): BillingEvent | null;
}
