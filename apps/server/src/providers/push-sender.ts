import type { PushData } from '@salon/api/push-data';

export interface PushContent {
  title: string;
  body: string;
  data: PushData;
}

export interface PushMessage extends PushContent {
  /** A push token. */
  to: string;
}

type PushFailure = 'unregistered' | 'failed';

/** `accepted` means only that the push service has queued the message. Its receipt gives the outcome. */
export type PushTicket = { status: 'accepted'; receiptId: string } | { status: PushFailure };

export interface AcceptedTicket {
  pushToken: string;
  receiptId: string;
}

export type PushReceipt = 'delivered' | PushFailure;

export interface PushSender {
  /** Returns one ticket per message, in the same order. Rejects if the push service is unavailable. */
  sendPushes(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Returns the receipts that are ready, by id. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
