import { toTimeOfDay } from '@salon/domain/wall-clock';
import { expect, onTestFinished, test } from 'vitest';
import { holdBusinessLock, waitForBlockedConnection } from '../support/business-lock';
import { createTestAppointment, createTestBooking, createTestBusiness, listAppointments } from '../support/factories';
import { startTestServer } from '../support/test-server';

/** More than the pool has connections. */
const WRITE_COUNT = 12;

const server = await startTestServer();

/** Starts writes that wait for the lock of a new business. `finishWrites` releases the lock and awaits them. */
async function startBlockedWrites(createAppointment) {
  const business = await createTestBusiness(server);
  const releaseLock = await holdBusinessLock(server.database, business.id);
  const writes = Array.from({ length: WRITE_COUNT }, (_, index) =>
    createAppointment(business, { start: `2027-06-08T${toTimeOfDay(9 * 60 + index * 30)}` }),
  );
  await waitForBlockedConnection(server.database);
  return { business, finishWrites: () => Promise.all([releaseLock(), ...writes]) };
}

test.each([
  { writer: 'clients', createAppointment: createTestBooking },
  { writer: 'the owner', createAppointment: createTestAppointment },
])('blocked writes by $writer do not stall another business', async ({ createAppointment }) => {
  const { finishWrites } = await startBlockedWrites(createAppointment);
  onTestFinished(finishWrites);

  const { appointment } = await createTestBooking(await createTestBusiness(server));

  expect(appointment.status).toBe('confirmed');
});

test('every queued write runs after the lock is released', async () => {
  const { business, finishWrites } = await startBlockedWrites(createTestBooking);

  await finishWrites();

  expect(await listAppointments(business)).toHaveLength(WRITE_COUNT);
});
