import type { DateRange } from '@salon/api/schemas/time';
import { toEpochMs } from '@salon/domain/amsterdam-time';
import { listAvailableSlots, type Schedule, type Slot } from '@salon/domain/availability';
import { addDays, countDaysBetween, listDates, type LocalDate } from '@salon/domain/local-date';
import { listBusyIntervals } from '@salon/domain/service-timing';
import type { DemoClient } from './create-demo-services-and-clients';

// Multiplying an index by a prime spreads consecutive items over a range, with the same result on every run.
const SPREAD_FACTOR = 11;

interface PlanInput extends DateRange {
  schedule: Schedule;
  clients: DemoClient[];
  today: LocalDate;
}

export interface DemoVisit {
  client: DemoClient;
  start: Date;
  staffId: string;
}

/** Gives each open day's free slots to the clients whose next visit is due first. */
export function planDemoVisits({ schedule, clients, from, to, today }: PlanInput): DemoVisit[] {
  const dueVisits = clients.map((client, index) => ({
    client,
    dueDate: addDays(from, (index * SPREAD_FACTOR) % client.visitIntervalDays),
  }));

  const visits: DemoVisit[] = [];
  for (const date of listDates(from, to)) {
    const visitCount = getVisitCountPerStaffMember(countDaysBetween(today, date)) * schedule.staff.length;
    dueVisits.sort((first, second) => first.dueDate.localeCompare(second.dueDate));

    const dayVisits: DemoVisit[] = [];
    for (const dueVisit of dueVisits.slice(0, visitCount)) {
      const { client } = dueVisit;
      const slots = listFreeSlots(schedule, dayVisits, client, date);
      const slot = slots[((visits.length + dayVisits.length) * SPREAD_FACTOR) % slots.length];
      if (!slot) continue;

      dayVisits.push({ client, start: new Date(slot.startMs), staffId: slot.staffId });
      dueVisit.dueDate = addDays(dueVisit.dueDate, client.visitIntervalDays);
    }
    visits.push(...dayVisits);
  }
  return visits;
}

/** The days around today are the busiest. */
function getVisitCountPerStaffMember(daysFromToday: number): number {
  if (daysFromToday < -3 || daysFromToday > 14) return 3;
  return daysFromToday <= 7 ? 7 : 5;
}

function listFreeSlots(schedule: Schedule, dayVisits: DemoVisit[], { service }: DemoClient, date: LocalDate): Slot[] {
  const staff = schedule.staff.map((staffSchedule) => ({
    ...staffSchedule,
    busyIntervals: dayVisits
      .filter(({ staffId }) => staffId === staffSchedule.id)
      .flatMap(({ client, start }) => listBusyIntervals([client.service], start.getTime())),
  }));
  const now = new Date(toEpochMs(date, '00:00'));
  return listAvailableSlots({ schedule: { ...schedule, staff }, services: [service], date, now });
}
