import type { Locale } from '@salon/domain/locale';
import type { RefundStatus } from '@salon/domain/payment-summary';
import type { BusinessRegistration } from './business-registration';
import type { WebhookRequest } from './webhook';

export type PayoutAccountStatus = 'incomplete' | 'in_review' | 'ready' | 'disconnected';

export interface OnboardingRequest {
  payoutAccountId: string;
  returnUrl: string;
  /** Where the owner arrives when the onboarding link has expired or was already used. */
  expiredUrl: string;
}

export interface NewCheckout {
  /** The idempotency key. */
  paymentId: string;
  payoutAccountId: string;
  amountCents: number;
  description: string;
  email: string | null;
  locale: Locale | null;
  /** The checkout stays open at least this long. */
  holdExpiresAt: Date;
  returnUrl: string;
}

export interface CheckoutKey {
  payoutAccountId: string;
  checkoutId: string;
}

/** While a checkout is `processing`, the bank has yet to answer and the checkout cannot be expired. */
export type CheckoutState =
  { status: 'open' | 'processing' | 'failed' | 'expired' } | { status: 'paid'; paymentRef: string };

export interface PaymentKey {
  payoutAccountId: string;
  paymentRef: string;
}

export interface NewRefund extends PaymentKey {
  /** The idempotency key. */
  refundId: string;
  amountCents: number;
}

export interface ProviderRefund {
  refundRef: string;
  /** `null` for a refund that the salon made in the provider's dashboard. */
  refundId: string | null;
  amountCents: number;
  status: RefundStatus;
}

/** An event names what changed and carries no state, so duplicates and order do not matter. */
export type PaymentEvent =
  | ({ type: 'checkout_changed' } & CheckoutKey)
  | ({ type: 'refunds_changed' } & PaymentKey)
  | { type: 'account_changed' | 'account_disconnected'; payoutAccountId: string };

/** Takes iDEAL payments directly into a salon's own account. A failed call rejects with `ProviderError`. */
export interface PaymentProvider {
  /** Returns the `payoutAccountId`. */
  createPayoutAccount(registration: BusinessRegistration): Promise<string>;
  createOnboardingUrl(request: OnboardingRequest): Promise<string>;
  getPayoutAccountStatus(payoutAccountId: string): Promise<PayoutAccountStatus>;
  getDashboardUrl(payoutAccountId: string): string;

  createCheckout(checkout: NewCheckout): Promise<{ checkoutId: string; checkoutUrl: string }>;
  getCheckoutState(key: CheckoutKey): Promise<CheckoutState>;
  /** Does nothing unless the checkout is `open`. */
  expireCheckout(key: CheckoutKey): Promise<void>;

  /** `rejected` is final: the provider has created no refund, and will not for this `refundId`. */
  createRefund(refund: NewRefund): Promise<ProviderRefund | 'rejected'>;
  /** Lists the refunds of a payment, oldest first. */
  listRefunds(key: PaymentKey): Promise<ProviderRefund[]>;

  /** Returns `null` for an irrelevant event. Throws `InvalidSignatureError`. */
  parseEvent(request: WebhookRequest): PaymentEvent | null;
}
