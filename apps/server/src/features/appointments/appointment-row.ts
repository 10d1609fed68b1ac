import { ApiError, createNotFoundError } from '@salon/api/errors';
import type { ServiceLine } from '@salon/api/routes/appointments';
import { isActionAllowed, type AppointmentAction } from '@salon/domain/appointment-status';
import type { Selectable, Updateable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { Appointments } from '../../database/tables';
import { serviceLinesJson } from '../services/service-lines';
import { publishAppointmentChange } from './publish-appointment-change';

export interface AppointmentRow extends Selectable<Appointments> {
  services: ServiceLine[];
}

export function getAppointmentRow(
  { transaction, business }: BusinessWriteContext,
  appointmentId: string,
): Promise<AppointmentRow> {
  return transaction
    .selectFrom('appointments')
    .selectAll()
    .select(serviceLinesJson.as('services'))
    .where('id', '=', appointmentId)
    .where('businessId', '=', business.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Appointment', appointmentId));
}

export function assertActionAllowed(action: AppointmentAction, { id, status }: AppointmentRow): void {
  if (!isActionAllowed(action, status)) {
    throw new ApiError(
      'invalid_transition',
      `Action "${action}" is not allowed for appointment ${id} with status "${status}"`,
    );
  }
}

export async function updateAppointmentRow(
  context: BusinessWriteContext,
  appointment: AppointmentRow,
  changes: Updateable<Appointments>,
): Promise<void> {
  await context.transaction
    .updateTable('appointments')
    .set({ ...changes, updatedAt: context.now })
    .where('id', '=', appointment.id)
    .execute();
  await publishAppointmentChange(context, appointment);
}
