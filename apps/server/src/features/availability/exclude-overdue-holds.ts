import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A condition on `appointments`. A hold ends at its expiry, but keeps its status until a write or a job cancels it. */
export function excludeOverdueHolds(now: Date): RawBuilder<SqlBool> {
  return sql`(hold_expires_at is null or hold_expires_at > ${now})`;
}
