import { splitIntoBatches } from '../../batches';
import type { WriteContext } from '../../context';
import { enqueueJobs, type JobOptions } from '../../jobs/job';
import type { EmailMessage } from '../../providers/email-sender';
import type { PushContent } from '../../providers/push-sender';
import type { Recipient } from './recipients';
import { sendEmailJob } from './send-email';
import { sendPushesJob, type UserPush } from './send-pushes';

// With up to four devices per user, a job is one request to the push service, so its retry repeats no push.
const MAX_USERS_PER_PUSH_JOB = 25;

/** The same content, rendered for each channel. */
export interface Message {
  email: EmailMessage;
  push: PushContent;
}

export interface Notification {
  recipient: Recipient;
  message: Message;
  channels: 'push_and_email' | 'push_or_email' | 'push_only' | 'email_only';
}

/** Enqueues the e-mails and the pushes as separate jobs, so that a retry of one repeats no other. */
export async function enqueueNotifications(
  context: WriteContext,
  notifications: Notification[],
  options?: JobOptions,
): Promise<void> {
  const emails: EmailMessage[] = [];
  const pushes: UserPush[] = [];
  for (const { recipient, message, channels } of notifications) {
    const userId = recipient.hasPushToken && channels !== 'email_only' ? recipient.id : undefined;
    const fallbackEmail = userId && channels === 'push_or_email' ? message.email : null;
    if (userId) pushes.push({ userId, content: message.push, fallbackEmail });
    if (channels !== 'push_only' && !fallbackEmail) emails.push(message.email);
  }

  const pushPayloads = splitIntoBatches(pushes, MAX_USERS_PER_PUSH_JOB).map((batch) => ({ pushes: batch }));
  await enqueueJobs(context, sendPushesJob, pushPayloads, options);
  await enqueueJobs(context, sendEmailJob, emails, options);
}
