import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory of each PostgreSQL connection. Further statements run unprepared. */
const MAX_STATEMENT_COUNT = 500;
/** A statement with more parameters is a bulk insert or a long list, whose text rarely recurs. */
const MAX_PARAMETER_COUNT = 40;
/** The SQLSTATE of "cached plan must not change result type". */
const FEATURE_NOT_SUPPORTED = '0A000';

/**
 * Makes Kysely run its queries as named prepared statements, which PostgreSQL parses and plans once per connection.
 * Such a generic plan uses a partial index only if the query states the index's condition with
 * literals (`sql.lit`) instead of parameters.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    // Text without parameters can hold several statements, as a migration does, and those cannot be prepared.
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;

    if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let mustClose = false;

    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      try {
        return await client.query({ name: getStatementName(text, values.length), text, values });
      } catch (error) {
        mustClose ||= requiresNewConnection(error);
        throw error;
      }
    }

    // The assertion omits the overload for cursors, which the dialect is not configured with.
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: (destroy) => client.release(destroy || mustClose),
    };
  }

  return { connect, end: () => pool.end() };
}

function requiresNewConnection(error: unknown): boolean {
  // After a timeout in the driver, the query and its transaction may still be running on the connection.
  if (!(error instanceof pg.DatabaseError)) return true;
  // After a newer server's migration adds a column, a prepared `select *` fails until its connection is closed.
  return error.code === FEATURE_NOT_SUPPORTED;
}
