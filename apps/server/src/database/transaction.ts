import type { Pool } from 'pg';
import { createQueryBuilder, type Database } from './connection';
import { acquireConnection, type Connection } from './prepared-statements';

declare const transactionBrand: unique symbol;

/**
 * Unlike Kysely's own transaction, this sends a statement without waiting for the result of the previous one.
 * Concurrent statements therefore share a round trip. PostgreSQL runs them in the order in which they were started.
 */
export type Transaction = Database & { [transactionBrand]: true };

/** Commits if `operation` resolves, and rolls back if it rejects. */
export async function executeInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await acquireConnection(pool);
  let hasRollbackFailed = false;
  try {
    await connection.query('begin');
    const result = await executeOnConnection(connection, operation);
    const { command } = await connection.query('commit');
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back, because one of its statements failed');
    return result;
  } catch (error) {
    await connection.query('rollback').catch(() => (hasRollbackFailed = true));
    throw error;
  } finally {
    connection.release(hasRollbackFailed);
  }
}

async function executeOnConnection<Result>(
  connection: Connection,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  let hasEnded = false;
  let firstError: unknown;
  const sharedConnection: Connection = {
    async query(text, values) {
      // A step that outlives a failed concurrent one would otherwise write outside the transaction.
      if (hasEnded) throw new Error('The transaction has ended');
      try {
        return await connection.query(text, values);
      } catch (error) {
        // Later statements fail with "current transaction is aborted", and their step can be the first to reject.
        firstError ??= error;
        throw firstError;
      }
    },
    release: () => {},
  };
  try {
    return await operation(createQueryBuilder({ connect: () => Promise.resolve(sharedConnection) }) as Transaction);
  } finally {
    hasEnded = true;
  }
}
