import { beforeEach, expect, test } from 'vitest';
import { insertRows } from '../../src/database/insert-rows';
import { startTestServer } from '../support/test-server';

const { pool, database } = await startTestServer();

beforeEach(() =>
  pool.query("drop table if exists samples; create table samples (id integer, note text default 'none')"),
);

function listSamples() {
  return database.selectFrom('samples').selectAll().orderBy('id').execute();
}

test('gives an undefined value the default of its column', async () => {
  await insertRows(database, 'samples', [{ id: 1, note: undefined }]);

  expect(await listSamples()).toEqual([{ id: 1, note: 'none' }]);
});

test('stores a column that is null in the first row', async () => {
  const rows = [
    { id: 1, note: null },
    { id: 2, note: 'second' },
  ];

  await insertRows(database, 'samples', rows);

  expect(await listSamples()).toEqual(rows);
});

test('refuses rows that set different columns', async () => {
  const result = insertRows(database, 'samples', [{ id: 1 }, { id: 2, note: 'second' }]);

  await expect(result).rejects.toThrow('rows[1] must set the same columns of samples as rows[0]');
});
