import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectPool, createDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import { migrateJobQueue } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';

/** Migrates one database per test run. Each test file clones it. */
export default async function createTemplateDatabase({ provide }) {
  const templateUrl = await createTemporaryDatabase();
  const logger = createLogger('error');
  const pool = await connectPool(templateUrl, logger);
  const database = createDatabase(pool);
  await migrateDatabase(database);
  await migrateJobQueue({ pool, database, logger });
  await pool.end();

  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
