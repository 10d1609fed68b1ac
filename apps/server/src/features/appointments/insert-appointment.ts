import type { ServiceLine } from '@salon/api/routes/appointments';
import type { Insertable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import { insertRows } from '../../database/insert-rows';
import type { Appointments } from '../../database/tables';
import { createAppointmentColumns } from './appointment-columns';
import { publishAppointmentChange } from './publish-appointment-change';

type AppointmentColumns = Insertable<Appointments>;

export interface AppointmentInput extends Partial<AppointmentColumns> {
  id: string;
  services: readonly ServiceLine[];
  start: Date;
  staffId: string;
  status: AppointmentColumns['status'];
  source: AppointmentColumns['source'];
}

/**
 * Stores an appointment whose time the caller has checked. It sends no confirmation.
 * It starts its inserts before any `await`, so a concurrent step that starts after it finds the appointment.
 */
export async function insertAppointment(context: BusinessWriteContext, input: AppointmentInput): Promise<void> {
  await Promise.all([
    insertAppointmentRows(context, [input]),
    publishAppointmentChange(context, { id: input.id, clientId: input.clientId ?? null }),
  ]);
}

/** Like `insertAppointment`, for several appointments and without publishing the change. */
export async function insertAppointmentRows(context: BusinessWriteContext, inputs: AppointmentInput[]): Promise<void> {
  const appointments = inputs.map(({ services, start, ...columns }) => ({
    ...createAppointmentColumns(context, services, start),
    ...columns,
  }));
  const serviceLines = inputs.flatMap(({ id: appointmentId, services }) =>
    services.map((service, lineIndex) => ({ ...service, appointmentId, lineIndex })),
  );
  await Promise.all([
    insertRows(context.transaction, 'appointments', appointments),
    insertRows(context.transaction, 'appointmentServices', serviceLines),
  ]);
}
