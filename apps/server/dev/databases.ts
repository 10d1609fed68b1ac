import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectPool, NO_QUERY_TIMEOUTS } from '../src/database/connection';
import { createLogger } from '../src/logger';
import { StartupError } from '../src/startup-error';

export function getDatabaseUrl(): string {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL || !URL.canParse(DATABASE_URL)) throw new StartupError('DATABASE_URL must be a PostgreSQL URL');
  return DATABASE_URL;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(databaseUrl, 'select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) await runAdminQuery(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates a database with a random name on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const url = new URL(getDatabaseUrl());
  const databaseName = `salon_temporary_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runAdminQuery(url.href, `create database ${databaseName} template ${pg.escapeIdentifier(templateName)}`);

  url.pathname = databaseName;
  return url.href;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(databaseUrl, `drop database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(databaseUrl: string, statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const adminUrl = new URL(databaseUrl);
  adminUrl.pathname = 'postgres';
  const pool = await connectPool(adminUrl.href, createLogger('warn'), NO_QUERY_TIMEOUTS);
  try {
    return await pool.query(statement, values);
  } finally {
    await pool.end();
  }
}
