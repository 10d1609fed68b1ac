import pg from 'pg';
import { createTemporaryDatabase } from '../../dev/databases';

/** Creates a temporary database whose commits do not wait for the disk, and returns its URL. */
export async function createTestDatabase(templateUrl?: string) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`alter database ${client.database} set synchronous_commit = off`);
  await client.end();
  return databaseUrl;
}
