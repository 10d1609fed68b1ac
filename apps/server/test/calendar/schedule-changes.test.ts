import { listAffectedAppointments } from '@salon/domain/schedule-conflicts';
import { expect, test } from 'vitest';
import {
  createTestAppointment,
  createTestBusiness,
  createTestTimeBlock,
  listAppointments,
  setTestDateHours,
} from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test.each([
  {
    change: 'blocking the afternoon',
    applyChange: async (business) => ({
      timeBlocks: [await createTestTimeBlock(business, { start: '2027-06-08T12:00', end: '2027-06-08T17:00' })],
    }),
  },
  {
    change: 'closing at 15:00 every week',
    applyChange: (business) =>
      business.api.request('PATCH /api/business', {
        body: { openingHours: [{ weekday: 2, start: '09:00', end: '15:00' }] },
      }),
  },
  {
    change: 'closing at 15:00 on that date',
    applyChange: (business) => setTestDateHours(business, '2027-06-08', [{ start: '09:00', end: '15:00' }]),
  },
])('$change affects the 16:00 appointment and cancels nothing', async ({ applyChange }) => {
  const business = await createTestBusiness(server);
  const morningAppointment = await createTestAppointment(business, { start: '2027-06-08T10:00' });
  const afternoonAppointment = await createTestAppointment(business, { start: '2027-06-08T16:00' });

  const changes = await applyChange(business);

  const appointments = await listAppointments(business, '2027-06-08');
  const schedule = { ...business, staff: [] };
  const now = server.clock.getCurrentTime();
  expect(appointments).toEqual([morningAppointment, afternoonAppointment]);
  expect(listAffectedAppointments({ appointments, schedule, changes, now })).toEqual([afternoonAppointment]);
});
