import { sql } from 'kysely';

/** A subquery for the staff name of the enclosing query's `appointments` row. Null in a one-person business. */
export const visibleStaffName = sql<string | null>`(
  select name
  from staff_members
  where id = appointments.staff_id
    and (select count(*) from staff_members where business_id = appointments.business_id and active) > 1
)`;
