import type { WriteContext } from '../../context';
import { createClientMessage, type ClientEvent } from './client-message';
import { enqueueNotifications } from './notification';
import { createGuestRecipient, getAccountsByEmail } from './recipients';

export async function notifyClient(context: WriteContext, event: ClientEvent): Promise<void> {
  const [{ id: appointmentId, recipientEmail, contactLocale }] = event.appointments;
  if (!recipientEmail || isCorrectionOfPast(event)) return;

  const account = (await getAccountsByEmail(context, [recipientEmail])).get(recipientEmail);
  if (account) await discardReminderFallback(context, { userId: account.id, appointmentId });

  const recipient = account ?? createGuestRecipient(recipientEmail, contactLocale);
  const message = createClientMessage(context, recipient, event);
  await enqueueNotifications(context, [{ recipient, message, channels: 'push_and_email' }]);
}

/** The owner can record, move or cancel a visit after it has started, which needs no message to the client. */
function isCorrectionOfPast({ appointments, previousStartAt }: ClientEvent): boolean {
  const [{ updatedAt, pendingRefundCents }] = appointments;
  const starts = appointments.map(({ startAt }) => startAt);
  if (previousStartAt) starts.push(previousStartAt);
  return pendingRefundCents === 0 && starts.every((start) => new Date(start) <= new Date(updatedAt));
}

/** A late receipt must not send a reminder for a time that has since been moved or cancelled. */
async function discardReminderFallback(
  { transaction }: WriteContext,
  key: { userId: string; appointmentId: string },
): Promise<void> {
  await transaction
    .updateTable('pendingPushes')
    .set({ fallbackEmail: null })
    .where((expression) => expression.and(key))
    .execute();
}
