import { createTestAppointment, createTestBooking, listAppointments } from '../../support/factories';
import { connectPayouts, createPaidBooking } from '../../support/payment-factories';
import type { RouteSamples } from '../route-samples';

async function createPastAppointmentRequest(business) {
  const { id } = await createTestAppointment(business, { start: '2027-05-31T10:00' });
  return { params: { id } };
}

export const samples: RouteSamples = {
  'POST /api/appointments': async (business) => {
    await createTestBooking(business);
    const [{ clientId, staffId }] = await listAppointments(business);
    return { body: { serviceIds: [business.service.id], start: '2027-06-08T14:00', clientId, staffId, notes: 'Kort' } };
  },
  'POST /api/appointments/complete': async (business) => {
    const { params } = await createPastAppointmentRequest(business);
    return { body: { appointmentIds: [params.id] } };
  },
  'GET /api/appointments/:id': createPastAppointmentRequest,
  'PATCH /api/appointments/:id': async (business) => ({
    ...(await createPastAppointmentRequest(business)),
    body: { notes: 'Kort', previousNotes: '' },
  }),
  'POST /api/appointments/:id/move': async (business) => {
    const { id, staffId } = await createTestAppointment(business);
    return { params: { id }, body: { start: '2027-06-08T14:00', staffId } };
  },
  'POST /api/appointments/:id/cancel': async (business) => {
    const { id } = await createTestAppointment(business);
    return { params: { id }, body: { reason: 'by_client', expectedRefundCents: 0, expectedKeptCents: 0 } };
  },
  'POST /api/appointments/:id/complete': createPastAppointmentRequest,
  'POST /api/appointments/:id/no-show': async (business) => ({
    ...(await createPastAppointmentRequest(business)),
    body: { expectedRefundCents: 0, expectedKeptCents: 0 },
  }),
  'POST /api/appointments/:id/refund': async (business) => {
    await connectPayouts(business);
    const { appointment } = await createPaidBooking(business, { paymentOption: 'full' });
    return { params: { id: appointment.id }, body: { expectedRefundCents: 2500, expectedKeptCents: 0 } };
  },
  'POST /api/appointments/:id/reopen': async (business) => {
    const request = await createPastAppointmentRequest(business);
    await business.api.request('POST /api/appointments/:id/complete', request);
    return { ...request, body: { expectedStatus: 'completed' } };
  },
};
