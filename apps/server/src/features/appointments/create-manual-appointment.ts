import { randomUUID } from 'node:crypto';
import { createValidationError } from '@salon/api/errors';
import type { NewAppointment } from '@salon/api/routes/appointments';
import type { StaffMember } from '@salon/api/routes/staff';
import { listScheduleConflicts } from '@salon/domain/schedule-conflicts';
import { performsServices } from '@salon/domain/staff-services';
import type { BusinessWriteContext } from '../../context';
import { getClientRow } from '../clients/get-client-row';
import { listServices } from '../services/list-services';
import { selectAppointmentServices } from '../services/select-appointment-services';
import { toServiceLine } from '../services/service-lines';
import { getActiveStaffMember, listActiveStaffMembers } from '../staff/read-staff-members';
import { enqueueAppointmentEvents } from './appointment-events';
import { loadCalendarSchedule, toAppointmentPeriod } from './calendar-schedule';
import { expireOverdueHolds } from './expire-overdue-holds';
import { insertAppointment } from './insert-appointment';
import { createOverlapError, hasOverlappingAppointment } from './overlap';
import { calculateTimeColumns, type TimeColumns } from './time-columns';

/** Books for the owner, who may choose any time that does not overlap another appointment. Returns the id. */
export async function createManualAppointment(
  context: BusinessWriteContext,
  newAppointment: NewAppointment,
): Promise<string> {
  const appointmentId = await insertManualAppointment(context, newAppointment);
  await enqueueAppointmentEvents(context, [appointmentId], { type: 'confirmed', actor: 'owner' });
  return appointmentId;
}

/** Like `createManualAppointment`, without the confirmation. */
export async function insertManualAppointment(
  context: BusinessWriteContext,
  newAppointment: NewAppointment,
): Promise<string> {
  const { serviceIds, start, clientId, notes } = newAppointment;
  const services = selectAppointmentServices(await listServices(context.transaction, context.business.id), serviceIds);
  const client = clientId ? await getClientRow(context, clientId) : null;
  const timeColumns = calculateTimeColumns(services, start);

  await expireOverdueHolds(context);
  for (const { id: staffId } of await listCandidateStaff(context, newAppointment, timeColumns)) {
    if (await hasOverlappingAppointment(context, { staffId, ...timeColumns })) continue;

    const id = randomUUID();
    await insertAppointment(context, {
      id,
      services: services.map(toServiceLine),
      start,
      staffId,
      clientId: client?.id,
      notes,
      status: 'confirmed',
      source: 'manual',
    });
    return id;
  }
  throw createOverlapError(start);
}

/** Lists the requested staff member, or else everyone who performs the services, with those at work first. */
async function listCandidateStaff(
  context: BusinessWriteContext,
  { staffId, serviceIds }: NewAppointment,
  timeColumns: TimeColumns,
): Promise<StaffMember[]> {
  const { transaction, business } = context;
  if (staffId) return [await getActiveStaffMember(transaction, business.id, staffId)];

  const staff = await listActiveStaffMembers(transaction, business.id);
  const candidates = staff.filter((staffMember) => performsServices(staffMember, serviceIds));
  if (candidates.length === 0) {
    throw createValidationError({ staffId: 'is required, because no staff member performs all of serviceIds' });
  }

  const schedule = await loadCalendarSchedule(context, { start: timeColumns.startAt, end: timeColumns.endAt });
  const countConflicts = ({ id }: StaffMember): number =>
    listScheduleConflicts(toAppointmentPeriod(id, timeColumns), schedule).length;
  return candidates.sort((first, second) => countConflicts(first) - countConflicts(second));
}
