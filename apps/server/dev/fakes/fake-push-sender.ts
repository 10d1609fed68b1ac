import { randomUUID } from 'node:crypto';
import type { PushMessage, PushReceipt, PushSender, PushTicket } from '../../src/providers/push-sender';

/** A push service that keeps its messages in memory. */
export class FakePushSender implements PushSender {
  /** Set to `false` to simulate an outage. */
  isAvailable = true;

  private readonly pushes: PushMessage[] = [];
  private readonly receipts = new Map<string, PushReceipt>();
  private readonly unregisteredTokens = new Map<string, 'ticket' | 'receipt'>();

  /** Simulates an uninstalled app, which the real service reports in either a ticket or a receipt. */
  unregisterToken(pushToken: string, reportedIn: 'ticket' | 'receipt'): void {
    this.unregisteredTokens.set(pushToken, reportedIn);
  }

  /** Lists the delivered pushes, oldest first, optionally for one `pushToken`. */
  listPushes(pushToken?: string): PushMessage[] {
    return this.pushes.filter(({ to }) => !pushToken || to === pushToken);
  }

  sendPushes(messages: PushMessage[]): Promise<PushTicket[]> {
    if (!this.isAvailable) return Promise.reject(new Error('Simulated outage'));
    return Promise.resolve(messages.map((message) => this.deliverPush(message)));
  }

  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    const requestedIds = new Set(receiptIds);
    return Promise.resolve(new Map([...this.receipts].filter(([id]) => requestedIds.has(id))));
  }

  private deliverPush(message: PushMessage): PushTicket {
    const reportedIn = this.unregisteredTokens.get(message.to);
    if (reportedIn === 'ticket') return { status: 'unregistered' };

    const receiptId = randomUUID();
    this.receipts.set(receiptId, reportedIn ? 'unregistered' : 'delivered');
    if (!reportedIn) this.pushes.push(message);
    return { status: 'accepted', receiptId };
  }
}
