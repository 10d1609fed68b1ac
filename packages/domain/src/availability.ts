import { toEpochMs, toLocalDate } from './amsterdam-time';
import { MINUTE_MS } from './duration';
import { containsInterval, hasOverlap, mergeIntervals, type Interval } from './intervals';
import { addDays, type LocalDate } from './local-date';
import { getOpeningHoursOnDate, type OpeningSchedule, type TimeRange, type WeekdayHours } from './opening-hours';
import { calculateDurationMinutes, listBusyIntervals, MAX_TOTAL_BUFFER_MS, type ServiceTiming } from './service-timing';
import { sumBy } from './sum-by';
import { getWorkingHoursOnDate } from './working-hours';

export interface StaffSchedule {
  id: string;
  /** `null` means the opening hours. */
  workingHours: readonly WeekdayHours[] | null;
  /** The busy intervals of the appointments that hold a slot. */
  busyIntervals: readonly Interval[];
  /** The staff member's own time blocks and those of the whole business. */
  timeBlocks: readonly Interval[];
}

export interface Schedule extends OpeningSchedule {
  minNoticeMinutes: number;
  bookingHorizonDays: number;
  slotStepMinutes: number;
  staff: readonly StaffSchedule[];
}

export interface Slot {
  startMs: number;
  /** The free staff member with the fewest booked minutes that day. */
  staffId: string;
}

interface SlotQuery {
  schedule: Schedule;
  services: readonly ServiceTiming[];
  date: LocalDate;
  now: Date;
}

interface StaffDay extends Omit<StaffSchedule, 'workingHours'> {
  workingIntervals: Interval[];
  bookedMs: number;
}

/** The horizon counts whole Amsterdam days. */
export function getLastBookableDate(bookingHorizonDays: number, now: Date): LocalDate {
  return addDays(toLocalDate(now), bookingHorizonDays);
}

/** Lists the start times on `date` at which a client can book `services`. Listing and booking both call this. */
export function listAvailableSlots({ schedule, services, date, now }: SlotQuery): Slot[] {
  if (date > getLastBookableDate(schedule.bookingHorizonDays, now)) return [];

  const earliestStartMs = now.getTime() + schedule.minNoticeMinutes * MINUTE_MS;
  const durationMs = calculateDurationMinutes(services) * MINUTE_MS;
  const stepMs = schedule.slotStepMinutes * MINUTE_MS;
  const busyOffsets = listBusyIntervals(services, 0);
  const staffDays = schedule.staff
    .map((staffSchedule) => getStaffDay(schedule, staffSchedule, date))
    .sort((first, second) => first.bookedMs - second.bookedMs);

  const slots: Slot[] = [];
  for (const openInterval of toIntervals(date, getOpeningHoursOnDate(schedule, date))) {
    for (let startMs = openInterval.startMs; startMs + durationMs <= openInterval.endMs; startMs += stepMs) {
      if (startMs < earliestStartMs) continue;

      const appointment = { startMs, endMs: startMs + durationMs };
      const requiredIntervals = busyOffsets.map((offsets) => shiftInterval(offsets, startMs));
      const freeStaffDay = staffDays.find((staffDay) => isStaffFree(staffDay, appointment, requiredIntervals));
      if (freeStaffDay) slots.push({ startMs, staffId: freeStaffDay.id });
    }
  }
  return slots;
}

/** Whether `date` would have a slot without its appointments and time blocks. If not, waiting for one is pointless. */
export function canSlotOpen({ schedule, ...query }: SlotQuery): boolean {
  const staff = schedule.staff.map((staffSchedule) => ({ ...staffSchedule, busyIntervals: [], timeBlocks: [] }));
  return listAvailableSlots({ ...query, schedule: { ...schedule, staff } }).length > 0;
}

function isStaffFree(staffDay: StaffDay, appointment: Interval, requiredIntervals: Interval[]): boolean {
  return (
    staffDay.workingIntervals.some((working) => containsInterval(working, appointment)) &&
    !staffDay.timeBlocks.some((timeBlock) => hasOverlap(timeBlock, appointment)) &&
    !requiredIntervals.some((required) => staffDay.busyIntervals.some((busy) => hasOverlap(busy, required)))
  );
}

function getStaffDay(schedule: OpeningSchedule, staffSchedule: StaffSchedule, date: LocalDate): StaffDay {
  const { id, workingHours, busyIntervals, timeBlocks } = staffSchedule;
  const day = { startMs: toEpochMs(date, '00:00'), endMs: toEpochMs(date, '24:00') };
  // The buffer of a late appointment can extend past midnight.
  const extendedDay = { startMs: day.startMs, endMs: day.endMs + MAX_TOTAL_BUFFER_MS };
  const relevantIntervals = busyIntervals.filter((busy) => hasOverlap(busy, extendedDay));
  const sameDayIntervals = relevantIntervals.filter((busy) => hasOverlap(busy, day));
  return {
    id,
    workingIntervals: toIntervals(date, getWorkingHoursOnDate(schedule, workingHours, date)),
    busyIntervals: relevantIntervals,
    timeBlocks: timeBlocks.filter((timeBlock) => hasOverlap(timeBlock, day)),
    bookedMs: sumBy(sameDayIntervals, (busy) => Math.min(busy.endMs, day.endMs) - Math.max(busy.startMs, day.startMs)),
  };
}

function shiftInterval({ startMs, endMs }: Interval, offsetMs: number): Interval {
  return { startMs: startMs + offsetMs, endMs: endMs + offsetMs };
}

export function toIntervals(date: LocalDate, ranges: readonly TimeRange[]): Interval[] {
  return mergeIntervals(
    ranges.map(({ start, end }) => ({ startMs: toEpochMs(date, start), endMs: toEpochMs(date, end) })),
  );
}
