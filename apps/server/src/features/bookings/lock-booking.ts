import type { BusinessWriteContext, WriteContext } from '../../context';
import { lockBusiness } from '../../database/locks';
import { getAppointmentRow, type AppointmentRow } from '../appointments/appointment-row';
import { createBookingNotFoundError } from './read-bookings';

/** Locks the business of the appointment that `managementToken` gives access to. */
export async function lockBooking(
  writeContext: WriteContext,
  managementToken: string,
): Promise<{ context: BusinessWriteContext; appointment: AppointmentRow }> {
  const { id, businessId } = await writeContext.transaction
    .selectFrom('appointments')
    .select(['id', 'businessId'])
    .where('managementToken', '=', managementToken)
    .executeTakeFirstOrThrow(createBookingNotFoundError);

  const context = { ...writeContext, business: await lockBusiness(writeContext.transaction, businessId) };
  return { context, appointment: await getAppointmentRow(context, id) };
}
