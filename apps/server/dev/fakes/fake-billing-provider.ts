import { createNotFoundError } from '@salon/api/errors';
import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import type { Selectable } from 'kysely';
import { BILLING_WEBHOOK_PATH } from '../../src/features/webhooks/routes';
import type {
  BillingEvent,
  BillingPageRequest,
  BillingProvider,
  SubscriptionState,
} from '../../src/providers/billing-provider';
import type { BusinessRegistration } from '../../src/providers/business-registration';
import type { Clock } from '../../src/providers/clock';
import type { WebhookRequest } from '../../src/providers/webhook';
import type { ProviderDatabase, ProviderTables } from './provider-database';
import { parseFakeEvent, type ProviderNetwork } from './provider-network';

const BILLING_PERIOD_MS = 30 * DAY_MS;
const CANCELLED_STATE: SubscriptionState = { status: 'cancelled', periodEnd: null, endsAtPeriodEnd: false };

type FakeCustomer = Selectable<ProviderTables['customers']>;

export class FakeBillingProvider implements BillingProvider {
  constructor(
    private readonly database: ProviderDatabase,
    private readonly network: ProviderNetwork,
    private readonly clock: Clock,
  ) {}

  async createCustomer({ idempotencyKey, businessId }: BusinessRegistration): Promise<string> {
    await this.network.simulateCall(businessId);
    const id = `customer_${idempotencyKey}`;
    await this.database
      .insertInto('customers')
      .values({ id, businessId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return id;
  }

  createUpgradeUrl(request: BillingPageRequest): Promise<string> {
    return this.createPageUrl('upgrade', request);
  }

  createManagementUrl(request: BillingPageRequest): Promise<string> {
    return this.createPageUrl('plan', request);
  }

  async getSubscriptionState(customerId: string): Promise<SubscriptionState | null> {
    const { status, periodEnd, endsAtPeriodEnd } = await this.simulateCall(customerId);
    return status && { status, periodEnd, endsAtPeriodEnd };
  }

  async endSubscription(customerId: string): Promise<void> {
    const { status } = await this.simulateCall(customerId);
    if (status) await this.cancelSubscription(customerId);
  }

  parseEvent(request: WebhookRequest): BillingEvent {
    return parseFakeEvent(request) as BillingEvent;
  }

  // The hosted pages and the tests use the methods below to act as the owner and the bank.

  async getCustomer(customerId: string): Promise<FakeCustomer> {
    const customer = await this.database
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', customerId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Customer', customerId));

    const { endsAtPeriodEnd, periodEnd } = customer;
    const hasEnded = endsAtPeriodEnd && periodEnd !== null && periodEnd <= this.clock.getCurrentTime();
    return hasEnded ? { ...customer, ...CANCELLED_STATE } : customer;
  }

  startPaidPeriod(customerId: string): Promise<void> {
    const periodEnd = addMilliseconds(this.clock.getCurrentTime(), BILLING_PERIOD_MS);
    return this.updateSubscription(customerId, { status: 'active', periodEnd, endsAtPeriodEnd: false });
  }

  cancelSubscription(customerId: string): Promise<void> {
    return this.updateSubscription(customerId, CANCELLED_STATE);
  }

  async updateSubscription(customerId: string, changes: Partial<SubscriptionState>): Promise<void> {
    const { businessId } = await this.getCustomer(customerId);
    await this.database.updateTable('customers').set(changes).where('id', '=', customerId).execute();
    await this.network.emitEvent(businessId, BILLING_WEBHOOK_PATH, { customerId });
  }

  private async createPageUrl(pageName: string, { customerId, returnUrl }: BillingPageRequest): Promise<string> {
    await this.simulateCall(customerId);
    await this.database.updateTable('customers').set({ returnUrl }).where('id', '=', customerId).execute();
    return `${this.network.serverUrl}/fake/${pageName}/${customerId}`;
  }

  private async simulateCall(customerId: string): Promise<FakeCustomer> {
    const customer = await this.getCustomer(customerId);
    await this.network.simulateCall(customer.businessId);
    return customer;
  }
}
