import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import { sql, type Insertable, type NotNull } from 'kysely';
import { runTransaction, type ServerContext, type WriteContext } from '../../context';
import type { PendingPushes } from '../../database/tables';
import { enqueueJobs, type Job } from '../../jobs/job';
import type { EmailMessage } from '../../providers/email-sender';
import type { AcceptedTicket, PushContent, PushTicket } from '../../providers/push-sender';
import { clearPushTokens } from '../users/push-token';
import { sendEmailJob } from './send-email';

const RECEIPT_LIFETIME_MS = DAY_MS;

/** A push for every device of one user. */
export interface UserPush {
  userId: string;
  content: PushContent;
  /** Sent if the push reaches no device. */
  fallbackEmail: EmailMessage | null;
}

interface DevicePush {
  push: UserPush;
  pushToken: string;
  ticket?: PushTicket;
}

export const sendPushesJob: Job<{ pushes: UserPush[] }> = {
  name: 'send-pushes',
  maxAttempts: 4,
  hasPersonalData: true,
  async run(serverContext, { pushes }) {
    const devicePushes = await listDevicePushes(serverContext, pushes);
    const messages = devicePushes.map(({ push, pushToken }) => ({ to: pushToken, ...push.content }));
    const tickets = await serverContext.pushSender.sendPushes(messages);

    const sentPushes = devicePushes.map((devicePush, index) => ({ ...devicePush, ticket: tickets[index] }));
    await runTransaction(serverContext, (context) => recordTickets(context, pushes, sentPushes));
  },
  handleFailure: (serverContext, { pushes }) =>
    runTransaction(serverContext, (context) => enqueueFallbackEmails(context, pushes)),
};

export function enqueueFallbackEmails(context: WriteContext, pushes: Pick<UserPush, 'fallbackEmail'>[]): Promise<void> {
  const emails = pushes.flatMap(({ fallbackEmail }) => fallbackEmail ?? []);
  return enqueueJobs(context, sendEmailJob, emails);
}

/** Reads the tokens at the time of sending, because a device can sign out or change accounts while a job waits. */
async function listDevicePushes({ database, clock }: ServerContext, pushes: UserPush[]): Promise<DevicePush[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select(['userId', 'pushToken'])
    .where('userId', '=', sql<string>`any(${pushes.map(({ userId }) => userId)})`)
    .where('expiresAt', '>', clock.getCurrentTime())
    .where('pushToken', 'is not', null)
    .$narrowType<{ pushToken: NotNull }>()
    .execute();

  return pushes.flatMap((push) =>
    sessions.filter(({ userId }) => userId === push.userId).map(({ pushToken }) => ({ push, pushToken })),
  );
}

async function recordTickets(context: WriteContext, pushes: UserPush[], sentPushes: DevicePush[]): Promise<void> {
  const unregisteredPushes = sentPushes.filter(({ ticket }) => ticket?.status === 'unregistered');
  const unregisteredTokens = unregisteredPushes.map(({ pushToken }) => pushToken);
  await clearPushTokens(context, unregisteredTokens);

  const pendingRows: Insertable<PendingPushes>[] = [];
  const failedPushes: UserPush[] = [];
  for (const push of pushes) {
    const tickets = listAcceptedTickets(sentPushes.filter((sentPush) => sentPush.push === push));
    if (tickets.length > 0) pendingRows.push(createPendingRow(push, tickets, context.now));
    else failedPushes.push(push);
  }

  if (pendingRows.length > 0) await context.transaction.insertInto('pendingPushes').values(pendingRows).execute();
  await enqueueFallbackEmails(context, failedPushes);
}

function listAcceptedTickets(sentPushes: DevicePush[]): AcceptedTicket[] {
  return sentPushes.flatMap(({ pushToken, ticket }) =>
    ticket?.status === 'accepted' ? [{ pushToken, receiptId: ticket.receiptId }] : [],
  );
}

function createPendingRow(
  { userId, content: { data }, fallbackEmail }: UserPush,
  tickets: AcceptedTicket[],
  now: Date,
): Insertable<PendingPushes> {
  return {
    userId,
    appointmentId: 'appointmentId' in data ? data.appointmentId : null,
    tickets: JSON.stringify(tickets),
    fallbackEmail,
    sentAt: now,
    expiresAt: addMilliseconds(now, RECEIPT_LIFETIME_MS),
  };
}
