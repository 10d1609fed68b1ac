import type { Actor } from '@salon/domain/appointment-status';
import { sql } from 'kysely';
import { runTransaction, type WriteContext } from '../../context';
import { enqueueSelectedJobs, type Job } from '../../jobs/job';
import { appointmentSnapshotJson, type AppointmentGroup } from '../notifications/appointment-snapshot';
import { notifyClient } from '../notifications/notify-client';
import { notifyOwner } from '../notifications/notify-owner';
import { tryConsumeOwnerMessageLimits } from '../notifications/owner-message-limits';
import { endBookedEntries } from '../waitlist/end-waitlist-entries';

interface AppointmentEvent {
  type: 'confirmed' | 'moved' | 'cancelled' | 'business_deleted' | 'late_payment';
  actor: Actor;
  /** Set for `moved`, in ISO 8601. */
  previousStartAt?: string;
}

/** Does what follows from a change after its commit, which keeps that work out of the business lock. */
export const processAppointmentEventJob: Job<{ event: AppointmentEvent; appointments: AppointmentGroup }> = {
  name: 'process-appointment-event',
  maxAttempts: 10,
  hasPersonalData: true,
  run: (serverContext, { event, appointments }) =>
    runTransaction(serverContext, async (context) => {
      const { type } = event;
      if (type === 'confirmed' || type === 'moved') await endBookedEntries(context, appointments);
      if (type === 'confirmed' || type === 'moved' || type === 'cancelled') {
        await notifyOwner(context, { ...event, type, appointments });
      }
      const [appointment] = appointments;
      if (event.actor === 'owner' && !(await tryConsumeOwnerMessageLimits(context, appointment))) {
        return serverContext.logger.warn({ businessId: appointment.business.id }, 'Message limit reached');
      }
      await notifyClient(context, { ...event, appointments });
    }),
};

/**
 * Enqueues one event per appointment or series, in a single statement. Call it after the change and before erasing
 * contact details, because it captures the appointments and their recipients as they are now.
 */
export async function enqueueAppointmentEvents(
  context: WriteContext,
  appointmentIds: string[],
  event: AppointmentEvent,
): Promise<void> {
  if (appointmentIds.length === 0) return;

  const payloadQuery = sql`
    select json_build_object(
      'event', ${JSON.stringify(event)}::json,
      'appointments', json_agg(${appointmentSnapshotJson} order by start_at)
    )
    from appointments
    -- The subquery hides the array's length, without which PostgreSQL would plan this statement on every call.
    where id = any((select ${appointmentIds}::uuid[])::uuid[])
    group by coalesce(series_id, id)
  `;
  await enqueueSelectedJobs(context, processAppointmentEventJob, payloadQuery);
}
