import type { Actor } from '@salon/domain/appointment-status';
import { calculateCancellationDeadline, calculateDeadlineAfterOwnerMove } from '@salon/domain/cancellation';
import type { BusinessWriteContext } from '../../context';
import { calculateReminderTime } from '../notifications/send-reminders';
import { enqueueAppointmentEvents } from './appointment-events';
import { updateAppointmentRow, type AppointmentRow } from './appointment-row';
import { calculateTimeColumns } from './time-columns';

interface NewTime {
  start: Date;
  staffId: string;
  actor: Actor;
}

/** The only place where an appointment gets another start time. The caller has checked that time. */
export async function rescheduleAppointment(
  context: BusinessWriteContext,
  appointment: AppointmentRow,
  { start, staffId, actor }: NewTime,
): Promise<void> {
  const cancellationDeadline =
    actor === 'owner'
      ? calculateDeadlineAfterOwnerMove(start, appointment.cancelCutoffHours, context.now)
      : calculateCancellationDeadline(start, appointment.cancelCutoffHours);

  await updateAppointmentRow(context, appointment, {
    ...calculateTimeColumns(appointment.services, start),
    staffId,
    cancellationDeadline,
    calendarSequence: appointment.calendarSequence + 1,
    reminderSent: false,
    reminderDueAt: calculateReminderTime(start, context.now),
  });

  const previousStartAt = appointment.startAt.toISOString();
  await enqueueAppointmentEvents(context, [appointment.id], { type: 'moved', actor, previousStartAt });
}
