import { createBookingFields, createTestAppointment, createTestBooking } from '../../support/factories';
import { connectPayouts } from '../../support/payment-factories';
import type { RouteSamples } from '../route-samples';

async function createManagementRequest(business, request = {}) {
  const { managementToken } = await createTestBooking(business);
  return { ...request, params: { managementToken } };
}

async function createOptionalFields(business) {
  await connectPayouts(business);
  const { staffId } = await createTestAppointment(business, { start: '2027-06-08T14:00' });
  return { staffId, attendeeName: 'Noor de Vries', locale: 'en', paymentOption: 'full', bookedInApp: true };
}

export const samples: RouteSamples = {
  'POST /api/public/businesses/:slug/bookings': async (business) => ({
    params: { slug: business.slug },
    body: createBookingFields(business, await createOptionalFields(business)),
  }),
  'GET /api/public/bookings/:managementToken': (business) => createManagementRequest(business),
  'GET /api/public/bookings/:managementToken/availability': (business) =>
    createManagementRequest(business, { query: { from: '2027-06-08', to: '2027-06-09' } }),
  'POST /api/public/bookings/:managementToken/move': (business) =>
    createManagementRequest(business, { body: { start: '2027-06-09T10:00' } }),
  'POST /api/public/bookings/:managementToken/cancel': (business) =>
    createManagementRequest(business, { body: { expectedRefundCents: 0, expectedKeptCents: 0 } }),
  'POST /api/public/bookings/:managementToken/rebook': async (business) =>
    createManagementRequest(business, {
      body: { ...(await createOptionalFields(business)), serviceIds: [business.service.id], start: '2027-06-09T10:00' },
    }),
};
