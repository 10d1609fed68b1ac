import { sql } from 'kysely';
import type { WriteContext } from '../../context';
import { appointmentSnapshotJson } from './appointment-snapshot';
import { enqueueNotifications } from './notification';
import { createOwnerMessage, type OwnerEvent } from './owner-message';
import { selectHasPushToken } from './recipients';

export async function notifyOwner(context: WriteContext, event: OwnerEvent): Promise<void> {
  const [{ id: appointmentId, business }] = event.appointments;
  // The name is not in the snapshot, so that a message about a deleted client does not repeat it.
  const clientName = sql<string | null>`(
    select coalesce(attendee_name, contact_name, (select name from clients where id = client_id))
    from appointments
    where id = ${appointmentId}
  )`;
  const owner = await context.transaction
    .selectFrom('users')
    .innerJoin('businesses', 'businesses.ownerId', 'users.id')
    .selectAll('users')
    .select([selectHasPushToken(context.now).as('hasPushToken'), clientName.as('clientName')])
    .where('businesses.id', '=', business.id)
    .executeTakeFirst();
  if (!owner) return;

  const isEnabledByType = {
    confirmed: owner.notifyNewBookings,
    moved: owner.notifyBookingChanges,
    cancelled: owner.notifyBookingChanges,
    refund_failed: true,
  };
  if (!isEnabledByType[event.type]) return;

  const message = createOwnerMessage(owner, event, owner.clientName);
  const channels = event.actor === 'owner' ? 'push_only' : 'push_or_email';
  await enqueueNotifications(context, [{ recipient: owner, message, channels }]);
}

export async function notifyOwnerOfFailedRefund(
  context: WriteContext,
  appointmentId: string,
  failedRefundCents: number,
): Promise<void> {
  const { snapshot } = await context.transaction
    .selectFrom('appointments')
    .select(appointmentSnapshotJson.as('snapshot'))
    .where('id', '=', appointmentId)
    .executeTakeFirstOrThrow();
  await notifyOwner(context, { type: 'refund_failed', actor: 'system', appointments: [snapshot], failedRefundCents });
}
