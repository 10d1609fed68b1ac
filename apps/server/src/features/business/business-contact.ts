import { sql, type RawBuilder } from 'kysely';
import type { BusinessRow } from '../../database/locks';

export type BusinessContact = Pick<BusinessRow, 'id' | 'name' | 'slug' | 'addressText' | 'phone'> & {
  /** The contact address or, without one, the owner's. */
  replyToEmail: string;
};

/** A subquery for what a message says about the business whose id is in `businessIdColumn`. */
export function selectBusinessContact(businessIdColumn: `${string}.businessId`): RawBuilder<BusinessContact> {
  return sql`(
    select json_build_object(
      'id', id, 'name', name, 'slug', slug, 'addressText', address_text, 'phone', phone,
      'replyToEmail', coalesce(contact_email, (select email from users where id = owner_id))
    )
    from businesses
    where id = ${sql.ref(businessIdColumn)}
  )`;
}
