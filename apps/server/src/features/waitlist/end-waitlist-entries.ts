import { createNotFoundError } from '@salon/api/errors';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext, WriteContext } from '../../context';
import type { AppointmentGroup } from '../notifications/appointment-snapshot';
import type { WaitlistFilter } from './waitlist-row';

export async function leaveWaitlist(context: WriteContext, token: string): Promise<void> {
  await deleteEntries(context, (expression) => expression('token', '=', token));
}

export async function removeWaitlistEntry(context: BusinessWriteContext, id: string): Promise<void> {
  const deletedCount = await deleteEntries(context, (expression) =>
    expression.and({ id, businessId: context.business.id }),
  );
  if (deletedCount === 0) throw createNotFoundError('Waitlist entry', id);
}

export async function deleteEntriesOfAddress(context: BusinessWriteContext, email: string): Promise<void> {
  await deleteEntries(context, (expression) => expression.and({ email, businessId: context.business.id }));
}

/** Ends the entries for the days on which their client, known by e-mail address or phone, now has an appointment. */
export async function endBookedEntries(context: WriteContext, appointments: AppointmentGroup): Promise<void> {
  const [{ id, business, recipientEmail, updatedAt }] = appointments;
  const dates = appointments.map(({ startAt }) => toLocalDate(new Date(startAt)));
  const clientPhone = context.transaction
    .selectFrom('appointments')
    .innerJoin('clients', 'clients.id', 'appointments.clientId')
    .select('clients.phone')
    .where('appointments.id', '=', id);

  await deleteEntries(context, (expression) =>
    expression('businessId', '=', business.id)
      .and('date', 'in', dates)
      .and('createdAt', '<=', new Date(updatedAt))
      .and(expression('email', '=', recipientEmail).or('phone', '=', clientPhone)),
  );
}

/** Returns the number of deleted entries. */
async function deleteEntries(context: WriteContext, filter: WaitlistFilter): Promise<number> {
  const { transaction } = context;
  const entries = await transaction
    .deleteFrom('waitlistEntries')
    .where(filter)
    .returning(['id', 'businessId'])
    .execute();
  for (const { id, businessId } of entries) {
    await publishChange({ transaction, business: { id: businessId } }, { resource: 'waitlist', id });
  }
  return entries.length;
}
