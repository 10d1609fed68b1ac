import type { DateRange } from '@salon/api/schemas/time';
import { toEpochMs } from '@salon/domain/amsterdam-time';
import { listAvailableSlots, type Schedule, type Slot, type StaffSchedule } from '@salon/domain/availability';
import { MINUTE_MS } from '@salon/domain/duration';
import { addDays, countDaysBetween, listDates, type LocalDate } from '@salon/domain/local-date';
import { listBusyIntervals } from '@salon/domain/service-timing';
import { performsServices, type StaffServices } from '@salon/domain/staff-services';
import type { DemoClient } from './create-demo-services-and-clients';

// Multiplying an index by a prime spreads consecutive items over a range, with the same result on every run.
const SPREAD_FACTOR = 11;

interface DemoSchedule extends Schedule {
  staff: (StaffSchedule & StaffServices)[];
}

interface PlanInput extends DateRange {
  schedule: DemoSchedule;
  clients: DemoClient[];
  today: LocalDate;
  busyDayVisitCount: number;
  /** A date on which no slot stays free. */
  fullDate: LocalDate | null;
}

export interface DemoVisit {
  client: DemoClient;
  start: Date;
  staffId: string;
}

/** Gives each open day's free slots to the clients whose next visit is due first. */
export function planDemoVisits(input: PlanInput): DemoVisit[] {
  const { schedule, clients, from, to, today, busyDayVisitCount, fullDate } = input;
  const dueVisits = clients.map((client, index) => ({
    client,
    dueDate: addDays(from, (index * SPREAD_FACTOR) % client.visitIntervalDays),
  }));

  const visits: DemoVisit[] = [];
  for (const date of listDates(from, to)) {
    const usualCount = Math.round(busyDayVisitCount * getDemandRatio(countDaysBetween(today, date)));
    const visitCount = date === fullDate ? clients.length : usualCount;
    dueVisits.sort((first, second) => first.dueDate.localeCompare(second.dueDate));

    const dayVisits: DemoVisit[] = [];
    for (const dueVisit of dueVisits.slice(0, visitCount)) {
      const { client } = dueVisit;
      const slots = listFreeSlots(schedule, dayVisits, client, date);
      const spreadIndex = ((visits.length + dayVisits.length) * SPREAD_FACTOR) % slots.length;
      const slot = slots.find((candidate) => isInProcessingTime(candidate, dayVisits)) ?? slots[spreadIndex];
      if (!slot) continue;

      dayVisits.push({ client, start: new Date(slot.startMs), staffId: slot.staffId });
      dueVisit.dueDate = addDays(dueVisit.dueDate, client.visitIntervalDays);
    }
    visits.push(...dayVisits);
  }
  return visits;
}

/** The days around today are the busiest. The coming week keeps free slots for the booking page to offer. */
function getDemandRatio(daysFromToday: number): number {
  if (daysFromToday < -3 || daysFromToday > 14) return 0.4;
  return daysFromToday <= 1 ? 1 : 0.7;
}

/** Lists a start time once for each staff member who is free then. */
function listFreeSlots(
  schedule: DemoSchedule,
  dayVisits: DemoVisit[],
  { service }: DemoClient,
  date: LocalDate,
): Slot[] {
  const now = new Date(toEpochMs(date, '00:00'));
  const qualifiedStaff = schedule.staff.filter((staffMember) => performsServices(staffMember, [service.id]));

  return qualifiedStaff.flatMap((staffMember) => {
    const plannedIntervals = dayVisits
      .filter(({ staffId }) => staffId === staffMember.id)
      .flatMap(({ client, start }) => listBusyIntervals([client.service], start.getTime()));
    const staff = [{ ...staffMember, busyIntervals: [...staffMember.busyIntervals, ...plannedIntervals] }];
    return listAvailableSlots({ schedule: { ...schedule, staff }, services: [service], date, now });
  });
}

/** A slot that is free during a visit with the same staff member lies in that visit's processing time. */
function isInProcessingTime(slot: Slot, dayVisits: DemoVisit[]): boolean {
  return dayVisits.some(({ client, start, staffId }) => {
    const offsetMs = slot.startMs - start.getTime();
    return staffId === slot.staffId && offsetMs > 0 && offsetMs < client.service.durationMin * MINUTE_MS;
  });
}
