import { randomUUID } from 'node:crypto';
import type { Service } from '@salon/api/routes/services';
import type { Insertable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { Appointments } from '../../database/tables';
import { toServiceLine } from '../services/service-lines';
import { createAppointmentColumns } from './appointment-columns';
import { publishAppointmentChange } from './publish-appointment-change';

type AppointmentColumns = Insertable<Appointments>;

type AppointmentInput = { services: Service[]; start: Date } & Pick<
  AppointmentColumns,
  'staffId' | 'status' | 'source'
> &
  Partial<AppointmentColumns>;

/** Stores an appointment whose time the caller has checked, and returns its id. It sends no confirmation. */
export async function insertAppointment(
  context: BusinessWriteContext,
  { services, start, ...columns }: AppointmentInput,
): Promise<string> {
  const appointmentId = columns.id ?? randomUUID();
  const serviceLines = services.map((service, lineIndex) => ({ ...toServiceLine(service), appointmentId, lineIndex }));

  // One statement for both tables saves a round trip while the business lock is held.
  const appointment = await context.transaction
    .with('insertedLines', (creator) => creator.insertInto('appointmentServices').values(serviceLines))
    .insertInto('appointments')
    .values({ ...createAppointmentColumns(context, services, start), ...columns, id: appointmentId })
    .returning(['id', 'clientId'])
    .executeTakeFirstOrThrow();

  await publishAppointmentChange(context, appointment);
  return appointment.id;
}
