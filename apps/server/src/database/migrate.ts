import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

/** Applies the pending SQL files in one transaction, under a lock that makes concurrent processes wait. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: readMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(database): Promise<void> {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}
