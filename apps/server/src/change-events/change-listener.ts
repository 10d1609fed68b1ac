import type { ChangeEvent } from '@salon/api/change-events';
import pg from 'pg';
import type { ServerContext } from '../context';
import { CHANGE_CHANNEL, type ChangeNotification } from './publish-change';

/** A trigger on `sessions` sends the id of each deleted row. */
const ENDED_SESSION_CHANNEL = 'ended_sessions';

export interface Subscriber {
  businessId: string;
  sessionId: string;
  onChange: (event: ChangeEvent) => void;
  onSessionEnded: () => void;
  /** The database connection ended, so later changes will not arrive. */
  onInterrupted: () => void;
}

/** Distributes PostgreSQL notifications to the subscribers in this process, over one connection. */
export class ChangeListener {
  private readonly subscribersByBusinessId = new Map<string, Set<Subscriber>>();
  private connection: Promise<pg.Client> | undefined;

  constructor(private readonly context: ServerContext) {}

  /** Resolves when the process is listening. Connects on first use and after an interruption. */
  async ensureConnected(): Promise<void> {
    this.connection ??= this.openConnection();
    await this.connection;
  }

  addSubscriber(subscriber: Subscriber): void {
    const subscribers = this.subscribersByBusinessId.get(subscriber.businessId) ?? new Set();
    this.subscribersByBusinessId.set(subscriber.businessId, subscribers.add(subscriber));
  }

  removeSubscriber(subscriber: Subscriber): void {
    const subscribers = this.subscribersByBusinessId.get(subscriber.businessId);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByBusinessId.delete(subscriber.businessId);
  }

  async close(): Promise<void> {
    const client = await this.connection;
    await client?.end();
  }

  private async openConnection(): Promise<pg.Client> {
    const client = new pg.Client(this.context.pool.options);
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === ENDED_SESSION_CHANNEL) this.dispatchSessionEnd(payload);
      else this.dispatchChange(JSON.parse(payload) as ChangeNotification);
    });
    client.on('error', (error) => this.context.logger.warn({ err: error }, 'LISTEN connection lost'));
    client.once('end', () => this.interruptSubscribers());
    await client.connect();
    try {
      await client.query(`listen ${CHANGE_CHANNEL}; listen ${ENDED_SESSION_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    return client;
  }

  private dispatchChange({ businessId, events }: ChangeNotification): void {
    for (const subscriber of this.subscribersByBusinessId.get(businessId) ?? []) {
      for (const event of events) subscriber.onChange(event);
    }
  }

  private dispatchSessionEnd(sessionId: string): void {
    for (const subscriber of this.listSubscribers()) {
      if (subscriber.sessionId === sessionId) subscriber.onSessionEnded();
    }
  }

  private interruptSubscribers(): void {
    this.connection = undefined;
    for (const subscriber of this.listSubscribers()) subscriber.onInterrupted();
  }

  private listSubscribers(): Subscriber[] {
    return [...this.subscribersByBusinessId.values()].flatMap((subscribers) => [...subscribers]);
  }
}
