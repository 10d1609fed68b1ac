import { expect, test } from 'vitest';
import { applyAction, createPastAppointment, getAppointment } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestService,
  getClient,
  listSlotTimes,
} from '../support/factories';
import { connectPayouts } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const REFUSED_ACTIONS_BY_STATUS = {
  pending_payment: ['move', 'complete', 'no-show', 'reopen'],
  confirmed: ['reopen'],
  completed: ['move', 'cancel', 'complete', 'no-show'],
  no_show: ['move', 'cancel', 'complete', 'no-show'],
  cancelled: ['move', 'cancel', 'complete', 'no-show', 'reopen'],
};
const ACTION_BY_RESULTING_STATUS = { completed: 'complete', no_show: 'no-show', cancelled: 'cancel' };

const server = await startTestServer();

async function createHeldAppointment(business) {
  await connectPayouts(business);
  const service = await createTestService(business, { depositType: 'fixed', depositValue: 500 });
  const { appointment } = await createTestBooking(business, { serviceIds: [service.id] });
  return appointment;
}

async function createAppointmentWithStatus(business, status) {
  if (status === 'pending_payment') return createHeldAppointment(business);

  const appointment = await createPastAppointment(business);
  return status === 'confirmed' ? appointment : applyAction(business, ACTION_BY_RESULTING_STATUS[status], appointment);
}

test.each([
  { status: 'pending_payment', action: 'cancel', expectedStatus: 'cancelled' },
  { status: 'confirmed', action: 'complete', expectedStatus: 'completed' },
  { status: 'confirmed', action: 'no-show', expectedStatus: 'no_show' },
  { status: 'confirmed', action: 'cancel', expectedStatus: 'cancelled' },
  { status: 'completed', action: 'reopen', expectedStatus: 'confirmed' },
  { status: 'no_show', action: 'reopen', expectedStatus: 'confirmed' },
])('$action changes $status to $expectedStatus', async ({ status, action, expectedStatus }) => {
  const business = await createTestBusiness(server);
  const appointment = await createAppointmentWithStatus(business, status);

  expect(await applyAction(business, action, appointment)).toMatchObject({ status: expectedStatus });
});

test.each(
  Object.entries(REFUSED_ACTIONS_BY_STATUS).flatMap(([status, actions]) =>
    actions.map((action) => ({ status, action })),
  ),
)('refuses $action for status $status, and names the status', async ({ status, action }) => {
  const business = await createTestBusiness(server);
  const appointment = await createAppointmentWithStatus(business, status);

  await expect(applyAction(business, action, appointment, { start: '2027-06-09T10:00' })).rejects.toMatchObject({
    code: 'invalid_transition',
    message: expect.stringContaining(`status "${status}"`),
  });
  expect(await getAppointment(business, appointment)).toMatchObject({ status });
});

test('refuses a no-show before the start time', async () => {
  const business = await createTestBusiness(server);
  const appointment = await createTestAppointment(business, { start: '2027-06-01T08:05' });

  await expect(applyAction(business, 'no-show', appointment)).rejects.toMatchObject({
    code: 'appointment_not_started',
  });
});

test('counts a no-show without a visit or a stamp', async () => {
  const business = await createTestBusiness(server, { loyaltyEnabled: true });
  const client = await createTestClient(business);

  await applyAction(business, 'no-show', await createPastAppointment(business, { clientId: client.id }));

  expect(await getClient(business, client.id)).toMatchObject({ noShowCount: 1, visitCount: 0, stampCount: 0 });
});

test('refuses to undo a no-show whose time went to another appointment', async () => {
  const business = await createTestBusiness(server);
  const noShow = await createAppointmentWithStatus(business, 'no_show');
  await createTestAppointment(business, { start: noShow.start });

  await expect(applyAction(business, 'reopen', noShow)).rejects.toMatchObject({ code: 'slot_taken' });
});

test('offers the time of a cancelled appointment again', async () => {
  const business = await createTestBusiness(server);
  const appointment = await createTestAppointment(business, { start: '2027-06-08T10:00' });

  await applyAction(business, 'cancel', appointment);

  expect(await listSlotTimes(business, '2027-06-08')).toContain('10:00');
});
