import { expect, test } from 'vitest';
import { applyAction, createCompletedAppointment, createPastAppointment } from '../support/appointment-actions';
import { createTestBusiness, createTestClient, getClient, listAppointments } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function completeAppointments(business, appointments) {
  const appointmentIds = appointments.map(({ id }) => id);
  const { items } = await business.api.request('POST /api/appointments/complete', { body: { appointmentIds } });
  return items;
}

test('completes only the listed appointments of the day', async () => {
  const business = await createTestBusiness(server);
  const first = await createPastAppointment(business, { start: '2027-05-31T10:00' });
  const second = await createPastAppointment(business, { start: '2027-05-31T11:00' });
  await createPastAppointment(business, { start: '2027-05-31T12:00' });

  await completeAppointments(business, [first, second]);

  const appointments = await listAppointments(business, '2027-05-31');
  expect(appointments.map(({ status }) => status)).toEqual(['completed', 'completed', 'confirmed']);
});

test.each([
  { action: 'no-show', expectedStatus: 'no_show' },
  { action: 'cancel', expectedStatus: 'cancelled' },
  { action: 'move', body: { start: '2027-06-08T10:00' }, expectedStatus: 'confirmed' },
])('skips an appointment after a $action from another device', async ({ action, body, expectedStatus }) => {
  const business = await createTestBusiness(server);
  const unchanged = await createPastAppointment(business, { start: '2027-05-31T10:00' });
  const changed = await createPastAppointment(business, { start: '2027-05-31T11:00' });
  await applyAction(business, action, changed, body);

  const appointments = await completeAppointments(business, [unchanged, changed]);

  expect(appointments.map(({ status }) => status)).toEqual(['completed', expectedStatus]);
});

test('does not count an appointment that is already completed again', async () => {
  const business = await createTestBusiness(server, { loyaltyEnabled: true });
  const { id: clientId } = await createTestClient(business);
  const completed = await createCompletedAppointment(business, { clientId, start: '2027-05-31T10:00' });
  const confirmed = await createPastAppointment(business, { clientId, start: '2027-05-31T11:00' });

  await completeAppointments(business, [completed, confirmed, confirmed]);

  expect(await getClient(business, clientId)).toMatchObject({ visitCount: 2, stampCount: 2 });
});
