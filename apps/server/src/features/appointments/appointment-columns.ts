import { calculateCancellationDeadline } from '@salon/domain/cancellation';
import { calculateReminderTime } from '../notifications/send-reminders';
import type { ServiceTiming } from '@salon/domain/service-timing';
import { sumBy } from '@salon/domain/sum-by';
import type { Insertable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { Appointments } from '../../database/tables';
import { createRandomToken } from '../../secrets';
import { calculateTimeColumns } from './time-columns';

/** Returns the columns of a new appointment that follow from its business, services and start. */
export function createAppointmentColumns(
  { business, now }: BusinessWriteContext,
  services: readonly (ServiceTiming & { priceCents: number })[],
  start: Date,
): Omit<Insertable<Appointments>, 'staffId' | 'status' | 'source'> {
  return {
    ...calculateTimeColumns(services, start),
    businessId: business.id,
    priceCents: sumBy(services, (service) => service.priceCents),
    managementToken: createRandomToken(),
    cancelCutoffHours: business.cancelCutoffHours,
    cancellationDeadline: calculateCancellationDeadline(start, business.cancelCutoffHours),
    reminderDueAt: calculateReminderTime(start, now),
    createdAt: now,
    updatedAt: now,
  };
}
