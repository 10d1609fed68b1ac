import { sql } from 'kysely';
import type { Database } from './connection';

/** Call this before reading from a provider. Of two concurrent reads, the one with the higher number is kept. */
export async function createProviderReadNumber(database: Database): Promise<number> {
  const { readNumber } = await database
    .selectNoFrom(sql<number>`nextval('provider_read_numbers')`.as('readNumber'))
    .executeTakeFirstOrThrow();
  return readNumber;
}
