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
export async function insertAppointment(context: BusinessWriteContext, input: AppointmentInput): Promise<string> {
  const id = input.id ?? randomUUID();
  await insertAppointmentRows(context, [{ ...input, id }]);
  await publishAppointmentChange(context, { id, clientId: input.clientId ?? null });
  return id;
}

/** Writes both tables in one statement, which saves round trips while the business lock is held. */
export async function insertAppointmentRows(
  context: BusinessWriteContext,
  inputs: (AppointmentInput & { id: string })[],
): Promise<void> {
  if (inputs.length === 0) return;

  const appointments = inputs.map(({ services, start, ...columns }) => ({
    ...createAppointmentColumns(context, services, start),
    ...columns,
  }));
  const serviceLines = inputs.flatMap(({ id: appointmentId, services }) =>
    services.map((service, lineIndex) => ({ ...toServiceLine(service), appointmentId, lineIndex })),
  );
  await context.transaction
    .with('insertedLines', (creator) => creator.insertInto('appointmentServices').values(serviceLines))
    .insertInto('appointments')
    .values(appointments)
    .execute();
}
