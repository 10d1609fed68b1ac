import { PUSH_CHANNEL_ID } from '@salon/api/push-data';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { Logger } from 'pino';
import { Agent, type Dispatcher } from 'undici';
import type { PushMessage, PushSender } from '../providers/push-sender';

const REQUEST_TIMEOUT_MS = 10_000;

interface ExpoPushOptions {
  logger: Logger;
  /** Needed if the Expo project has enhanced push security turned on. */
  accessToken?: string;
  httpAgent?: Dispatcher;
}

export function createExpoPushSender({
  logger,
  accessToken,
  httpAgent = new Agent({ headersTimeout: REQUEST_TIMEOUT_MS, bodyTimeout: REQUEST_TIMEOUT_MS }),
}: ExpoPushOptions): PushSender {
  const expo = new Expo({ accessToken, httpAgent });

  function classifyError({ details }: ExpoPushErrorReceipt): 'unregistered' | 'failed' {
    if (details?.error === 'DeviceNotRegistered') return 'unregistered';
    logger.error({ code: details?.error }, 'Push failed');
    return 'failed';
  }

  return {
    async sendPushes(messages) {
      const chunks = expo.chunkPushNotifications(messages.map(toExpoMessage));
      const requests = chunks.map((chunk) => expo.sendPushNotificationsAsync(chunk));
      const tickets = (await Promise.all(requests).catch(throwRedactedError)).flat();
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : { status: classifyError(ticket) },
      );
    },

    async getReceipts(receiptIds) {
      const chunks = expo.chunkPushNotificationReceiptIds(receiptIds);
      const requests = chunks.map((chunk) => expo.getPushNotificationReceiptsAsync(chunk));
      const responses = await Promise.all(requests).catch(throwRedactedError);
      const receipts = responses.flatMap((receiptsById) => Object.entries(receiptsById));
      return new Map(
        receipts.map(([id, receipt]) => [id, receipt.status === 'ok' ? 'delivered' : classifyError(receipt)]),
      );
    },
  };
}

function toExpoMessage(message: PushMessage): ExpoPushMessage {
  // At normal priority, Android delays a push until the phone wakes up.
  return { ...message, channelId: PUSH_CHANNEL_ID, priority: 'high', sound: 'default' };
}

/** The original message can quote a push token, which must not reach the log. */
function throwRedactedError(error: unknown): never {
  const { code, statusCode, cause } = error as { code?: string; statusCode?: number; cause?: { code?: string } };
  throw new Error(`Expo push request failed (code: ${code ?? cause?.code}, statusCode: ${statusCode})`);
}
