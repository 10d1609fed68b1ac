import type { Selectable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { Appointments } from '../../database/tables';
import { publishAppointmentChange } from './publish-appointment-change';

/**
 * The only place where a new appointment is announced: when it is stored as confirmed, or when its payment arrives.
 * `source` tells whether the client or the owner booked it.
 */
export function publishConfirmation(
  context: BusinessWriteContext,
  appointment: Pick<Selectable<Appointments>, 'id' | 'clientId' | 'source'>,
): Promise<void> {
  return publishAppointmentChange(context, appointment);
}
