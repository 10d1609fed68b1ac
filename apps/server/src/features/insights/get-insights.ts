import type { DailyTurnover, Insights, InsightsQuery } from '@salon/api/routes/insights';
import type { DateRange } from '@salon/api/schemas/time';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { countDaysBetween, listDates } from '@salon/domain/local-date';
import { calculateOccupancy } from '@salon/domain/occupancy';
import { getPeriodRange } from '@salon/domain/reporting-period';
import { sumBy } from '@salon/domain/sum-by';
import type { ServerContext } from '../../context';
import { loadSchedule } from '../availability/load-schedule';
import { getBusiness } from '../business/get-business';
import { listDailyTotals, type Totals } from './list-daily-totals';
import { listTopServices } from './list-top-services';

export async function getInsights(context: ServerContext, businessId: string, query: InsightsQuery): Promise<Insights> {
  const { database, clock } = context;
  const now = clock.getCurrentTime();
  const range = getPeriodRange(query.period, query.date);
  const previousRange = getPeriodRange(query.period, query.date, -1);

  const { slug } = await getBusiness(context, businessId);
  const [dailyTotals, topServices, schedule] = await Promise.all([
    listDailyTotals(database, businessId, { from: previousRange.from, to: range.to }),
    listTopServices(database, businessId, range),
    loadSchedule(database, { ...range, slug, serviceIds: [], now }),
  ]);

  const sumTotals = (key: keyof Totals): number => sumBy(dailyTotals, (day) => (day.date >= range.from ? day[key] : 0));
  const listDailyTurnover = ({ from, to }: DateRange): DailyTurnover[] =>
    listDates(from, to).map((date) => ({
      date,
      turnoverCents: dailyTotals.find((day) => day.date === date)?.turnoverCents ?? 0,
    }));

  const days = listDailyTurnover(range).map((day) => ({ ...day, ...calculateOccupancy(schedule, day.date) }));
  const previousDays = listDailyTurnover(previousRange);
  const today = toLocalDate(now);
  const isInProgress = range.from <= today && today <= range.to;
  const comparedDays = isInProgress ? previousDays.slice(0, countDaysBetween(range.from, today) + 1) : previousDays;

  return {
    turnoverCents: sumTotals('turnoverCents'),
    previousTurnoverCents: sumBy(comparedDays, (day) => day.turnoverCents),
    expectedTurnoverCents: sumTotals('expectedTurnoverCents'),
    appointmentCount: sumTotals('appointmentCount'),
    onlineCount: sumTotals('onlineCount'),
    completedCount: sumTotals('completedCount'),
    noShowCount: sumTotals('noShowCount'),
    keptDepositCents: sumTotals('keptDepositCents'),
    bookedMinutes: sumBy(days, (day) => day.bookedMinutes),
    availableMinutes: sumBy(days, (day) => day.availableMinutes),
    days,
    previousDays,
    topServices,
  };
}
