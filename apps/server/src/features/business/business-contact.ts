import { sql, type RawBuilder } from 'kysely';
import type { BusinessRow } from '../../database/locks';

export type BusinessContact = Pick<BusinessRow, 'id' | 'name' | 'slug' | 'addressText' | 'phone' | 'contactEmail'>;

/** A subquery for what a message says about the business whose id is in `businessIdColumn`. */
export function selectBusinessContact(businessIdColumn: `${string}.businessId`): RawBuilder<BusinessContact> {
  return sql`(
    select json_build_object(
      'id', id, 'name', name, 'slug', slug, 'addressText', address_text, 'phone', phone, 'contactEmail', contact_email
    )
    from businesses
    where id = ${sql.ref(businessIdColumn)}
  )`;
}
