import pg from 'pg';
import { toCamelCaseRows } from './camel-case';

/** Bounds the memory of each PostgreSQL connection. Further statements run unprepared. */
const MAX_STATEMENT_COUNT = 500;
/** A statement with more parameters is a bulk insert or a long list, whose text rarely recurs. */
const MAX_PARAMETER_COUNT = 40;
/** The SQLSTATE of "cached plan must not change result type". */
const FEATURE_NOT_SUPPORTED = '0A000';

const statementNamesByClient = new WeakMap<pg.PoolClient, Map<string, string>>();

export interface Connection {
  query: (text: string, values?: unknown[]) => Promise<pg.QueryResult>;
  release: (shouldClose?: boolean) => void;
}

/**
 * Returns a connection that runs its queries as named prepared statements, which PostgreSQL parses and plans once.
 * Such a generic plan uses a partial index only if the query states the index's condition with
 * literals (`sql.lit`) instead of parameters.
 */
export async function acquireConnection(pool: pg.Pool): Promise<Connection> {
  const client = await pool.connect();
  let isBroken = false;

  return {
    async query(text, values = []) {
      try {
        const name = getStatementName(client, text, values.length);
        const result = await client.query({ name, text, values, rowMode: 'array' });
        // Text with several statements, as in a migration, gives an array of results that no caller reads.
        return { ...result, rows: Array.isArray(result) ? [] : toCamelCaseRows(result) };
      } catch (error) {
        isBroken ||= requiresNewConnection(error);
        throw error;
      }
    },
    release: (shouldClose) => client.release(shouldClose || isBroken),
  };
}

function getStatementName(client: pg.PoolClient, text: string, parameterCount: number): string | undefined {
  // Text without parameters can hold several statements, as a migration does, and those cannot be prepared.
  if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;

  const names = statementNamesByClient.get(client) ?? new Map<string, string>();
  statementNamesByClient.set(client, names);
  if (!names.has(text) && names.size < MAX_STATEMENT_COUNT) names.set(text, `statement_${names.size}`);
  return names.get(text);
}

function requiresNewConnection(error: unknown): boolean {
  // After a timeout in the driver, the query and its transaction may still be running on the connection.
  if (!(error instanceof pg.DatabaseError)) return true;
  // After a newer server's migration adds a column, a prepared `select *` fails until its connection is closed.
  return error.code === FEATURE_NOT_SUPPORTED;
}
