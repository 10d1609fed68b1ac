import { createNotFoundError } from '@salon/api/errors';
import { sql, type Selectable } from 'kysely';
import type { Businesses } from './tables';
import type { Transaction } from './transaction';

export type BusinessRow = Selectable<Businesses>;

/**
 * Serializes the writes of one business until the transaction ends, so a check stays true for the write after it.
 * The exclusion constraint alone is not enough: concurrent inserts can deadlock on it.
 */
export function lockBusiness(transaction: Transaction, businessId: string): Promise<BusinessRow> {
  return transaction
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Business', businessId));
}

/** Serializes transactions on a `key` that has no row to lock. */
export async function lockKey(transaction: Transaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
