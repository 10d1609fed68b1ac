import { DAY_MS, MINUTE_MS } from '@salon/domain/duration';
import { expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { createTestBusiness, createUniqueEmail } from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function createExpiringRecords() {
  const { guestApi } = await createTestBusiness(server);
  await guestApi.request('POST /api/auth/codes', { body: { email: createUniqueEmail() } });
}

async function listExpiringRows() {
  return (await listDatabaseRows(server)).filter((row) => row.includes('"expires_at"'));
}

test('keeps the records that have not expired', async () => {
  await createExpiringRecords();
  const initialRows = await listExpiringRows();
  server.clock.advanceTime(9 * MINUTE_MS);

  await runDueJobs(server);

  expect(initialRows).not.toEqual([]);
  expect(await listExpiringRows()).toEqual(initialRows);
});

test('deletes the expired rows of every table with an expires_at column', async () => {
  await createExpiringRecords();
  server.clock.advanceTime(90 * DAY_MS);

  await runDueJobs(server);

  expect(await listExpiringRows()).toEqual([]);
});
