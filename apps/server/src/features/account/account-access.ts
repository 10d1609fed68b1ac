import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A condition on `appointments`: the account for `email` may see and cancel the appointment. */
export function isAccountAppointment(email: string): RawBuilder<SqlBool> {
  return sql`appointments.id in (select appointment_id from appointment_recipients where email = ${email})`;
}

/** A condition on `clients`: the account for `email` may see the record's loyalty card and delete the record. */
export function isAccountClient(email: string): RawBuilder<SqlBool> {
  return sql`clients.id in (select client_id from undisputed_clients where email = ${email})`;
}
