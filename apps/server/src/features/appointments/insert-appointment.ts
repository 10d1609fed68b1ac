import { randomUUID } from 'node:crypto';
import type { Service } from '@salon/api/routes/services';
import { calculateCancellationDeadline } from '@salon/domain/cancellation';
import { sumBy } from '@salon/domain/sum-by';
import type { Insertable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { Appointments } from '../../database/tables';
import { createRandomToken } from '../../secrets';
import { calculateReminderTime } from '../notifications/send-reminders';
import { toServiceLine } from '../services/service-lines';
import { publishAppointmentChange } from './publish-appointment-change';
import { calculateTimeColumns } from './time-columns';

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
  const { transaction, business, now } = context;
  const appointmentId = columns.id ?? randomUUID();
  const serviceLines = services.map((service, lineIndex) => ({ ...toServiceLine(service), appointmentId, lineIndex }));

  // One statement for both tables saves a round trip while the business lock is held.
  const appointment = await transaction
    .with('insertedLines', (creator) => creator.insertInto('appointmentServices').values(serviceLines))
    .insertInto('appointments')
    .values({
      reminderDueAt: calculateReminderTime(start, now),
      ...columns,
      ...calculateTimeColumns(services, start),
      id: appointmentId,
      businessId: business.id,
      priceCents: sumBy(services, (service) => service.priceCents),
      managementToken: createRandomToken(),
      cancelCutoffHours: business.cancelCutoffHours,
      cancellationDeadline: calculateCancellationDeadline(start, business.cancelCutoffHours),
      createdAt: now,
      updatedAt: now,
    })
    .returning(['id', 'clientId'])
    .executeTakeFirstOrThrow();

  await publishAppointmentChange(context, appointment);
  return appointment.id;
}
