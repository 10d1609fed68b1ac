import { DEFAULT_LOCALE, type Locale } from '@salon/domain/locale';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { WriteContext } from '../../context';
import type { Users } from '../../database/tables';

export interface Recipient {
  email: string;
  locale: Locale;
  /** The id of the account. A guest has none. */
  id?: string;
  hasPushToken?: boolean;
}

type Account = Selectable<Users> & { hasPushToken: boolean };

/** A subquery for whether the enclosing query's `users` row is signed in on a device that accepts pushes. */
export function selectHasPushToken(now: Date): RawBuilder<boolean> {
  return sql`exists (select from sessions where user_id = users.id and push_token is not null and expires_at > ${now})`;
}

export async function getAccountsByEmail(
  { transaction, now }: WriteContext,
  emails: string[],
): Promise<Map<string, Account>> {
  const accounts = await transaction
    .selectFrom('users')
    .selectAll()
    .select(selectHasPushToken(now).as('hasPushToken'))
    .where('email', '=', sql<string>`any(${emails})`)
    .execute();
  return new Map(accounts.map((account) => [account.email, account]));
}

/** A manual appointment has no `contactLocale`. */
export function createGuestRecipient(email: string, contactLocale: Locale | null): Recipient {
  return { email, locale: contactLocale ?? DEFAULT_LOCALE };
}
