import { addMilliseconds, MINUTE_MS } from '@salon/domain/duration';
import { sql } from 'kysely';
import { runTransaction, type WriteContext } from '../../context';
import type { ScheduledJob } from '../../jobs/job';
import type { AcceptedTicket, PushReceipt } from '../../providers/push-sender';
import { clearPushTokens } from '../users/push-token';
import { enqueueFallbackEmails } from './send-pushes';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

export const checkPushReceiptsJob: ScheduledJob = {
  name: 'check-push-receipts',
  cronPattern: '*/5 * * * *',
  async run(serverContext) {
    const { database, clock, pushSender } = serverContext;
    const pushes = await database
      .selectFrom('pendingPushes')
      .select(['id', 'tickets'])
      .where('sentAt', '<=', addMilliseconds(clock.getCurrentTime(), -RECEIPT_DELAY_MS))
      .execute();
    if (pushes.length === 0) return;

    const receiptIds = pushes.flatMap(({ tickets }) => tickets.map(({ receiptId }) => receiptId));
    const receipts = await pushSender.getReceipts(receiptIds);
    await runTransaction(serverContext, (context) => applyReceipts(context, pushes, receipts));
  },
};

async function applyReceipts(
  context: WriteContext,
  pushes: { id: string; tickets: AcceptedTicket[] }[],
  receipts: Map<string, PushReceipt>,
): Promise<void> {
  const unregisteredTokens = pushes
    .flatMap(({ tickets }) => tickets)
    .filter(({ receiptId }) => receipts.get(receiptId) === 'unregistered')
    .map(({ pushToken }) => pushToken);
  await clearPushTokens(context, unregisteredTokens);

  const deliveredIds: string[] = [];
  const failedIds: string[] = [];
  for (const { id, tickets } of pushes) {
    const outcomes = tickets.map(({ receiptId }) => receipts.get(receiptId));
    if (outcomes.includes(undefined)) continue;
    if (outcomes.includes('delivered')) deliveredIds.push(id);
    else failedIds.push(id);
  }

  const deleteQuery = context.transaction.deleteFrom('pendingPushes');
  await deleteQuery.where('id', '=', sql<string>`any(${deliveredIds})`).execute();
  // Of two concurrent runs, only the one that deletes a row sends its e-mail.
  const failedPushes = await deleteQuery
    .where('id', '=', sql<string>`any(${failedIds})`)
    .returning('fallbackEmail')
    .execute();
  await enqueueFallbackEmails(context, failedPushes);
}
