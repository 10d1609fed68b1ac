import type { Insights } from '@salon/api/routes/insights';
import type { DateRange } from '@salon/api/schemas/time';
import { TIME_ZONE, toInstantRange } from '@salon/domain/amsterdam-time';
import type { LocalDate } from '@salon/domain/local-date';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

export type Totals = Pick<
  Insights,
  | 'turnoverCents'
  | 'expectedTurnoverCents'
  | 'appointmentCount'
  | 'onlineCount'
  | 'completedCount'
  | 'noShowCount'
  | 'keptDepositCents'
>;

type DailyTotals = Totals & { date: LocalDate };

/** Totals the appointments by the date of their start. A date without appointments has no row. */
export async function listDailyTotals(
  database: Database,
  businessId: string,
  dateRange: DateRange,
): Promise<DailyTotals[]> {
  const { start, end } = toInstantRange(dateRange);
  const { rows } = await sql<DailyTotals>`
    select (start_at at time zone ${TIME_ZONE})::date as date,
      coalesce(sum(price_cents) filter (where status = 'completed'), 0) as turnover_cents,
      coalesce(sum(price_cents) filter (where status = 'confirmed'), 0) as expected_turnover_cents,
      count(*) filter (where status in ('confirmed', 'completed', 'no_show')) as appointment_count,
      count(*) filter (where status in ('confirmed', 'completed', 'no_show') and source = 'online') as online_count,
      count(*) filter (where status = 'completed') as completed_count,
      count(*) filter (where status = 'no_show') as no_show_count,
      coalesce(sum((
        select amount_cents - granted_refund_cents
        from payments
        where appointment_id = appointments.id and payments.status = 'kept'
      )) filter (where status in ('no_show', 'cancelled')), 0) as kept_deposit_cents
    from appointments
    where business_id = ${businessId} and start_at >= ${start} and start_at < ${end}
    group by date
  `.execute(database);
  return rows;
}
