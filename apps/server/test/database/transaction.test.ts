import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { executeInTransaction } from '../../src/database/transaction';
import { startTestServer } from '../support/test-server';

const { pool, database } = await startTestServer();

beforeEach(() => pool.query('drop table if exists samples; create table samples (id integer primary key)'));

function insertSample(transaction, id) {
  return transaction.insertInto('samples').values({ id }).execute();
}

async function listSampleIds(executor = database) {
  const { rows } = await sql`select id from samples where id > ${0} order by id`.execute(executor);
  return rows.map(({ id }) => id);
}

test('commits when the operation resolves', async () => {
  await executeInTransaction(pool, (transaction) => insertSample(transaction, 1));

  expect(await listSampleIds()).toEqual([1]);
});

test('rolls back when the operation rejects', async () => {
  const result = executeInTransaction(pool, async (transaction) => {
    await insertSample(transaction, 1);
    throw new Error('Simulated failure');
  });

  await expect(result).rejects.toThrow('Simulated failure');
  expect(await listSampleIds()).toEqual([]);
});

test('runs concurrent statements in the order in which they were started', async () => {
  const [, idsAfterFirstInsert] = await executeInTransaction(pool, (transaction) =>
    Promise.all([insertSample(transaction, 1), listSampleIds(transaction), insertSample(transaction, 2)]),
  );

  expect(idsAfterFirstInsert).toEqual([1]);
});

test('reports the error of the concurrent statement that failed first', async () => {
  const result = executeInTransaction(pool, (transaction) =>
    Promise.all([insertSample(transaction, 1), insertSample(transaction, 1), sql`select 1`.execute(transaction)]),
  );

  await expect(result).rejects.toThrow('duplicate key');
});

test('rejects a statement behind a failing one with the original error', async () => {
  const result = executeInTransaction(pool, (transaction) =>
    Promise.all([sql`select 1 / 0`.execute(transaction).catch(() => {}), sql`select 1`.execute(transaction)]),
  );

  await expect(result).rejects.toThrow('division by zero');
});

test('can run a statement that was first sent behind a failing one', async () => {
  const query = sql`select ${7}::integer as new_statement`;
  await executeInTransaction(pool, (transaction) =>
    Promise.all([sql`select 1 / 0`.execute(transaction), query.execute(transaction)]),
  ).catch(() => {});

  const { rows } = await executeInTransaction(pool, (transaction) => query.execute(transaction));

  expect(rows).toEqual([{ newStatement: 7 }]);
});

test('refuses a statement after the transaction has ended', async () => {
  const { transaction } = await executeInTransaction(pool, async (transaction) => ({ transaction }));

  await expect(insertSample(transaction, 1)).rejects.toThrow('The transaction has ended');
});

test('rejects when the operation has ignored a failed statement', async () => {
  const result = executeInTransaction(pool, (transaction) => sql`select 1 / 0`.execute(transaction).catch(() => {}));

  await expect(result).rejects.toThrow('rolled back');
});
