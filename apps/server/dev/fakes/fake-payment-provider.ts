import { createNotFoundError } from '@salon/api/errors';
import type { RefundStatus } from '@salon/domain/payment-summary';
import { sumBy } from '@salon/domain/sum-by';
import type { Selectable } from 'kysely';
import { PAYMENT_WEBHOOK_PATH } from '../../src/features/webhooks/routes';
import type { BusinessRegistration } from '../../src/providers/business-registration';
import type {
  CheckoutKey,
  CheckoutState,
  NewCheckout,
  NewRefund,
  OnboardingRequest,
  PaymentEvent,
  PaymentKey,
  PaymentProvider,
  PayoutAccountStatus,
  ProviderRefund,
} from '../../src/providers/payment-provider';
import type { WebhookRequest } from '../../src/providers/webhook';
import type { ProviderDatabase, ProviderTables } from './provider-database';
import { parseFakeEvent, type ProviderNetwork } from './provider-network';

export type FakeAccount = Selectable<ProviderTables['accounts']>;
export type FakeCheckout = Selectable<ProviderTables['checkouts']>;

/** An id derives from its idempotency key, and the `paymentRef` of a paid checkout is its `checkoutId`. */
export class FakePaymentProvider implements PaymentProvider {
  constructor(
    private readonly database: ProviderDatabase,
    private readonly network: ProviderNetwork,
  ) {}

  async createPayoutAccount({ idempotencyKey, businessId }: BusinessRegistration): Promise<string> {
    await this.network.simulateCall(businessId);
    const id = `account_${idempotencyKey}`;
    await this.database
      .insertInto('accounts')
      .values({ id, businessId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return id;
  }

  async createOnboardingUrl({ payoutAccountId, returnUrl }: OnboardingRequest): Promise<string> {
    await this.simulateCall(payoutAccountId);
    await this.database.updateTable('accounts').set({ returnUrl }).where('id', '=', payoutAccountId).execute();
    return `${this.network.serverUrl}/fake/onboarding/${payoutAccountId}`;
  }

  async getPayoutAccountStatus(payoutAccountId: string): Promise<PayoutAccountStatus> {
    const account = await this.simulateCall(payoutAccountId);
    return account.status;
  }

  getDashboardUrl(payoutAccountId: string): string {
    return `${this.network.serverUrl}/fake/dashboard/${payoutAccountId}`;
  }

  async createCheckout(checkout: NewCheckout): Promise<{ checkoutId: string; checkoutUrl: string }> {
    const { paymentId, payoutAccountId, amountCents, description, returnUrl } = checkout;
    await this.simulateCall(payoutAccountId);
    const checkoutId = `checkout_${paymentId}`;
    await this.database
      .insertInto('checkouts')
      .values({ id: checkoutId, accountId: payoutAccountId, amountCents, description, returnUrl })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return { checkoutId, checkoutUrl: `${this.network.serverUrl}/fake/checkout/${checkoutId}` };
  }

  async getCheckoutState({ payoutAccountId, checkoutId }: CheckoutKey): Promise<CheckoutState> {
    await this.simulateCall(payoutAccountId);
    const { status } = await this.getCheckout(checkoutId);
    return status === 'paid' ? { status, paymentRef: checkoutId } : { status };
  }

  async expireCheckout({ payoutAccountId, checkoutId }: CheckoutKey): Promise<void> {
    await this.simulateCall(payoutAccountId);
    const { numUpdatedRows } = await this.database
      .updateTable('checkouts')
      .set({ status: 'expired' })
      .where('id', '=', checkoutId)
      .where('status', '=', 'open')
      .executeTakeFirst();
    if (numUpdatedRows > 0) await this.emitEvent({ type: 'checkout_changed', payoutAccountId, checkoutId });
  }

  async createRefund(refund: NewRefund): Promise<ProviderRefund | 'rejected'> {
    const { payoutAccountId, paymentRef, refundId, amountCents } = refund;
    const account = await this.simulateCall(payoutAccountId);
    const { refundOutcome } = await this.network.getBehavior(account.businessId);
    if (refundOutcome === 'rejected' || account.status === 'disconnected') return 'rejected';

    return this.addRefund(paymentRef, { refundId, amountCents, status: refundOutcome });
  }

  async listRefunds({ payoutAccountId, paymentRef }: PaymentKey): Promise<ProviderRefund[]> {
    await this.simulateCall(payoutAccountId);
    return this.listCheckoutRefunds(paymentRef);
  }

  parseEvent(request: WebhookRequest): PaymentEvent {
    return parseFakeEvent(request) as PaymentEvent;
  }

  // The hosted pages and the tests use the methods below to act as the client, the bank and the salon.

  getAccount(accountId: string): Promise<FakeAccount> {
    return this.database
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Account', accountId));
  }

  async setAccountStatus(payoutAccountId: string, status: PayoutAccountStatus): Promise<void> {
    await this.database.updateTable('accounts').set({ status }).where('id', '=', payoutAccountId).execute();
    const type = status === 'disconnected' ? 'account_disconnected' : 'account_changed';
    await this.emitEvent({ type, payoutAccountId });
  }

  getCheckout(checkoutId: string): Promise<FakeCheckout> {
    return this.database
      .selectFrom('checkouts')
      .selectAll()
      .where('id', '=', checkoutId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Checkout', checkoutId));
  }

  listRecentCheckouts(accountId: string, maxCount: number): Promise<FakeCheckout[]> {
    return this.database
      .selectFrom('checkouts')
      .selectAll()
      .where('accountId', '=', accountId)
      .orderBy('sequenceNumber', 'desc')
      .limit(maxCount)
      .execute();
  }

  async setCheckoutStatus(
    checkoutId: string,
    status: FakeCheckout['status'],
    { isEventWithheld = false } = {},
  ): Promise<void> {
    const { accountId } = await this.getCheckout(checkoutId);
    await this.database.updateTable('checkouts').set({ status }).where('id', '=', checkoutId).execute();
    await this.emitEvent({ type: 'checkout_changed', payoutAccountId: accountId, checkoutId }, { isEventWithheld });
  }

  listCheckoutRefunds(checkoutId: string, database = this.database): Promise<ProviderRefund[]> {
    return database
      .selectFrom('refunds')
      .select(['id as refundRef', 'refundId', 'amountCents', 'status'])
      .where('checkoutId', '=', checkoutId)
      .orderBy('sequenceNumber')
      .execute();
  }

  async createDashboardRefund(checkoutId: string, amountCents: number): Promise<void> {
    await this.addRefund(checkoutId, { refundId: null, amountCents, status: 'succeeded' });
  }

  async setRefundStatus(refundRef: string, status: RefundStatus): Promise<void> {
    const { checkoutId } = await this.database
      .updateTable('refunds')
      .set({ status })
      .where('id', '=', refundRef)
      .returning('checkoutId')
      .executeTakeFirstOrThrow();
    await this.emitRefundEvent(checkoutId);
  }

  private async addRefund(
    checkoutId: string,
    refund: Omit<ProviderRefund, 'refundRef'>,
  ): Promise<ProviderRefund | 'rejected'> {
    const result = await this.database.transaction().execute(async (transaction) => {
      const checkout = await transaction
        .selectFrom('checkouts')
        .selectAll()
        .where('id', '=', checkoutId)
        .forUpdate()
        .executeTakeFirstOrThrow();
      const refunds = await this.listCheckoutRefunds(checkoutId, transaction);
      const replayedRefund = refunds.find(({ refundId }) => refundId !== null && refundId === refund.refundId);
      if (replayedRefund) return replayedRefund;
      if (refund.amountCents > calculateRefundableCents(checkout, refunds)) return 'rejected';

      return transaction
        .insertInto('refunds')
        .values({ ...refund, checkoutId })
        .returning(['id as refundRef', 'refundId', 'amountCents', 'status'])
        .executeTakeFirstOrThrow();
    });
    if (result !== 'rejected') await this.emitRefundEvent(checkoutId);
    return result;
  }

  private async simulateCall(payoutAccountId: string): Promise<FakeAccount> {
    const account = await this.getAccount(payoutAccountId);
    await this.network.simulateCall(account.businessId);
    return account;
  }

  private async emitRefundEvent(checkoutId: string): Promise<void> {
    const { accountId } = await this.getCheckout(checkoutId);
    await this.emitEvent({ type: 'refunds_changed', payoutAccountId: accountId, paymentRef: checkoutId });
  }

  private async emitEvent(event: PaymentEvent, { isEventWithheld = false } = {}): Promise<void> {
    const { businessId } = await this.getAccount(event.payoutAccountId);
    if (isEventWithheld) await this.network.storeEvent(businessId, PAYMENT_WEBHOOK_PATH, event);
    else await this.network.emitEvent(businessId, PAYMENT_WEBHOOK_PATH, event);
  }
}

export function calculateRefundableCents(checkout: FakeCheckout, refunds: readonly ProviderRefund[]): number {
  if (checkout.status !== 'paid') return 0;
  const effectiveRefunds = refunds.filter(({ status }) => status !== 'failed');
  return checkout.amountCents - sumBy(effectiveRefunds, ({ amountCents }) => amountCents);
}
