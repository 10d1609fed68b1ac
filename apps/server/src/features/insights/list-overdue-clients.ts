import type { OverdueClient } from '@salon/api/routes/insights';
import { TIME_ZONE, toLocalDate } from '@salon/domain/amsterdam-time';
import { addMilliseconds, DAY_MS } from '@salon/domain/duration';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';

const HISTORY_MS = 365 * DAY_MS;
const MIN_VISIT_COUNT = 3;
/** A client is overdue after this multiple of their average interval. */
const OVERDUE_FACTOR = 1.25;
const MAX_CLIENT_COUNT = 20;

/** Lists the regular clients who are overdue and have no later appointment, those with the most visits first. */
export async function listOverdueClients(
  { database, clock }: ServerContext,
  businessId: string,
): Promise<OverdueClient[]> {
  const now = clock.getCurrentTime();
  const { rows } = await sql<OverdueClient>`
    with candidates as (
      -- Most clients have too few appointments, and need no conversion of times to dates.
      select client_id, array_agg(start_at) as starts
      from appointments
      where business_id = ${businessId} and start_at >= ${addMilliseconds(now, -HISTORY_MS)} and status = 'completed'
      group by client_id
      having count(*) >= ${MIN_VISIT_COUNT}
    ), visits as (
      select distinct client_id, (unnest(starts) at time zone ${TIME_ZONE})::date as date from candidates
    ), regulars as (
      select client_id, count(*) as visit_count, max(date) as last_visit_date,
        round((max(date) - min(date))::numeric / nullif(count(*) - 1, 0))::integer as interval_days
      from visits
      group by client_id
      having count(*) >= ${MIN_VISIT_COUNT}
      -- In the final order, so that the lookups below stop at the limit.
      order by visit_count desc, last_visit_date desc, client_id
    )
    select clients.id, name, last_visit_date, interval_days
    from regulars
    join clients on clients.id = client_id and business_id = ${businessId}
    where ${toLocalDate(now)}::date - last_visit_date > interval_days * ${OVERDUE_FACTOR}::numeric
      and not blocked
      and not exists (
        select from appointments
        where client_id = clients.id and status = 'confirmed'
          and start_at >= (last_visit_date + 1)::timestamp at time zone ${TIME_ZONE}
      )
    order by regulars.visit_count desc, last_visit_date desc, client_id
    limit ${MAX_CLIENT_COUNT}
  `.execute(database);
  return rows;
}
