import { ApiError } from '@salon/api/errors';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { SLOT_HOLDING_STATUSES } from '@salon/domain/appointment-status';
import type { BusinessWriteContext } from '../../context';
import type { TimeColumns } from './time-columns';

interface ProposedAppointment extends TimeColumns {
  /** Set for an existing appointment, which does not overlap itself. */
  id?: string;
  staffId: string;
}

export async function hasOverlappingAppointment(
  { transaction }: BusinessWriteContext,
  { id, staffId, busyRanges }: ProposedAppointment,
): Promise<boolean> {
  const overlappingRows = await transaction
    .selectFrom('appointments')
    .select('id')
    .where('staffId', '=', staffId)
    .where('busyRanges', '&&', busyRanges)
    .where('status', 'in', SLOT_HOLDING_STATUSES)
    .execute();
  return overlappingRows.some((row) => row.id !== id);
}

export async function assertNoOverlap(context: BusinessWriteContext, appointment: ProposedAppointment): Promise<void> {
  if (await hasOverlappingAppointment(context, appointment)) throw createOverlapError(appointment.startAt);
}

export function createOverlapError(start: Date): ApiError {
  return new ApiError('slot_taken', `start ${toDateTimeString(start)} overlaps another appointment`);
}
