import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { clonePool, createDatabase } from '../../src/database/connection';
import { holdBusinessLock, waitForBlockedConnection } from '../support/business-lock';
import { createTestBooking, createTestBusiness, listAppointments } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test('limits the duration of a statement and of an idle transaction', async () => {
  const { rows } = await sql`
    select current_setting('statement_timeout') as statement,
      current_setting('idle_in_transaction_session_timeout') as idle_transaction
  `.execute(server.database);

  expect(rows).toEqual([{ statement: '20s', idleTransaction: '30s' }]);
});

test.each([
  { fault: 'loses its connection', functionName: 'pg_terminate_backend' },
  { fault: 'has its statement cancelled', functionName: 'pg_cancel_backend' },
])("a booking that $fault succeeds once through the client's retry", async ({ functionName }) => {
  const business = await createTestBusiness(server);
  const releaseLock = await holdBusinessLock(server.database, business.id);
  const booking = createTestBooking(business);

  await server.pool.query(`select ${functionName}($1)`, [await waitForBlockedConnection(server.database)]);
  await releaseLock();

  const { appointment } = await booking;
  expect(await listAppointments(business)).toMatchObject([{ id: appointment.id }]);
});

test('does not reuse a connection whose query timed out in the driver', async () => {
  const pool = clonePool(server.pool, server.logger, { query_timeout: 50 });
  onTestFinished(() => pool.end());

  await expect(sql`select pg_sleep(5)`.execute(createDatabase(pool))).rejects.toThrow('timeout');

  expect(pool.totalCount).toBe(0);
});
