import { randomUUID } from 'node:crypto';
import { createTestAppointment, createTestBooking, createTestClient } from '../../support/factories';
import type { RouteSamples } from '../route-samples';

const CLIENT_FIELDS = { name: 'Eva Jansen', phone: '06 12345678', email: 'eva@example.com', notes: 'Kort' };

async function createClientRequest(business) {
  const { id } = await createTestClient(business, { stampCount: 10 });
  await createTestAppointment(business, { clientId: id });
  return { params: { id } };
}

async function createBookingRequest(business) {
  const { phone } = await createTestClient(business);
  const { appointment } = await createTestBooking(business, { phone });
  return { params: { id: appointment.id } };
}

export const samples: RouteSamples = {
  'GET /api/clients': async (business) => {
    await createTestClient(business);
    return { query: { cursor: '0' } };
  },
  'POST /api/clients': () => ({ body: { id: randomUUID(), ...CLIENT_FIELDS } }),
  'GET /api/clients/:id': createClientRequest,
  'PATCH /api/clients/:id': async (business) => ({
    ...(await createClientRequest(business)),
    body: { ...CLIENT_FIELDS, previousNotes: '', blocked: true },
  }),
  'DELETE /api/clients/:id': async (business) => ({
    params: { id: (await createTestClient(business)).id },
    // The ids are only compared, so they need not exist.
    body: { cancellableAppointmentIds: [randomUUID()], maxRefundCents: 0 },
  }),
  'GET /api/clients/:id/history': createClientRequest,
  'POST /api/clients/:id/redeem': async (business) => {
    await business.api.request('PATCH /api/business', { body: { loyaltyEnabled: true } });
    return { ...(await createClientRequest(business)), body: { id: randomUUID() } };
  },
  'POST /api/clients/:id/adjust-stamps': async (business) => ({
    ...(await createClientRequest(business)),
    body: { stampDelta: 3 },
  }),
  'POST /api/clients/:id/merge': async (business) => {
    const duplicate = await createTestClient(business);
    return { ...(await createClientRequest(business)), body: { duplicateId: duplicate.id } };
  },
  'POST /api/appointments/:id/copy-contact-details': createBookingRequest,
  'POST /api/appointments/:id/resolve-email-conflict': async (business) => ({
    ...(await createBookingRequest(business)),
    body: { emailSource: 'booking' },
  }),
};
