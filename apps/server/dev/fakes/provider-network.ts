import { createHmac } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Selectable } from 'kysely';
import { ProviderError } from '../../src/providers/provider-error';
import { InvalidSignatureError, type WebhookRequest } from '../../src/providers/webhook';
import type { ProviderBehavior, ProviderDatabase, ProviderTables } from './provider-database';

const DEFAULT_BEHAVIOR: ProviderBehavior = {
  availability: 'available',
  isWithholdingEvents: false,
  refundOutcome: 'succeeded',
};
const CALL_TIMEOUT_MS = 12_000;
const POLL_INTERVAL_MS = 50;
const SIGNATURE_HEADER = 'fake-signature';

type EventRow = Selectable<ProviderTables['events']>;

/** The connection between the server and the fake providers: calls that can fail, and events that can be lost. */
export class ProviderNetwork {
  constructor(
    private readonly database: ProviderDatabase,
    /** The origin of both the webhook endpoints and the hosted pages. */
    readonly serverUrl: string,
  ) {}

  async getBehavior(businessId: string): Promise<ProviderBehavior> {
    const behavior = await this.database
      .selectFrom('behaviors')
      .select(['availability', 'isWithholdingEvents', 'refundOutcome'])
      .where('businessId', '=', businessId)
      .executeTakeFirst();
    return behavior ?? DEFAULT_BEHAVIOR;
  }

  async setBehavior(businessId: string, changes: Partial<ProviderBehavior>): Promise<void> {
    const row = { ...(await this.getBehavior(businessId)), ...changes, businessId };
    await this.database
      .insertInto('behaviors')
      .values(row)
      .onConflict((conflict) => conflict.column('businessId').doUpdateSet(row))
      .execute();
  }

  /** Each call to a fake provider starts with this, and fails or hangs here if the behavior says so. */
  async simulateCall(businessId: string): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < CALL_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      const { availability } = await this.getBehavior(businessId);
      if (availability === 'available') return;
      if (availability === 'failing') throw new ProviderError('Simulated outage');
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new ProviderError(`Simulated timeout after ${CALL_TIMEOUT_MS} ms`);
  }

  async emitEvent(businessId: string, path: string, payload: object): Promise<void> {
    const event = await this.storeEvent(businessId, path, payload);
    const { isWithholdingEvents } = await this.getBehavior(businessId);
    if (!isWithholdingEvents) await this.deliverEvent(event);
  }

  /** Stores an event without delivering it. */
  storeEvent(businessId: string, path: string, payload: object): Promise<EventRow> {
    return this.database
      .insertInto('events')
      .values({ businessId, path, body: JSON.stringify(payload) })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Lists the events of a business, oldest first. */
  listEvents(businessId: string): Promise<EventRow[]> {
    return this.database.selectFrom('events').selectAll().where('businessId', '=', businessId).orderBy('id').execute();
  }

  /** An event that the endpoint does not acknowledge stays undelivered. */
  async deliverEvent({ id, path, body }: EventRow): Promise<void> {
    const response = await fetch(this.serverUrl + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(body) },
      body,
    });
    await response.body?.cancel();
    if (!response.ok) return;

    await this.database.updateTable('events').set({ isDelivered: true }).where('id', '=', id).execute();
  }

  async deliverWithheldEvents(businessId: string): Promise<void> {
    for (const event of await this.listEvents(businessId)) {
      if (!event.isDelivered) await this.deliverEvent(event);
    }
  }
}

export function parseFakeEvent({ body, headers }: WebhookRequest): unknown {
  if (headers[SIGNATURE_HEADER] !== signBody(body)) {
    throw new InvalidSignatureError(`The ${SIGNATURE_HEADER} header does not match the body`);
  }
  return JSON.parse(body.toString());
}

function signBody(body: string | Buffer): string {
  return createHmac('sha256', 'fake-webhook-secret').update(body).digest('hex');
}
