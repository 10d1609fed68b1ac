import { ApiError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { SLOT_HOLDING_STATUSES } from '@salon/domain/appointment-status';
import { sql } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { TimeColumns } from './time-columns';

interface ProposedAppointment extends TimeColumns {
  /** Set for an existing appointment, which does not overlap itself. */
  id?: string;
  staffId: string;
}

/** Returns those of `appointments` that overlap a stored appointment of their staff member. */
export async function filterOverlappingAppointments<Appointment extends ProposedAppointment>(
  { transaction }: BusinessWriteContext,
  appointments: Appointment[],
): Promise<Appointment[]> {
  const records = appointments.map(({ id, staffId, busyRanges }, index) => ({ index, id, staffId, busyRanges }));
  const { rows } = await sql<{ isOverlapping: boolean }>`
    select exists (
      select from appointments
      where staff_id = proposed."staffId" and busy_ranges && proposed."busyRanges" and id is distinct from proposed.id
        and status in (${sql.join(SLOT_HOLDING_STATUSES.map((status) => sql.lit(status)))})
    ) as is_overlapping
    from json_to_recordset(${JSON.stringify(records)})
      as proposed (index integer, id uuid, "staffId" uuid, "busyRanges" tstzmultirange)
    order by index
  `.execute(transaction);
  return appointments.filter((_, index) => rows[index]?.isOverlapping);
}

export async function hasOverlappingAppointment(
  context: BusinessWriteContext,
  appointment: ProposedAppointment,
): Promise<boolean> {
  return (await filterOverlappingAppointments(context, [appointment])).length > 0;
}

export async function assertNoOverlap(context: BusinessWriteContext, appointment: ProposedAppointment): Promise<void> {
  if (await hasOverlappingAppointment(context, appointment)) throw createOverlapError(appointment.startAt);
}

export function createOverlapError(start: Date): ApiError {
  return new ApiError('slot_taken', `start ${toDateTimeString(start)} overlaps another appointment`);
}
