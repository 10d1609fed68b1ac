import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error';
import { camelCaseResultPlugin, SnakeCaseDialect } from './camel-case';
import { enablePreparedStatements } from './prepared-statements';
import type { DB } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool or a transaction. A function that only reads accepts either. */
export type Database = Kysely<DB>;

/** Opens a connection pool and checks that the database answers. */
export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const types = new pg.TypeOverrides();
  // pg would convert a `date` to midnight in the host's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // V8 parses PostgreSQL's ISO output faster than pg does, which matters in a calendar of many rows.
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, types });
  // Without these listeners, a lost connection would be an uncaught exception.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start it or correct DATABASE_URL.`,
    );
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new SnakeCaseDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [camelCaseResultPlugin],
  });
}
