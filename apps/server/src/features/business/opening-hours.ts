import type { DateRange } from '@salon/api/schemas/time';
import type { DateHours, WeekdayHours } from '@salon/domain/opening-hours';
import { sql, type RawBuilder } from 'kysely';
import type { BusinessWriteContext } from '../../context';

/** A subquery for the opening hours of the enclosing query's `businesses` row. */
export const openingHoursJson = sql<WeekdayHours[]>`to_json(array(
  select json_build_object('weekday', weekday, 'start', start_time, 'end', end_time)
  from opening_hours
  where business_id = businesses.id
  order by weekday, start_time
))`;

/** A subquery for the date-specific hours of the enclosing query's `businesses` row. */
export function selectDateHoursJson(dateRange?: DateRange): RawBuilder<DateHours[]> {
  const isInRange = dateRange ? sql`date between ${dateRange.from} and ${dateRange.to}` : sql`true`;
  return sql`to_json(array(
    select json_build_object('date', date, 'hours', hours)
    from date_hours
    where business_id = businesses.id and ${isInRange}
    order by date
  ))`;
}

export async function replaceOpeningHours(
  { transaction, business }: BusinessWriteContext,
  openingHours: WeekdayHours[],
): Promise<void> {
  await transaction.deleteFrom('openingHours').where('businessId', '=', business.id).execute();
  if (openingHours.length === 0) return;

  const rows = openingHours.map(({ weekday, start, end }) => ({
    businessId: business.id,
    weekday,
    startTime: start,
    endTime: end,
  }));
  await transaction.insertInto('openingHours').values(rows).execute();
}
