import type { CalendarImportOptions, EventConflict } from '@salon/api/routes/imports';
import type { StaffMember } from '@salon/api/routes/staff';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { addDays, type LocalDate } from '@salon/domain/local-date';
import { memoize } from '@salon/domain/memoize';
import { listScheduleConflicts, type CalendarSchedule } from '@salon/domain/schedule-conflicts';
import { performsServices } from '@salon/domain/staff-services';
import { getDatePart } from '@salon/domain/wall-clock';
import { mapInBatches } from '../../../batches';
import type { BusinessWriteContext } from '../../../context';
import { loadCalendarSchedule } from '../../appointments/calendar-schedule';
import { expireOverdueHolds } from '../../appointments/expire-overdue-holds';
import { getActiveStaffMember, listActiveStaffMembers } from '../../staff/read-staff-members';
import { BusyTimes, loadBusyTimes } from './busy-times';
import { classifyEvents, type ClassifiedEvent } from './classify-events';
import { SUPPORTED_YEARS, type CalendarEvent, type Occurrence } from './parse-calendar-file';

interface EventOccurrence extends Occurrence {
  event: ClassifiedEvent;
}

interface Assignment {
  /** Who would get the occurrence as an appointment. `null` if nobody is free. */
  staffId: string | null;
  conflict: EventConflict['reason'] | undefined;
}

export type PlannedOccurrence = EventOccurrence & Assignment;

interface PlanningState {
  staff: StaffMember[];
  getDaySchedule: (date: LocalDate) => CalendarSchedule;
  storedTimes: BusyTimes;
  plannedTimes: BusyTimes;
}

/** Plans the occurrences that were not imported before, earliest first. The preview and the import both call this. */
export async function planCalendarImport(
  context: BusinessWriteContext,
  events: CalendarEvent[],
  options: CalendarImportOptions,
): Promise<PlannedOccurrence[]> {
  const { transaction, business, now } = context;
  await expireOverdueHolds(context);
  const schedule = await loadCalendarSchedule(context, { start: now, end: new Date(SUPPORTED_YEARS.endMs) });
  const state: PlanningState = {
    staff: options.staffId
      ? [await getActiveStaffMember(transaction, business.id, options.staffId)]
      : await listActiveStaffMembers(transaction, business.id),
    getDaySchedule: memoize((date) => selectDaySchedule(schedule, date)),
    storedTimes: await loadBusyTimes(context),
    plannedTimes: new BusyTimes(),
  };

  const occurrences = await listNewOccurrences(context, await classifyEvents(context, events, options));
  return mapInBatches(occurrences, (occurrence) => {
    const { staffId, conflict } = assignStaff(occurrence, state);
    if (staffId && occurrence.event.kind === 'appointment') state.plannedTimes.addInterval(staffId, occurrence);
    return { ...occurrence, staffId, conflict };
  });
}

async function listNewOccurrences(
  { transaction, business }: BusinessWriteContext,
  events: ClassifiedEvent[],
): Promise<EventOccurrence[]> {
  const previousImports = await transaction
    .selectFrom('calendarImports')
    .select(['appointmentKeys', 'timeBlockKeys'])
    .where('businessId', '=', business.id)
    .execute();
  const importedKeys = new Set(previousImports.flatMap((row) => [...row.appointmentKeys, ...row.timeBlockKeys]));

  const occurrencesPerEvent = await mapInBatches(events, (event) =>
    event.occurrences.filter(({ key }) => !importedKeys.has(key)).map((occurrence) => ({ ...occurrence, event })),
  );
  return occurrencesPerEvent.flat().sort((first, second) => first.startMs - second.startMs);
}

/** Keeps the time blocks that an appointment on `date` can overlap. It can end on the next day. */
function selectDaySchedule(schedule: CalendarSchedule, date: LocalDate): CalendarSchedule {
  const exclusiveEndDate = addDays(date, 2);
  const timeBlocks = schedule.timeBlocks.filter(({ start, end }) => start < exclusiveEndDate && date < end);
  return { ...schedule, timeBlocks };
}

/** Prefers a free staff member who performs the service, and among those one who is at work. */
function assignStaff(
  occurrence: EventOccurrence,
  { staff, getDaySchedule, storedTimes, plannedTimes }: PlanningState,
): Assignment {
  const { kind, service, canBeAppointment } = occurrence.event;
  const unbookedStaff = staff.filter(({ id }) => storedTimes.isFree(id, occurrence));
  const requiredStaffCount = kind === 'timeBlock' ? staff.length : 1;
  if (unbookedStaff.length < requiredStaffCount) return { staffId: null, conflict: 'overlaps_appointment' };
  if (!canBeAppointment) return { staffId: null, conflict: undefined };

  const freeStaff = unbookedStaff.filter(({ id }) => plannedTimes.isFree(id, occurrence));
  const qualifiedStaff = freeStaff.filter((staffMember) => !service || performsServices(staffMember, [service.id]));
  const [start, end] = [toDateTimeString(occurrence.startMs), toDateTimeString(occurrence.endMs)];
  const schedule = getDaySchedule(getDatePart(start));
  // Comparing text spares `listScheduleConflicts` from parsing every time block for every staff member.
  const timeBlocks = schedule.timeBlocks.filter((timeBlock) => timeBlock.start < end && start < timeBlock.end);

  const findConflict = ({ id: staffId }: StaffMember): Assignment['conflict'] =>
    listScheduleConflicts({ staffId, start, end }, { ...schedule, timeBlocks })[0];

  const candidates = qualifiedStaff.length > 0 ? qualifiedStaff : freeStaff;
  const staffMember = candidates.find((candidate) => !findConflict(candidate)) ?? candidates[0];
  if (!staffMember) return { staffId: null, conflict: 'overlaps_event' };
  return { staffId: staffMember.id, conflict: findConflict(staffMember) };
}
