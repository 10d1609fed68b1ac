import { toDateTimeString, toLocalDate } from '@salon/domain/amsterdam-time';
import type { AppointmentPeriod, CalendarSchedule } from '@salon/domain/schedule-conflicts';
import type { BusinessWriteContext } from '../../context';
import { openingHoursJson, selectDateHoursJson } from '../business/opening-hours';
import { listActiveStaffMembers } from '../staff/read-staff-members';
import { listTimeBlocks } from '../time-blocks/read-time-blocks';
import type { TimeColumns } from './time-columns';

/** Loads the input of `listScheduleConflicts` for appointments between `start` and `end`. */
export async function loadCalendarSchedule(
  { transaction, business }: BusinessWriteContext,
  range: { start: Date; end: Date },
): Promise<CalendarSchedule> {
  const dateHoursJson = selectDateHoursJson({ from: toLocalDate(range.start), to: toLocalDate(range.end) });
  const rulesQuery = transaction
    .selectFrom('businesses')
    .select(['minNoticeMinutes', openingHoursJson.as('openingHours'), dateHoursJson.as('dateHours')])
    .where('id', '=', business.id);
  const [rules, staff, timeBlocks] = await Promise.all([
    rulesQuery.executeTakeFirstOrThrow(),
    listActiveStaffMembers(transaction, business.id),
    listTimeBlocks(transaction, business.id, range),
  ]);
  return { ...rules, staff, timeBlocks };
}

export function toAppointmentPeriod(staffId: string, { startAt, endAt }: TimeColumns): AppointmentPeriod {
  return { staffId, start: toDateTimeString(startAt), end: toDateTimeString(endAt) };
}
