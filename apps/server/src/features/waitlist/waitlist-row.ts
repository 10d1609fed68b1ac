import { sql, type Expression, type ExpressionBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, WaitlistEntries } from '../../database/tables';
import { selectBusinessContact, type BusinessContact } from '../business/business-contact';

export interface WaitlistRow extends Selectable<WaitlistEntries> {
  serviceNames: string[];
  staffName: string | null;
  business: BusinessContact;
}

export type WaitlistFilter = (expression: ExpressionBuilder<DB, 'waitlistEntries'>) => Expression<SqlBool>;

const serviceNames = sql<string[]>`array(
  select services.name
  from unnest(waitlist_entries.service_ids) with ordinality as requested (id, line_number)
  join services using (id)
  order by line_number
)`;

const staffName = sql<string | null>`(select name from staff_members where id = waitlist_entries.staff_id)`;

/** Lists the entries that match `filter` and whose day has not passed, by date and then in order of joining. */
export function listWaitlistRows(database: Database, now: Date, filter: WaitlistFilter): Promise<WaitlistRow[]> {
  return database
    .selectFrom('waitlistEntries')
    .selectAll()
    .select([serviceNames.as('serviceNames'), staffName.as('staffName')])
    .select(selectBusinessContact('waitlistEntries.businessId').as('business'))
    .where(filter)
    .where('expiresAt', '>', now)
    .orderBy('date')
    .orderBy('sequenceNumber')
    .execute();
}
