import { expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import {
  applyAction,
  createCompletedAppointment,
  createPastAppointment,
  getAppointment,
} from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  getClient,
  listAppointments,
} from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { createDepositBusiness, createPaidBooking } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function deleteClient(business, clientId, limits = {}) {
  return business.api.request('DELETE /api/clients/:id', { params: { id: clientId }, body: limits });
}

test("cancels only that client's upcoming appointments", async () => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const past = await createPastAppointment(business, { clientId });
  await createTestAppointment(business, { clientId, start: '2027-06-08T10:00' });
  await createTestBooking(business, { name: 'Eva Jansen', start: '2027-06-08T11:00' });

  await deleteClient(business, clientId);

  expect(await getAppointment(business, past)).toMatchObject({ status: 'confirmed' });
  expect(await listAppointments(business, '2027-06-08')).toMatchObject([
    { status: 'cancelled', cancellationReason: 'by_salon' },
    { status: 'confirmed', contactName: 'Eva Jansen' },
  ]);
});

test('refunds the deposit of an upcoming appointment, also after the cancellation deadline', async () => {
  const business = await createDepositBusiness(server, { cancelCutoffHours: 24 });
  const { appointment } = await createPaidBooking(business, { start: '2027-06-01T10:00' });
  const { clientId } = await getAppointment(business, appointment);

  await deleteClient(business, clientId);
  await runDueJobs(server);

  expect(await getAppointment(business, appointment)).toMatchObject({ paymentStatus: 'refunded', refundedCents: 500 });
});

test('releases an unpaid hold', async () => {
  const business = await createDepositBusiness(server);
  const { appointment } = await createTestBooking(business);
  const { clientId } = await getAppointment(business, appointment);

  await deleteClient(business, clientId);

  expect(await getAppointment(business, appointment)).toMatchObject({ status: 'cancelled', paymentStatus: 'failed' });
});

test("leaves none of the client's personal data in the database", async () => {
  const business = await createTestBusiness(server);
  const contact = {
    name: 'Marit Erased',
    attendeeName: 'Finn Erased',
    phone: '0687654321',
    email: 'erased@example.com',
  };
  const { appointment } = await createTestBooking(business, contact);
  const { clientId } = await business.api.request('PATCH /api/appointments/:id', {
    params: { id: appointment.id },
    body: { notes: 'Erased notes' },
  });

  await deleteClient(business, clientId);
  await runDueJobs(server);

  expect((await listDatabaseRows(server)).filter((row) => /erased|687654321/i.test(row))).toEqual([]);
});

test('keeps the service name and amount in the payments after the service and the client are deleted', async () => {
  const business = await createDepositBusiness(server, { service: { name: 'Knippen' } });
  const { appointment } = await createPaidBooking(business);
  const { clientId } = await applyAction(business, 'complete', appointment);

  await business.api.request('DELETE /api/services/:id', { params: { id: business.service.id } });
  await deleteClient(business, clientId);

  const { items } = await business.api.request('GET /api/payments', { query: {} });
  expect(items).toMatchObject([{ clientName: null, serviceNames: ['Knippen'], paidCents: 500, paymentStatus: 'paid' }]);
});

test('keeps the service name and price in the calendar after the service and the client are deleted', async () => {
  const business = await createTestBusiness(server, { service: { name: 'Knippen', priceCents: 2500 } });
  const { id: clientId } = await createTestClient(business);
  await createCompletedAppointment(business, { clientId, start: '2027-05-31T10:00' });

  await business.api.request('DELETE /api/services/:id', { params: { id: business.service.id } });
  await deleteClient(business, clientId);

  expect(await listAppointments(business, '2027-05-31')).toMatchObject([
    { status: 'completed', clientId: null, clientName: null, services: [{ name: 'Knippen', priceCents: 2500 }] },
  ]);
});

test("distinguishes the deleted client's appointment from a walk-in", async () => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  await createTestAppointment(business, { clientId, start: '2027-05-31T10:00' });
  await createTestAppointment(business, { clientId: null, start: '2027-05-31T11:00' });

  await deleteClient(business, clientId);

  const appointments = await listAppointments(business, '2027-05-31');
  expect(appointments.map(({ isClientDeleted }) => isClientDeleted)).toEqual([true, false]);
});

test.each([{ cancellableAppointmentIds: [] }, { maxRefundCents: 499 }])(
  'refuses a deletion that exceeds %o',
  async (limits) => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business);
    const { clientId } = await getAppointment(business, appointment);

    await expect(deleteClient(business, clientId, limits)).rejects.toMatchObject({ code: 'appointments_changed' });
  },
);

test('refuses a deletion after another appointment has replaced the cancellable one', async () => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const appointment = await createTestAppointment(business, { clientId });
  await applyAction(business, 'cancel', appointment);
  await createTestAppointment(business, { clientId });

  const deletion = deleteClient(business, clientId, { cancellableAppointmentIds: [appointment.id] });

  await expect(deletion).rejects.toMatchObject({ code: 'appointments_changed' });
});

test('accepts a deletion whose cancellable appointment is already cancelled', async () => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const appointment = await createTestAppointment(business, { clientId });
  await applyAction(business, 'cancel', appointment);

  await deleteClient(business, clientId, { cancellableAppointmentIds: [appointment.id] });

  await expect(getClient(business, clientId)).rejects.toMatchObject({ code: 'not_found' });
});
