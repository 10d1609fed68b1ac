// Regenerates src/database/tables.ts from the migrations.
import { execFileSync } from 'node:child_process';
import { connectPool, createDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { createTemporaryDatabase, dropDatabase } from './databases';

const OUTPUT_FILE = 'src/database/tables.ts';

const databaseUrl = await createTemporaryDatabase();
const pool = await connectPool(databaseUrl, createLogger('error'));
try {
  await migrateDatabase(createDatabase(pool));
  execFileSync('kysely-codegen', ['--url', databaseUrl, '--out-file', OUTPUT_FILE], { stdio: 'inherit' });
  execFileSync('prettier', ['--write', OUTPUT_FILE], { stdio: 'inherit' });
} finally {
  await pool.end();
  await dropDatabase(databaseUrl);
}
