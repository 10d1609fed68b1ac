import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectPool, createDatabase } from '../../src/database/connection';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

/** Sequential queries on a new pool share one connection, which starts without prepared statements. */
async function connectDatabase() {
  const database = createDatabase(await connectPool(server.databaseUrl, server.logger));
  onTestFinished(() => database.destroy());
  return database;
}

async function listPreparedStatements(database) {
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(database);
  return rows.map(({ statement }) => statement);
}

test('prepares a repeated query once', async () => {
  const database = await connectDatabase();

  await sql`select ${1}::integer`.execute(database);
  await sql`select ${2}::integer`.execute(database);

  expect(await listPreparedStatements(database)).toEqual(['select $1::integer']);
});

test('prepares at most 500 statements', async () => {
  const database = await connectDatabase();

  for (let index = 0; index < 501; index++) await sql`select ${1} + ${sql.lit(index)}`.execute(database);

  expect(await listPreparedStatements(database)).toHaveLength(500);
});

test('does not prepare a statement with more than 40 parameters', async () => {
  const database = await connectDatabase();

  await sql`select 1 in (${sql.join(Array(41).fill(1))})`.execute(database);

  expect(await listPreparedStatements(database)).toEqual([]);
});

test('succeeds on retry after a migration changed the columns of a prepared statement', async () => {
  const database = await connectDatabase();
  await sql`create table samples as select 1 as id`.execute(database);
  const query = sql`select * from samples where id = ${1}`;
  await query.execute(database);
  await sql`alter table samples add column label text`.execute(database);
  await expect(query.execute(database)).rejects.toMatchObject({ code: '0A000' });

  const { rows } = await query.execute(database);

  expect(rows).toEqual([{ id: 1, label: null }]);
});

test('renames result columns to camelCase and keeps the keys of JSON values', async () => {
  const { rows } = await sql`select '{"inner_key":1}'::json as json_column`.execute(server.database);

  expect(rows).toEqual([{ jsonColumn: { inner_key: 1 } }]);
});

test.each(['UTC', 'Europe/Amsterdam', 'America/St_Johns'])(
  'parses a timestamptz in the session time zone %s',
  async (timeZone) => {
    const database = await connectDatabase();
    const instant = new Date('2027-06-08T10:00:00.050Z');
    await sql`set time zone ${sql.lit(timeZone)}`.execute(database);

    const { rows } = await sql`select ${instant}::timestamptz as instant`.execute(database);

    expect(rows).toEqual([{ instant }]);
  },
);
