import type { DateRange } from '@salon/api/schemas/time';
import { toEpochMs, toInstantRange, toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays, listDates } from '@salon/domain/local-date';
import { getWeekdayHours } from '@salon/domain/opening-hours';
import type { BusinessWriteContext, WriteContext } from '../../src/context';
import { lockBusiness } from '../../src/database/locks';
import { loadSchedule } from '../../src/features/availability/load-schedule';
import { createBusiness } from '../../src/features/business/create-business';
import { createTimeBlock } from '../../src/features/time-blocks/create-time-block';
import { createDemoAppointments } from './create-demo-appointments';
import { createDemoServicesAndClients } from './create-demo-services-and-clients';
import type { DemoSalon } from './demo-salon';
import { planDemoVisits } from './plan-demo-visits';

const PAST_DAY_COUNT = 120;
const FUTURE_DAY_COUNT = 21;

export async function seedDemoSalon(writeContext: WriteContext, ownerId: string, salon: DemoSalon): Promise<void> {
  const { transaction, now } = writeContext;
  const today = toLocalDate(now);
  const dateRange = { from: addDays(today, -PAST_DAY_COUNT), to: addDays(today, FUTURE_DAY_COUNT) };
  const openedAt = toInstantRange(dateRange).start;

  const businessId = await createBusiness({ ...writeContext, now: openedAt }, ownerId, salon.business);
  const context = { ...writeContext, business: await lockBusiness(transaction, businessId) };
  const clients = await createDemoServicesAndClients({ ...context, now: openedAt }, salon.services);
  await createLunchBreaks(context, salon, dateRange);

  const schedule = await loadSchedule(transaction, { ...dateRange, slug: salon.business.slug, serviceIds: [], now });
  await createDemoAppointments(context, planDemoVisits({ ...dateRange, schedule, clients, today }));
}

async function createLunchBreaks(
  context: BusinessWriteContext,
  { business, lunchBreak }: DemoSalon,
  { from, to }: DateRange,
): Promise<void> {
  const openDates = listDates(from, to).filter((date) => getWeekdayHours(business.openingHours, date).length > 0);
  for (const date of openDates) {
    await createTimeBlock(context, {
      start: new Date(toEpochMs(date, lunchBreak.start)),
      end: new Date(toEpochMs(date, lunchBreak.end)),
      reason: 'Lunch',
    });
  }
}
