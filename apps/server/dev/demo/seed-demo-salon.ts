import type { DateRange } from '@salon/api/schemas/time';
import { toEpochMs, toInstantRange, toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays, countDaysBetween, getWeekday, listDates, type LocalDate } from '@salon/domain/local-date';
import { getWeekdayHours } from '@salon/domain/opening-hours';
import type { BusinessWriteContext, WriteContext } from '../../src/context';
import { lockBusiness } from '../../src/database/locks';
import { createAppointmentSeries } from '../../src/features/appointment-series/create-appointment-series';
import { loadSchedule } from '../../src/features/availability/load-schedule';
import { createBusiness } from '../../src/features/business/create-business';
import { listUpcomingHolidays } from '../../src/features/date-hours/list-upcoming-holidays';
import { setDateHours } from '../../src/features/date-hours/set-date-hours';
import { listServices } from '../../src/features/services/list-services';
import { createStaffMember } from '../../src/features/staff/create-staff-member';
import { createTimeBlock } from '../../src/features/time-blocks/create-time-block';
import { joinWaitlist } from '../../src/features/waitlist/join-waitlist';
import { createDemoAppointments } from './create-demo-appointments';
import { createDemoServicesAndClients, type DemoClient } from './create-demo-services-and-clients';
import type { DemoSalon } from './demo-salon';
import { planDemoVisits } from './plan-demo-visits';

const SATURDAY = 6;

export async function seedDemoSalon(writeContext: WriteContext, ownerId: string, salon: DemoSalon): Promise<void> {
  const { transaction, now } = writeContext;
  const today = toLocalDate(now);
  const from = addDays(today, -salon.pastDayCount);
  const holidayDates = (await listUpcomingHolidays(from, 'nl')).map(({ date }) => date);
  const saturday = getNextOpenSaturday(today, holidayDates);
  const futureDayCount = Math.max(salon.futureDayCount, countDaysBetween(today, saturday));
  const dateRange = { from, to: addDays(today, futureDayCount) };
  const openedAt = toInstantRange(dateRange).start;

  const businessId = await createBusiness({ ...writeContext, now: openedAt }, ownerId, salon.business);
  const context = { ...writeContext, business: await lockBusiness(transaction, businessId) };
  const clients = await createDemoServicesAndClients({ ...context, now: openedAt }, salon.services);
  await createColleagues(context, salon);
  for (const date of holidayDates) await setDateHours(context, { date, hours: [] });
  await createLunchBreaks(context, salon, dateRange, holidayDates);

  const [seriesClient, ...otherClients] = clients;
  if (seriesClient) await createSeries(context, seriesClient, saturday);

  const schedule = await loadSchedule(transaction, { ...dateRange, slug: salon.business.slug, serviceIds: [], now });
  const fullDate = salon.waitingClients.length > 0 ? saturday : null;
  const { busyDayVisitCount } = salon;
  const visits = planDemoVisits({ ...dateRange, schedule, clients: otherClients, today, busyDayVisitCount, fullDate });
  await createDemoAppointments(context, visits);
  await createWaitlist(context, salon, saturday);
}

function getNextOpenSaturday(today: LocalDate, holidayDates: LocalDate[]): LocalDate {
  const tomorrow = addDays(today, 1);
  let saturday = addDays(tomorrow, SATURDAY - getWeekday(tomorrow));
  while (holidayDates.includes(saturday)) saturday = addDays(saturday, 7);
  return saturday;
}

async function listServiceIds({ transaction, business }: BusinessWriteContext, names: string[]): Promise<string[]> {
  const services = await listServices(transaction, business.id);
  return services.filter(({ name }) => names.includes(name)).map(({ id }) => id);
}

async function createColleagues(context: BusinessWriteContext, { colleagues }: DemoSalon): Promise<void> {
  for (const { serviceNames, ...colleague } of colleagues) {
    await createStaffMember(context, { ...colleague, serviceIds: await listServiceIds(context, serviceNames) });
  }
}

async function createLunchBreaks(
  context: BusinessWriteContext,
  { business, lunchBreak }: DemoSalon,
  { from, to }: DateRange,
  holidayDates: LocalDate[],
): Promise<void> {
  const openDates = listDates(from, to).filter(
    (date) => getWeekdayHours(business.openingHours, date).length > 0 && !holidayDates.includes(date),
  );
  for (const date of openDates) {
    await createTimeBlock(context, {
      start: new Date(toEpochMs(date, lunchBreak.start)),
      end: new Date(toEpochMs(date, lunchBreak.end)),
      reason: 'Lunch',
    });
  }
}

async function createSeries(context: BusinessWriteContext, client: DemoClient, firstDate: LocalDate): Promise<void> {
  await createAppointmentSeries(context, {
    clientId: client.id,
    serviceIds: [client.service.id],
    start: new Date(toEpochMs(firstDate, '09:00')),
    intervalWeeks: 4,
    occurrenceCount: 6,
  });
}

async function createWaitlist(context: BusinessWriteContext, salon: DemoSalon, date: LocalDate): Promise<void> {
  const { slug } = salon.business;
  for (const { serviceNames, ...contact } of salon.waitingClients) {
    const serviceIds = await listServiceIds(context, serviceNames);
    await joinWaitlist(context, { ...contact, slug, date, serviceIds, locale: 'nl', ipAddress: '127.0.0.1' });
  }
}
