import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import { sql } from 'kysely';
import { runTransaction, type WriteContext } from '../../context';
import type { ScheduledJob } from '../../jobs/job';
import { appointmentSnapshotJson, type AppointmentSnapshot } from './appointment-snapshot';
import { createClientMessage } from './client-message';
import { enqueueNotifications, type Notification } from './notification';
import { createGuestRecipient, getAccountsByEmail } from './recipients';

const REMINDER_LEAD_TIME_MS = DAY_MS;
// Rendering a batch blocks the event loop, so batches are small.
const BATCH_SIZE = 100;

/** Returns `null` for an appointment that is booked or moved less than 24 hours ahead. */
export function calculateReminderTime(start: Date, now: Date): Date | null {
  const reminderTime = addMilliseconds(start, -REMINDER_LEAD_TIME_MS);
  return reminderTime >= now ? reminderTime : null;
}

export const sendRemindersJob: ScheduledJob = {
  name: 'send-reminders',
  cronPattern: '* * * * *',
  async run(serverContext) {
    let claimedCount: number;
    do {
      claimedCount = await runTransaction(serverContext, enqueueReminderBatch);
    } while (claimedCount === BATCH_SIZE);
  },
};

/** Returns the number of appointments in the batch. */
async function enqueueReminderBatch(context: WriteContext): Promise<number> {
  const appointments = await claimDueAppointments(context);
  const emails = appointments.flatMap(({ recipientEmail }) => recipientEmail ?? []);
  const accountsByEmail = await getAccountsByEmail(context, emails);

  const notifications: Notification[] = [];
  for (const appointment of appointments) {
    if (!appointment.recipientEmail) continue;
    const account = accountsByEmail.get(appointment.recipientEmail);
    if (account && !account.notifyReminders) continue;

    const recipient = account ?? createGuestRecipient(appointment.recipientEmail, appointment.contactLocale);
    const message = createClientMessage(context, recipient, { type: 'reminder', appointments: [appointment] });
    notifications.push({ recipient, message, channels: 'push_or_email' });
  }

  await enqueueNotifications(context, notifications, { isLowPriority: true });
  return appointments.length;
}

/** The flag commits together with the jobs, and `skip locked` gives each appointment to one process. */
async function claimDueAppointments({ transaction, now }: WriteContext): Promise<AppointmentSnapshot[]> {
  const { rows } = await sql<{ snapshot: AppointmentSnapshot }>`
    update appointments
    set reminder_sent = true
    where id = any(array(
      select id
      from appointments
      where status = 'confirmed' and not reminder_sent and reminder_due_at <= ${now}
        -- The appointment has not started.
        and reminder_due_at > ${addMilliseconds(now, -REMINDER_LEAD_TIME_MS)}
      order by reminder_due_at
      limit ${sql.lit(BATCH_SIZE)}
      for no key update skip locked
    ))
    returning ${appointmentSnapshotJson} as snapshot
  `.execute(transaction);
  return rows.map(({ snapshot }) => snapshot);
}
